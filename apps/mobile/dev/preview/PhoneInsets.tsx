import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FONTS } from '../../src/ui/theme/tokens';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
/** A phone of at most this width has a home button and no notch. */
const MAX_HOME_BUTTON_PHONE_WIDTH = 320;
const HOME_BUTTON_INSETS = { ...INSETS, top: 20, bottom: 0 };

/** Simulates a phone's safe area, with a status bar and a home indicator over the app. */
export function PhoneInsets({ children }: { children: ReactNode }): ReactNode {
  const hasHomeButton = useWindowDimensions().width <= MAX_HOME_BUTTON_PHONE_WIDTH;

  return (
    <SafeAreaInsetsContext value={hasHomeButton ? HOME_BUTTON_INSETS : INSETS}>
      {children}
      <View
        id="system-bars"
        aria-hidden
        style={[styles.overlay, hasHomeButton && { display: 'none' }]}
      >
        <Text allowFontScaling={false} style={styles.clock}>
          9:41
        </Text>
        <View style={styles.homeIndicator} />
      </View>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  // White in `difference` mode contrasts with both themes.
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    pointerEvents: 'none',
    mixBlendMode: 'difference',
  },
  clock: { marginTop: 17, marginLeft: 32, color: 'white', fontFamily: FONTS.bold, fontSize: 16 },
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: 8,
    borderRadius: 3,
    backgroundColor: 'white',
  },
});
