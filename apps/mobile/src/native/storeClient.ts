import { productIdSchema, type ProductId } from '@word-finder/contract';
import { Linking, Platform } from 'react-native';
import {
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  type Purchase,
} from 'react-native-iap';

import type { StoreClient, StorePurchaseOutcome, StoreTransaction } from '../services/storeClient';
import { fetchListings } from './storeProducts';
import { convertErrorToOutcome, matchesRequest, openPurchaseSheet } from './storePurchase';
import {
  convertToTransaction,
  queryRestorableTransactions,
  queryUnfinishedTransactions,
} from './storeTransactions';

const SUBSCRIPTION_MANAGEMENT_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

interface PurchaseRequest {
  productId: ProductId;
  resolve(outcome: StorePurchaseOutcome): void;
}

export function createStoreClient(): StoreClient {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  const transactionListeners = new Set<(transaction: StoreTransaction) => void>();
  let connection: Promise<boolean> | null = null;
  let activeRequest: PurchaseRequest | null = null;

  /** After any failure, the next call reconnects. */
  async function runConnected<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= initConnection();
      if (!(await connection)) {
        throw new Error('initConnection returned false.');
      }
      return await operation();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  function settleRequest(outcome: StorePurchaseOutcome): void {
    activeRequest?.resolve(outcome);
    activeRequest = null;
    if (outcome.status === 'refused') {
      connection = null;
    }
  }

  function handlePurchaseUpdate(purchase: Purchase): void {
    const transaction = convertToTransaction(purchase);
    if (activeRequest && matchesRequest(purchase, activeRequest.productId)) {
      settleRequest(transaction ? { status: 'purchased', transaction } : { status: 'pending' });
    } else if (transaction) {
      transactionListeners.forEach((listener) => listener(transaction));
    }
  }

  // iOS answers a request with the product's unfinished transaction if there is one. Deduplication
  // would drop that answer, and the request would never settle.
  purchaseUpdatedListener(handlePurchaseUpdate, { dedupeTransactionIOS: false });
  purchaseErrorListener((error) => settleRequest(convertErrorToOutcome(error)));

  return {
    store,
    async getProducts() {
      const listings = await runConnected(() => fetchListings(productIdSchema.options));
      return listings.map(({ product }) => product);
    },
    async requestPurchase(productId, accountToken) {
      // A double tap must not open a second sheet.
      if (activeRequest) {
        return { status: 'cancelled' };
      }
      return new Promise((resolve) => {
        activeRequest = { productId, resolve };
        runConnected(() => openPurchaseSheet(productId, accountToken)).catch((error: Error) =>
          settleRequest(convertErrorToOutcome(error)),
        );
      });
    },
    getUnfinishedTransactions: () => runConnected(queryUnfinishedTransactions),
    restoreTransactions: () => runConnected(queryRestorableTransactions),
    subscribeToTransactions(listener) {
      transactionListeners.add(listener);
      // The store reports nothing before it is connected. `runConnected` retries after a failure.
      runConnected(async () => {}).catch(() => {});
      return () => transactionListeners.delete(listener);
    },
    openSubscriptionManagement: () => Linking.openURL(SUBSCRIPTION_MANAGEMENT_URLS[store]),
  };
}
