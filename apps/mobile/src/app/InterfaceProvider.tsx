import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Appearance, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createI18n } from '../i18n/createI18n';
import { useSettings } from '../state/settings';
import { useAppLanguage } from '../state/useAppLanguage';
import { ToastProvider } from '../ui/overlays/ToastProvider';
import { ThemeProvider } from '../ui/theme/ThemeProvider';

/** Provides what the design system requires, in the language and theme that Settings selects. */
export function InterfaceProvider({ children }: { children: ReactNode }): ReactNode {
  const { theme, hasHighContrastClues } = useSettings();
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const language = useAppLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);

  // Native views, such as the share sheet and Android's navigation bar, follow this override.
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme), [theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider isDark={isDark} hasHighContrastClues={hasHighContrastClues}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ToastProvider>{children}</ToastProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </I18nextProvider>
  );
}
