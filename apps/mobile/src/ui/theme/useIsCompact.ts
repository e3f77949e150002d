import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns whether the window is narrow relative to the text size, so that columns must stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
