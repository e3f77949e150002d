import { fetchProducts, requestPurchase } from 'react-native-iap';

import { fetchListings } from './storeProducts';
import { openPurchaseSheet } from './storePurchase';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const PRICE = { displayPrice: '€2.99', price: 2.99, currency: 'EUR' };
const TRIAL_PRICE = { displayPrice: 'Free', price: 0, currency: 'EUR' };

const PLAY_SUBSCRIPTION_WITH_TRIAL = {
  id: 'ultra_monthly',
  platform: 'android',
  type: 'subs',
  ...TRIAL_PRICE,
  subscriptionOffers: [
    {
      ...TRIAL_PRICE,
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
    },
    { ...PRICE, offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [{}] } },
  ],
};

test('returns the products in the requested order', async () => {
  fetchProducts.mockResolvedValue([
    { id: 'scans_10', platform: 'ios', type: 'in-app', ...PRICE },
    { id: 'ultra_monthly', platform: 'ios', type: 'subs', ...PRICE },
  ]);

  expect(await fetchListings(['ultra_monthly', 'scans_10'])).toEqual([
    { product: { id: 'ultra_monthly', ...PRICE } },
    { product: { id: 'scans_10', ...PRICE } },
  ]);
});

test('omits a product that has no price', async () => {
  fetchProducts.mockResolvedValue([
    { id: 'scans_10', platform: 'android', type: 'in-app', price: null },
  ]);

  expect(await fetchListings(['scans_10'])).toEqual([]);
});

test('lists a Google Play subscription at its renewal price', async () => {
  fetchProducts.mockResolvedValue([PLAY_SUBSCRIPTION_WITH_TRIAL]);

  const [{ product }] = await fetchListings(['ultra_monthly']);

  expect(product).toEqual({ id: 'ultra_monthly', ...PRICE });
});

test('purchases the Google Play plan that it lists', async () => {
  fetchProducts.mockResolvedValue([PLAY_SUBSCRIPTION_WITH_TRIAL]);

  await openPurchaseSheet('ultra_monthly', 'account-token');

  expect(requestPurchase.mock.lastCall[0]).toMatchObject({
    type: 'subs',
    request: { google: { subscriptionOffers: [{ sku: 'ultra_monthly', offerToken: 'base' }] } },
  });
});
