import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useScrollProps } from './useScrollProps';

interface ScrollAreaProps {
  /** Without a control inside, the area itself must take the focus of a hardware keyboard. */
  isTextOnly?: boolean;
  children: ReactNode;
}

/** The padded, scrolling body of a `Screen`. Its content is at least as tall as the viewport. */
export function ScrollArea({ isTextOnly, children }: ScrollAreaProps): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();

  return (
    <ScrollView
      {...scrollProps}
      focusable={isTextOnly}
      contentContainerStyle={[contentContainerStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
