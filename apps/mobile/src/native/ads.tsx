import { lazy, Suspense, type ReactElement } from 'react';

import { NativeAdPrivacy } from '../../specs/NativeAdPrivacy';
import type { AdBannerProps, Ads, AdStatus } from '../services/ads';

const LazyAdBanner = lazy(async () => {
  const { GoogleAdBanner } = await import('./GoogleAdBanner');
  return { default: GoogleAdBanner };
});

async function startAds({ hasConsent }: { hasConsent: boolean }): Promise<AdStatus> {
  await NativeAdPrivacy.setLimitedAdsEnabled(!hasConsent);

  const { AdsConsent, AdsConsentPrivacyOptionsRequirementStatus, MaxAdContentRating, MobileAds } =
    await import('react-native-google-mobile-ads');
  // If the update fails, as it does offline, the consent stored by the previous launch applies.
  const consentInfo = await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo());

  if (consentInfo.canRequestAds) {
    await MobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.PG });
    await MobileAds().initialize();
    await NativeAdPrivacy.setFirstPartyIdEnabled(hasConsent);
  }

  return {
    canRequestAds: consentInfo.canRequestAds,
    requiresPrivacyOptions:
      consentInfo.privacyOptionsRequirementStatus ===
      AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

async function showPrivacyOptions(): Promise<void> {
  const { AdsConsent } = await import('react-native-google-mobile-ads');
  await AdsConsent.showPrivacyOptionsForm();
}

/** The SDK is imported on first use, so it never loads for a subscriber. */
export function createAds(bannerAdUnitId: string): Ads {
  function AdBanner(props: AdBannerProps): ReactElement {
    return (
      <Suspense>
        <LazyAdBanner unitId={bannerAdUnitId} {...props} />
      </Suspense>
    );
  }

  return { AdBanner, startAds, showPrivacyOptions };
}
