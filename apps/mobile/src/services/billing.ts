import {
  balanceSchema,
  purchaseResponseSchema,
  type Balance,
  type ProductId,
} from '@word-finder/contract';

import { saveBalance } from '../database/balance';
import type { Database } from '../database/createDatabase';
import { ApiError, type ApiClient } from './apiClient';
import { getUtcOffsetMinutes } from './localDate';
import type { StoreClient, StoreTransaction } from './storeClient';

/**
 * `undelivered`: the store has charged but the server is unreachable, so delivery follows later.
 * `unverified`: the server rejected the receipt.
 */
type DeliveryStatus = 'purchased' | 'pending' | 'undelivered' | 'unverified';

export type PurchaseOutcome =
  | { status: DeliveryStatus | 'cancelled' | 'restored' | 'nothingToRestore' }
  | { status: 'refused'; storeMessage: string };

/** Every method that reaches the server also writes the returned balance to the database. */
export interface Billing extends Pick<StoreClient, 'getProducts' | 'openSubscriptionManagement'> {
  /** Rejects, with nothing charged, if the server or the store is unreachable beforehand. */
  purchaseProduct(productId: ProductId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<PurchaseOutcome>;
  getEntitlement(): Promise<Balance>;
  /** Rejects if a paid purchase remains undelivered. */
  deliverUnfinishedPurchases(): Promise<void>;
  /** Delivers purchases that complete later, such as approved ones, until the result is called. */
  watchPurchases(): () => void;
}

interface BillingDependencies {
  apiClient: ApiClient;
  storeClient: StoreClient;
  database: Database;
}

export function createBilling({ apiClient, storeClient, database }: BillingDependencies): Billing {
  let lastRequest: Promise<unknown> = Promise.resolve();

  /** Requests run one at a time, so that an older balance never replaces a newer one. */
  function enqueueRequest<Result extends { balance: Balance }>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    const request = lastRequest.then(async () => {
      const result = await sendRequest();
      await saveBalance(database, result.balance);
      return result;
    });
    lastRequest = request.catch(() => undefined);
    return request;
  }

  async function getEntitlement(): Promise<Balance> {
    const body = { utcOffsetMinutes: getUtcOffsetMinutes() };
    const { balance } = await enqueueRequest(async () => ({
      balance: await apiClient.postJson('/balance', body, balanceSchema),
    }));
    return balance;
  }

  /** The store redelivers `transaction` until it is finished, which happens only after the commit. */
  async function deliverTransaction({
    productId,
    receipt,
    finishTransaction,
  }: StoreTransaction): Promise<DeliveryStatus> {
    const body = {
      store: storeClient.store,
      productId,
      receipt,
      utcOffsetMinutes: getUtcOffsetMinutes(),
    };
    try {
      const { status } = await enqueueRequest(() =>
        apiClient.postJson('/purchases', body, purchaseResponseSchema),
      );
      if (status === 'pending') {
        return 'pending';
      }
    } catch (error) {
      return error instanceof ApiError && error.code === 'invalid_receipt'
        ? 'unverified'
        : 'undelivered';
    }
    // If finishing fails, the redelivered receipt adds nothing to the ledger.
    await finishTransaction().catch(() => undefined);
    return 'purchased';
  }

  async function deliverTransactions(transactions: StoreTransaction[]): Promise<DeliveryStatus[]> {
    const statuses = await Promise.all(transactions.map(deliverTransaction));
    if (statuses.includes('undelivered')) {
      throw new ApiError('/purchases', 'network');
    }
    return statuses;
  }

  async function restorePurchases(): Promise<PurchaseOutcome> {
    const statuses = await deliverTransactions(await storeClient.restoreTransactions());
    const { subscriptionActive, packCredits } = await getEntitlement();
    const isRestored = statuses.includes('purchased') && (subscriptionActive || packCredits > 0);
    return { status: isRestored ? 'restored' : 'nothingToRestore' };
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const { accountToken } = await getEntitlement();
    const outcome = await storeClient.requestPurchase(productId, accountToken);

    switch (outcome.status) {
      case 'purchased':
        return { status: await deliverTransaction(outcome.transaction) };
      case 'alreadyOwned':
        return restorePurchases();
      case 'refused':
        return outcome;
      default:
        return { status: outcome.status };
    }
  }

  return {
    getProducts: storeClient.getProducts,
    openSubscriptionManagement: storeClient.openSubscriptionManagement,
    purchaseProduct,
    restorePurchases,
    getEntitlement,
    async deliverUnfinishedPurchases() {
      // A device without a reachable store has nothing to deliver.
      await deliverTransactions(await storeClient.getUnfinishedTransactions().catch(() => []));
    },
    watchPurchases: () =>
      storeClient.subscribeToTransactions((transaction) => void deliverTransaction(transaction)),
  };
}
