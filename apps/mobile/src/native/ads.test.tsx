import { render } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { AdsConsent, BannerAd, MobileAds, useForeground } from 'react-native-google-mobile-ads';

import { createAds } from './ads';

jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.AdPrivacy = {
    setLimitedAdsEnabled: jest.fn(),
    setFirstPartyIdEnabled: jest.fn(),
  };
  return reactNative;
});

jest.mock('react-native-google-mobile-ads', () => {
  const mobileAds = { initialize: jest.fn(), setRequestConfiguration: jest.fn() };
  return {
    AdsConsent: { gatherConsent: jest.fn(), getConsentInfo: jest.fn() },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAd: jest.fn(() => null),
    BannerAdSize: {},
    MaxAdContentRating: {},
    MobileAds: () => mobileAds,
    useForeground: jest.fn(),
  };
});

const { AdBanner, startAds } = createAds('banner-unit');
const { setLimitedAdsEnabled, setFirstPartyIdEnabled } = NativeModules.AdPrivacy;

function getCallOrder(mock) {
  return mock.mock.invocationCallOrder[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: true });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('limits ads and disables the first-party id without consent', async () => {
    await startAds({ hasConsent: false });

    expect(setLimitedAdsEnabled).toHaveBeenCalledWith(true);
    expect(setFirstPartyIdEnabled).toHaveBeenCalledWith(false);
  });

  test('removes the limits after consent', async () => {
    await startAds({ hasConsent: true });

    expect(setLimitedAdsEnabled).toHaveBeenCalledWith(false);
    expect(setFirstPartyIdEnabled).toHaveBeenCalledWith(true);
  });

  test('limits ads before it initializes the SDK', async () => {
    await startAds({ hasConsent: false });

    expect(getCallOrder(setLimitedAdsEnabled)).toBeLessThan(getCallOrder(MobileAds().initialize));
  });

  test('sets the first-party id after it initializes the SDK', async () => {
    await startAds({ hasConsent: false });

    expect(getCallOrder(MobileAds().initialize)).toBeLessThan(getCallOrder(setFirstPartyIdEnabled));
  });

  test('does not initialize the SDK while the regional consent form is unanswered', async () => {
    AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: false });

    expect(await startAds({ hasConsent: true })).toMatchObject({ canRequestAds: false });
    expect(MobileAds().initialize).not.toHaveBeenCalled();
  });

  test('uses the stored consent when the update fails', async () => {
    AdsConsent.gatherConsent.mockRejectedValue(new Error('Offline.'));
    AdsConsent.getConsentInfo.mockResolvedValue({ canRequestAds: true });

    expect(await startAds({ hasConsent: false })).toMatchObject({ canRequestAds: true });
  });

  test('reports that the region requires privacy options', async () => {
    AdsConsent.gatherConsent.mockResolvedValue({
      canRequestAds: true,
      privacyOptionsRequirementStatus: 'REQUIRED',
    });

    expect(await startAds({ hasConsent: false })).toMatchObject({ requiresPrivacyOptions: true });
  });

  test('requests a non-personalized banner', async () => {
    await render(<AdBanner isPersonalized={false} />);

    expect(BannerAd.mock.lastCall[0]).toMatchObject({
      unitId: 'banner-unit',
      requestOptions: { requestNonPersonalizedAdsOnly: true },
    });
  });
});

test('limits the banner to the content column in a wider window', async () => {
  await render(<AdBanner isPersonalized={false} />);

  expect(BannerAd.mock.lastCall[0].width).toBe(600);
});

test.each([
  ['ios', 1],
  ['android', 0],
])(
  'on %s, a return to the foreground causes %i banner reloads',
  async (platform, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await render(<AdBanner isPersonalized={false} />);
    const banner = { load: jest.fn() };
    BannerAd.mock.lastCall[0].ref.current = banner;
    const [notifyForeground] = useForeground.mock.lastCall;

    notifyForeground();

    expect(banner.load).toHaveBeenCalledTimes(expectedCount);
  },
);
