import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { createI18n } from '../i18n/createI18n';
import { findSupportedLocale } from '../i18n/deviceLocale';
import { useServices } from '../state/services';
import { Button } from '../ui/controls/Button';
import { StateView } from '../ui/feedback/StateView';
import { DARK_COLORS, LIGHT_COLORS } from '../ui/theme/colors';
import { ThemeProvider } from '../ui/theme/ThemeProvider';
import { SPACING } from '../ui/theme/tokens';

/** Uses the device's language and theme, because reading the settings may be what failed. */
export function CrashScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const { device } = useServices();
  const isDark = useColorScheme() === 'dark';
  const { t } = useMemo(
    () => createI18n(findSupportedLocale(device.getLanguageTags()).language),
    [device],
  );

  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <ThemeProvider isDark={isDark}>
      <View
        style={[
          styles.screen,
          { backgroundColor: (isDark ? DARK_COLORS : LIGHT_COLORS).background },
        ]}
      >
        <StateView icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('crash.restart')} onPress={onRestart} />
        </StateView>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, padding: SPACING.lg } });
