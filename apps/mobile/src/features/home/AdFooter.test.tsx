import { screen, waitFor } from '@testing-library/react-native';

import { createFakeAds } from '../../../dev/ads.fake';
import { createHangingRequest } from '../../../test/coachApi.fake';
import { renderScreen } from '../../../test/renderScreen';

async function renderHome({ hasFill = true, ...options } = {}) {
  const ads = createFakeAds(() => hasFill);
  const startAds = jest.spyOn(ads, 'startAds');
  const { assets } = await renderScreen('home', { ...options, services: { ads } });
  // The dictionary and the ads both start after the first frames.
  await waitFor(() => expect(assets.readBase64).toHaveBeenCalled());
  return startAds;
}

test('offers to report a loaded ad', async () => {
  await renderHome();

  expect(await screen.findByText('Report an ad')).toBeOnTheScreen();
});

test('leaves no frame when no ad is available', async () => {
  await renderHome({ hasFill: false });

  await expect(screen.findByText('Report an ad', {}, { timeout: 300 })).rejects.toThrow();
});

test.each([
  ['unknown', false],
  ['granted', true],
])('starts ads with adConsent %s as hasConsent %s', async (adConsent, hasConsent) => {
  const startAds = await renderHome({ settings: { adConsent } });

  await waitFor(() => expect(startAds).toHaveBeenCalledWith({ hasConsent }));
});

test('never starts the ad SDK for a subscriber', async () => {
  const startAds = await renderHome({ isSubscriber: true });

  expect(startAds).not.toHaveBeenCalled();
});

test('does not start the ad SDK while the first balance refresh is pending', async () => {
  const startAds = await renderHome({ billing: { getEntitlement: createHangingRequest() } });

  expect(startAds).not.toHaveBeenCalled();
});
