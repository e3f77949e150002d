import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../ui/theme/tokens';

/** Returns the side length of a board that takes at most `maxHeightFraction` of the window. */
export function useBoardSize(maxHeightFraction: number): number {
  const { width, height } = useWindowDimensions();
  return Math.floor(
    Math.min(Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.sm, height * maxHeightFraction),
  );
}
