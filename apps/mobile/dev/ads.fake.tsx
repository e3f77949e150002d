import type { Ads } from '../src/services/ads';

export const fakeAds: Ads = {
  AdBanner: () => null,
  startAds: async () => ({ canRequestAds: false, requiresPrivacyOptions: false }),
  showPrivacyOptions: async () => undefined,
};
