import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useBottomSpacing } from '../layout/useBottomSpacing';
import { SPACING } from '../theme/tokens';

const MAX_WINDOW_FRACTION = 0.85;

/** The padded body of a sheet. It takes its content's height, and scrolls beyond a limit. */
export function SheetContent({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  const { bottomPadding } = useBottomSpacing();

  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, maxHeight: height * MAX_WINDOW_FRACTION }}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 30 },
});
