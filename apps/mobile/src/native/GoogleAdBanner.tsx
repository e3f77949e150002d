import { useRef, type ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { BannerAd, BannerAdSize, useForeground } from 'react-native-google-mobile-ads';

import type { AdBannerProps } from '../services/ads';
import { MAX_CONTENT_WIDTH } from '../ui/theme/tokens';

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
  const { width: windowWidth } = useWindowDimensions();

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
      // The default is the display's width, which exceeds the content column on a tablet.
      width={Math.min(windowWidth, MAX_CONTENT_WIDTH)}
      requestOptions={{ requestNonPersonalizedAdsOnly: !isPersonalized }}
      onAdLoaded={onLoad}
      onAdFailedToLoad={onError}
    />
  );
}
