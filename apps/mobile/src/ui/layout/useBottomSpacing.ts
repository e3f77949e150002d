import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';

interface BottomSpacing {
  /** The distance between content and the bottom of the window. */
  bottomPadding: number;
  /** The part of `bottomPadding` that an open keyboard covers, since it hides the bottom inset. */
  keyboardOverlap: number;
}

export function useBottomSpacing(): BottomSpacing {
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return { bottomPadding, keyboardOverlap: bottomPadding - SPACING.sm };
}
