import type { ComponentType } from 'react';

export interface AdBannerProps {
  isPersonalized: boolean;
  onLoad(): void;
  onError(): void;
}

export interface AdStatus {
  canRequestAds: boolean;
  /** Whether regional law requires Settings to offer `showPrivacyOptions`. */
  requiresPrivacyOptions: boolean;
}

export interface Ads {
  /** Has no height until an ad loads. Requires `canRequestAds`. */
  AdBanner: ComponentType<AdBannerProps>;
  /**
   * Loads the SDK, shows any consent form that regional law requires, and limits ads unless
   * `hasConsent`. It is called again when `hasConsent` changes, and never for a subscriber.
   */
  startAds(options: { hasConsent: boolean }): Promise<AdStatus>;
  showPrivacyOptions(): Promise<void>;
}
