import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Settings of the Google Mobile Ads SDK that react-native-google-mobile-ads does not implement. */
export interface Spec extends TurboModule {
  setLimitedAdsEnabled(isEnabled: boolean): Promise<void>;
  /** On Android, requires an initialized SDK. */
  setFirstPartyIdEnabled(isEnabled: boolean): Promise<void>;
}

export const NativeAdPrivacy = TurboModuleRegistry.getEnforcing<Spec>('AdPrivacy');
