import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { BannerAd, BannerAdSize, useForeground } from 'react-native-google-mobile-ads';

import type { AdBannerProps } from '../services/ads';

interface GoogleAdBannerProps extends AdBannerProps {
  unitId: string;
}

export function GoogleAdBanner({
  unitId,
  isPersonalized,
  onLoad,
  onError,
}: GoogleAdBannerProps): ReactElement {
  const bannerRef = useRef<BannerAd>(null);

  useForeground(() => {
    // iOS can terminate the banner's web view while the app is suspended.
    if (Platform.OS === 'ios') {
      bannerRef.current?.load();
    }
  });

  return (
    <BannerAd
      ref={bannerRef}
      unitId={unitId}
      size={BannerAdSize.LARGE_ANCHORED_ADAPTIVE_BANNER}
      requestOptions={{ requestNonPersonalizedAdsOnly: !isPersonalized }}
      onAdLoaded={onLoad}
      onAdFailedToLoad={onError}
    />
  );
}
