import { createContext, useContext, useMemo, type ReactNode } from 'react';

import { DARK_COLORS, HIGH_CONTRAST_CLUE_COLORS, LIGHT_COLORS, type Colors } from './colors';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

interface ThemeProviderProps {
  isDark: boolean;
  hasHighContrastClues?: boolean;
  children: ReactNode;
}

const ThemeContext = createContext<Theme>({ isDark: false, colors: LIGHT_COLORS });

export function ThemeProvider({
  isDark,
  hasHighContrastClues = false,
  children,
}: ThemeProviderProps): ReactNode {
  const theme = useMemo(
    () => ({
      isDark,
      colors: {
        ...(isDark ? DARK_COLORS : LIGHT_COLORS),
        ...(hasHighContrastClues && HIGH_CONTRAST_CLUE_COLORS),
      },
    }),
    [isDark, hasHighContrastClues],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
