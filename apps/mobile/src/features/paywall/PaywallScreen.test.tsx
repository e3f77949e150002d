import { act, screen } from '@testing-library/react-native';

import { createFailingRequest } from '../../../test/coachApi.fake';
import { pressControl, renderScreen } from '../../../test/renderScreen';
import { createTestSpeech } from '../../../test/speech.fake';

const SUBSCRIBE_LABEL = 'Get Ultra for $19.99 a year';

test("derives the yearly saving from the store's prices", async () => {
  await renderScreen('paywall');

  expect(await screen.findByText('Save 44%')).toBeOnTheScreen();
});

test('returns to the unlocked feature after a purchase', async () => {
  await renderScreen('ask');
  await pressControl('See Ultra');

  await pressControl(SUBSCRIBE_LABEL);

  expect(await screen.findByLabelText('Describe the words you need')).toBeOnTheScreen();
});

test('adds a purchased pack to the scans on Home', async () => {
  await renderScreen('paywall');

  await pressControl(/^10 scans/, 'radio');
  await pressControl('Buy 10 scans for $1.99');

  expect(await screen.findByText('1 free + 10')).toBeOnTheScreen();
});

test.each([
  [{ status: 'refused', storeMessage: 'Card declined.' }, /Card declined\./],
  [{ status: 'pending' }, /waiting for approval/],
  [{ status: 'undelivered' }, /Your payment went through/],
])('explains the outcome %j', async (outcome, expectedText) => {
  await renderScreen('paywall', { billing: { purchaseProduct: async () => outcome } });

  await pressControl(SUBSCRIBE_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('ignores a second tap during a purchase', async () => {
  let resolvePurchase;
  const purchaseProduct = jest.fn(() => new Promise((resolve) => (resolvePurchase = resolve)));
  await renderScreen('paywall', { billing: { purchaseProduct } });
  await pressControl(SUBSCRIBE_LABEL);

  await pressControl('Waiting for the store…');
  await act(async () => resolvePurchase({ status: 'cancelled' }));

  expect(purchaseProduct).toHaveBeenCalledTimes(1);
});

test('says when there is nothing to restore', async () => {
  await renderScreen('paywall');

  await pressControl('Restore purchases');

  expect(await screen.findByText(/nothing to restore/)).toBeOnTheScreen();
});

test('says when the store is unavailable', async () => {
  await renderScreen('paywall', { billing: { getProducts: createFailingRequest('network') } });

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
});

test('says when the phone cannot recognize speech offline', async () => {
  await renderScreen('paywall', {
    services: { speech: createTestSpeech({ permission: 'unavailable' }) },
  });

  expect(await screen.findByText(/Voice entry isn’t available on this phone/)).toBeOnTheScreen();
});

test('offers a subscriber nothing to buy', async () => {
  await renderScreen('paywall', { isSubscriber: true });

  expect(await screen.findByText('You have Ultra')).toBeOnTheScreen();
  expect(screen.queryByText(SUBSCRIBE_LABEL)).not.toBeOnTheScreen();
});
