import { isPackProductId, type ProductId } from '@word-finder/contract';
import { v4 as createUuid } from 'uuid';

import type { Product, StoreClient, StoreTransaction } from '../src/services/storeClient';
import type { Controls } from './preview/controls';

export interface FakePurchase {
  id: string;
  productId: ProductId;
  state: 'pending' | 'unfinished' | 'finished';
}

/** The store account, which outlives the app. */
export interface FakeStoreAccount {
  getOutcome(): Controls['storeOutcome'];
  getPurchases(): FakePurchase[];
  setPurchases(purchases: FakePurchase[]): void;
}

export const FAKE_PRODUCTS: Product[] = [
  { id: 'ultra_monthly', displayPrice: '$2.99', price: 2.99, currency: 'USD' },
  { id: 'ultra_yearly', displayPrice: '$19.99', price: 19.99, currency: 'USD' },
  { id: 'scans_10', displayPrice: '$1.99', price: 1.99, currency: 'USD' },
  { id: 'scans_50', displayPrice: '$6.99', price: 6.99, currency: 'USD' },
];

/**
 * Issues receipts that only the development server accepts. A pending purchase is approved once
 * the outcome is `purchased` again.
 */
export function createFakeStoreClient({
  getOutcome,
  getPurchases,
  setPurchases,
}: FakeStoreAccount): StoreClient {
  function savePurchase(purchase: FakePurchase): void {
    setPurchases([...getPurchases().filter(({ id }) => id !== purchase.id), purchase]);
  }

  function convertToTransaction(purchase: FakePurchase): StoreTransaction {
    return {
      productId: purchase.productId,
      receipt: `dev:${purchase.productId}:${purchase.id}`,
      finishTransaction: async () => savePurchase({ ...purchase, state: 'finished' }),
    };
  }

  function assertAvailable(): void {
    if (getOutcome() === 'unavailable') {
      throw new Error('The store outcome is "unavailable".');
    }
  }

  function getPaidPurchases(): FakePurchase[] {
    assertAvailable();
    return getPurchases().filter(
      ({ state }) => state !== 'pending' || getOutcome() === 'purchased',
    );
  }

  return {
    store: 'google',
    async getProducts() {
      assertAvailable();
      return getOutcome() === 'unresponsive' ? new Promise(() => undefined) : FAKE_PRODUCTS;
    },
    async requestPurchase(productId) {
      const status = getOutcome();
      if (['refused', 'unavailable', 'unresponsive'].includes(status)) {
        return { status: 'refused', storeMessage: 'Your payment method was declined.' };
      }
      if (status === 'cancelled') {
        return { status };
      }
      const purchase: FakePurchase = {
        id: createUuid(),
        productId,
        state: status === 'pending' ? 'pending' : 'unfinished',
      };
      savePurchase(purchase);
      return status === 'pending'
        ? { status }
        : { status: 'purchased', transaction: convertToTransaction(purchase) };
    },
    getUnfinishedTransactions: async () =>
      getPaidPurchases()
        .filter(({ state }) => state !== 'finished')
        .map(convertToTransaction),
    restoreTransactions: async () =>
      getPaidPurchases()
        .filter(({ productId, state }) => state !== 'finished' || !isPackProductId(productId))
        .map(convertToTransaction),
    subscribeToTransactions: () => () => undefined,
    openSubscriptionManagement: async () => undefined,
  };
}
