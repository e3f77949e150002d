import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useScrollProps } from './useScrollProps';

/** The padded, scrolling body of a `Screen`. Its content is at least as tall as the viewport. */
export function ScrollArea({ children }: { children: ReactNode }): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();

  return (
    <ScrollView {...scrollProps} contentContainerStyle={[contentContainerStyle, styles.content]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
