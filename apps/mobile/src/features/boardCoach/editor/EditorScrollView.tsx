import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { useScrollProps } from '../../../ui/layout/useScrollProps';
import { SPACING } from '../../../ui/theme/tokens';

interface EditorScrollViewProps {
  /** Fits the content to the viewport, so that the board can take the remaining height. */
  isLocked: boolean;
  children: ReactNode;
}

/** Scrolls to its end, where the rack is, when the keyboard opens. */
export function EditorScrollView({ isLocked, children }: EditorScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const { contentContainerStyle, ...scrollProps } = useScrollProps();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollViewRef}
      scrollEnabled={!isLocked}
      contentContainerStyle={[contentContainerStyle, styles.content, isLocked && styles.locked]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  locked: { flex: 1 },
});
