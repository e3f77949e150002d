import { DefaultTheme, useIsFocused, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/controls/IconButton';
import { Toast } from '../ui/overlays/Toast';
import { DARK_COLORS } from '../ui/theme/colors';
import { ThemeProvider, useTheme } from '../ui/theme/ThemeProvider';
import { TEXT_VARIANTS } from '../ui/theme/tokens';
import { useAppNavigation } from './useAppNavigation';

function BackButton({ isModal = false }: { isModal?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <IconButton
      variant="plain"
      icon={isModal ? X : ChevronLeft}
      label={isModal ? t('common.close') : t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleStyle: {
    fontFamily: TEXT_VARIANTS.title.fontFamily,
    fontSize: TEXT_VARIANTS.title.fontSize,
    fontWeight: 'normal',
  },
  headerLeft: () => <BackButton />,
  // From iOS 26, a glass capsule would surround header items that draw their own background.
  headerLeftBackgroundVisible: false,
  headerRightBackgroundVisible: false,
};

/** On iOS the focused screen controls the status bar, and the `StatusBar` component has no effect. */
export function getScreenOptions(isDark: boolean): NativeStackNavigationOptions {
  return { ...SCREEN_OPTIONS, statusBarStyle: isDark ? 'light' : 'dark' };
}

/** From iOS 26, a back swipe can start anywhere, which conflicts with panning a zoomed board. */
export const BOARD_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
};

export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerLeft: () => <BackButton isModal />,
};

export const DARK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  statusBarStyle: 'light',
  headerStyle: { backgroundColor: DARK_COLORS.background },
  headerTintColor: DARK_COLORS.text,
  headerLeft: () => (
    <ThemeProvider isDark>
      <BackButton />
    </ThemeProvider>
  ),
};

/** Each screen draws the toast while it is focused, because a native modal covers the root view. */
function FocusedToast(): ReactNode {
  return useIsFocused() && <Toast />;
}

export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <FocusedToast />
    </>
  );
}

export function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, card: colors.background, notification: colors.danger },
    }),
    [isDark, colors],
  );
}
