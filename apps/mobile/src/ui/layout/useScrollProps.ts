import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
>;

/** Returns the padding and keyboard behavior that a screen's scroll view or list has. */
export function useScrollProps(): ScrollProps {
  const insets = useSafeAreaInsets();

  return {
    contentContainerStyle: {
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.xs,
      paddingBottom: insets.bottom + SPACING.lg,
    },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
  };
}
