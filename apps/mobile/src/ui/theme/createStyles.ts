import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { useTheme } from './ThemeProvider';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that yields the result of `getStyles`, computed once for each theme. */
export function createStyles<Styles extends NamedStyles>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new WeakMap<Colors, Styles>();

  return function useStyles(): Styles {
    const { colors } = useTheme();
    let styles = stylesByColors.get(colors);
    if (styles === undefined) {
      styles = StyleSheet.create(getStyles(colors));
      stylesByColors.set(colors, styles);
    }
    return styles;
  };
}
