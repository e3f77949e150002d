import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AdBannerProps, Ads } from '../src/services/ads';
import { Text } from '../src/ui/Text';

export function createFakeAds(hasFill: () => boolean): Ads {
  function AdBanner({ onLoad, onError }: AdBannerProps): ReactNode {
    const isFilled = hasFill();
    const reportOutcome = useEffectEvent(() => (isFilled ? onLoad() : onError()));

    useEffect(() => reportOutcome(), [isFilled]);

    return (
      isFilled && (
        <View style={styles.banner}>
          <Text variant="overline" color="textMuted">
            Ad
          </Text>
        </View>
      )
    );
  }

  return {
    AdBanner,
    startAds: async () => ({ canRequestAds: true, requiresPrivacyOptions: false }),
    showPrivacyOptions: async () => undefined,
  };
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', justifyContent: 'center', height: 50 },
});
