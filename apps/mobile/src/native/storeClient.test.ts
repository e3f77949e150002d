import { Platform } from 'react-native';
import * as iap from 'react-native-iap';

import { createStoreClient } from './storeClient';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const ACCOUNT_TOKEN = '7d444840-9dc0-41d1-b245-5ffdce74fad2';
const PACK = { productId: 'scans_10', purchaseState: 'purchased', purchaseToken: 'pack-receipt' };
const SUBSCRIPTION = { ...PACK, productId: 'ultra_monthly', purchaseToken: 'subscription-receipt' };

let client;

function emitPurchase(purchase) {
  iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
}

function emitError(code) {
  iap.purchaseErrorListener.mock.lastCall[0]({ code, message: 'Store message' });
}

/** Requests `productId` from a store that calls `emitAnswer` while its sheet is open. */
function requestPurchase(productId, emitAnswer) {
  iap.requestPurchase.mockImplementationOnce(async () => emitAnswer());
  return client.requestPurchase(productId, ACCOUNT_TOKEN);
}

describe.each([
  { platform: 'ios', store: 'apple', tokenField: 'appAccountToken' },
  { platform: 'android', store: 'google', tokenField: 'obfuscatedAccountId' },
])('on $platform', ({ platform, store, tokenField }) => {
  const transactionListener = jest.fn();

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    iap.initConnection.mockResolvedValue(true);
    client = createStoreClient();
    client.subscribeToTransactions(transactionListener);
  });

  test('passes the account token to the store', async () => {
    await requestPurchase('scans_10', () => emitPurchase(PACK));

    expect(iap.requestPurchase.mock.lastCall[0].request[client.store][tokenField]).toBe(
      ACCOUNT_TOKEN,
    );
  });

  test('names its store', () => {
    expect(client.store).toBe(store);
  });

  test('returns the receipt of a purchase without finishing the transaction', async () => {
    const outcome = await requestPurchase('scans_10', () => emitPurchase(PACK));

    expect(outcome).toMatchObject({
      status: 'purchased',
      transaction: { receipt: 'pack-receipt' },
    });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('does not also send a requested purchase to the listeners', async () => {
    await requestPurchase('scans_10', () => emitPurchase(PACK));

    expect(transactionListener).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['already-owned', 'alreadyOwned'],
    ['duplicate-purchase', 'alreadyOwned'],
  ])('reports the error %s as %s', async (code, status) => {
    expect(await requestPurchase('scans_10', () => emitError(code))).toEqual({ status });
  });

  test("reports any other error with the store's message", async () => {
    const outcome = await requestPurchase('scans_10', () => emitError('billing-unavailable'));

    expect(outcome).toEqual({ status: 'refused', storeMessage: 'Store message' });
  });

  test('reports a rejected request as refused', async () => {
    const outcome = await requestPurchase('scans_10', () => Promise.reject(new Error('Offline')));

    expect(outcome).toEqual({ status: 'refused', storeMessage: 'Offline' });
  });

  test('reports an unpaid purchase as pending', async () => {
    const outcome = await requestPurchase('scans_10', () =>
      emitPurchase({ ...PACK, purchaseState: 'pending' }),
    );

    expect(outcome).toEqual({ status: 'pending' });
  });

  test('sends the later approval of a pending purchase to the listeners', async () => {
    await requestPurchase('scans_10', () => emitError('deferred-payment'));

    emitPurchase(PACK);

    expect(transactionListener.mock.calls).toMatchObject([[{ receipt: 'pack-receipt' }]]);
  });

  test('sends a renewal during a pack purchase to the listeners', async () => {
    await requestPurchase('scans_10', () => [SUBSCRIPTION, PACK].forEach(emitPurchase));

    expect(transactionListener.mock.calls).toMatchObject([[{ receipt: 'subscription-receipt' }]]);
  });

  test('settles a change of plan that the store answers with the current plan', async () => {
    const outcome = await requestPurchase('ultra_yearly', () => emitPurchase(SUBSCRIPTION));

    expect(outcome.transaction.productId).toBe('ultra_monthly');
  });

  test('opens one sheet for two simultaneous requests', async () => {
    await Promise.all([
      requestPurchase('scans_10', () => emitPurchase(PACK)),
      client.requestPurchase('scans_10', ACCOUNT_TOKEN),
    ]);

    expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('reuses its connection', async () => {
    await client.getProducts();
    await client.getProducts();

    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  test('reconnects after a failed call', async () => {
    iap.fetchProducts.mockRejectedValueOnce(new Error('Disconnected'));
    await expect(client.getProducts()).rejects.toThrow('Disconnected');

    await client.getProducts();

    expect(iap.initConnection).toHaveBeenCalledTimes(2);
  });
});
