import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { SPACING } from '../theme/tokens';

interface ChipGroupProps {
  /** `scroll` is one line that extends across the parent's padding to the screen's edges. */
  layout?: 'wrap' | 'center' | 'scroll';
  /** The line scrolls to its start when this value changes. */
  scrollResetKey?: unknown;
  children: ReactNode;
}

export function ChipGroup({
  layout = 'wrap',
  scrollResetKey,
  children,
}: ChipGroupProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [scrollResetKey]);

  if (layout === 'scroll') {
    return (
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    );
  }

  return <View style={[styles.wrap, layout === 'center' && styles.center]}>{children}</View>;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  center: { justifyContent: 'center' },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
