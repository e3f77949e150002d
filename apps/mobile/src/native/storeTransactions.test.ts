import { Platform } from 'react-native';
import * as iap from 'react-native-iap';

import {
  convertToTransaction,
  queryRestorableTransactions,
  queryUnfinishedTransactions,
} from './storeTransactions';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

function createPurchase(productId, overrides = {}) {
  return { productId, purchaseState: 'purchased', purchaseToken: 'receipt', ...overrides };
}

function createStoreError(code) {
  return Object.assign(new Error(code), { code });
}

function getProductIds(transactions) {
  return transactions.map(({ productId }) => productId);
}

test('ignores a product that this version does not know', () => {
  expect(convertToTransaction(createPurchase('scans_500'))).toBeNull();
});

describe('finishTransaction', () => {
  test.each([
    ['scans_10', true],
    ['ultra_monthly', false],
  ])('finishes %s with isConsumable %s', async (productId, isConsumable) => {
    const purchase = createPurchase(productId);

    await convertToTransaction(purchase).finishTransaction();

    expect(iap.finishTransaction).toHaveBeenLastCalledWith({ purchase, isConsumable });
  });

  test('accepts a pack that the server has already consumed', async () => {
    iap.finishTransaction.mockRejectedValueOnce(createStoreError('item-not-owned'));
    const transaction = convertToTransaction(createPurchase('scans_10'));

    await expect(transaction.finishTransaction()).resolves.toBeUndefined();
  });

  test('rejects on any other error', async () => {
    iap.finishTransaction.mockRejectedValueOnce(createStoreError('network-error'));
    const transaction = convertToTransaction(createPurchase('scans_10'));

    await expect(transaction.finishTransaction()).rejects.toThrow('network-error');
  });
});

describe('on ios', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    iap.latestTransactionIOS.mockResolvedValue(null);
  });

  test('lists the unfinished transactions', async () => {
    iap.getPendingTransactionsIOS.mockResolvedValue([createPurchase('scans_10')]);

    expect(getProductIds(await queryUnfinishedTransactions())).toEqual(['scans_10']);
  });

  test('restores every pack but only the latest renewal', async () => {
    const renewal = createPurchase('ultra_monthly');
    iap.latestTransactionIOS.mockResolvedValueOnce(renewal);
    iap.getAllTransactionsIOS.mockResolvedValue([renewal, renewal, createPurchase('scans_10')]);

    expect(getProductIds(await queryRestorableTransactions())).toEqual([
      'ultra_monthly',
      'scans_10',
    ]);
  });

  test('restores the local transactions when the password prompt is dismissed', async () => {
    iap.restorePurchases.mockRejectedValueOnce(createStoreError('user-cancelled'));
    iap.getAllTransactionsIOS.mockResolvedValue([createPurchase('scans_10')]);

    expect(getProductIds(await queryRestorableTransactions())).toEqual(['scans_10']);
  });
});

describe('on android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    iap.getAvailablePurchases.mockResolvedValue([
      createPurchase('scans_10'),
      createPurchase('scans_50', { purchaseState: 'pending' }),
      createPurchase('ultra_monthly', { isAcknowledgedAndroid: true }),
      createPurchase('ultra_yearly', { isAcknowledgedAndroid: false }),
    ]);
  });

  test('lists paid packs and unacknowledged subscriptions as unfinished', async () => {
    expect(getProductIds(await queryUnfinishedTransactions())).toEqual([
      'scans_10',
      'ultra_yearly',
    ]);
  });

  test('restores every paid purchase', async () => {
    expect(getProductIds(await queryRestorableTransactions())).toEqual([
      'scans_10',
      'ultra_monthly',
      'ultra_yearly',
    ]);
  });
});
