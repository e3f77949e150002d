import { Platform } from 'react-native';
import { z } from 'zod';

import appConfig from '../../app.json';
import { version } from '../../package.json';

/** Google's test units. Tapping a real ad in a debug build violates the AdMob policy. */
const DEBUG_BANNER_AD_UNIT_IDS = {
  android: 'ca-app-pub-3940256099942544/9214589741',
  ios: 'ca-app-pub-3940256099942544/2435281174',
};

const httpsUrlSchema = z.string().startsWith('https://');

const buildSettingsSchema = z.object({
  serverUrl: httpsUrlSchema,
  debugServerUrl: z.string(),
  sentryDsn: httpsUrlSchema.nullable(),
  bannerAdUnitIds: z.object({ android: z.string(), ios: z.string() }),
});

interface BuildSettings {
  appVersion: string;
  serverUrl: string;
  sentryDsn: string | null;
  bannerAdUnitId: string;
}

/** Returns the `buildSettings` of `app.json` that apply to this platform and build type. */
export function readBuildSettings(): BuildSettings {
  const settings = buildSettingsSchema.parse(appConfig.buildSettings);
  const bannerAdUnitIds = __DEV__ ? DEBUG_BANNER_AD_UNIT_IDS : settings.bannerAdUnitIds;

  return {
    appVersion: version,
    serverUrl: __DEV__ ? settings.debugServerUrl : settings.serverUrl,
    sentryDsn: settings.sentryDsn,
    bannerAdUnitId: Platform.OS === 'ios' ? bannerAdUnitIds.ios : bannerAdUnitIds.android,
  };
}
