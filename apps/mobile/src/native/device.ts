import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';

import type { Device } from '../services/device';

export function createDevice(): Device {
  // The default reachability check sends requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    // `isConnected` is `null` while unknown, when a request is still worth attempting.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    triggerHaptic: () => trigger('impactLight'),
    copyText: (text) => Clipboard.setString(text),
    async shareText(text) {
      await Share.share({ message: text });
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
