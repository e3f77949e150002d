import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';

/** The padded part of a `Screen` that stays above its scrolling body, such as an input. */
export function PinnedArea({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.area}>{children}</View>;
}

const styles = StyleSheet.create({
  area: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
