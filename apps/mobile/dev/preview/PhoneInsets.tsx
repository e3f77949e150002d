import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FONTS } from '../../src/ui/theme/tokens';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Simulates a phone's safe area, with a status bar and a home indicator over the app. */
export function PhoneInsets({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {children}
      <View id="system-bars" aria-hidden style={styles.overlay}>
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
