import { isPackProductId, PACK_CREDIT_COUNTS, type Balance } from '@word-finder/contract';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { NIL as NIL_UUID } from 'uuid';

import { saveBalance } from '../src/database/balance';
import type { Database } from '../src/database/createDatabase';
import type { Billing } from '../src/services/billing';
import { FAKE_PRODUCTS } from './storeClient.fake';

export function createBalance(overrides: Partial<Balance> = {}): Balance {
  return {
    freeScanAvailable: true,
    nextFreeScanAt: startOfTomorrow().toISOString(),
    packCredits: 0,
    subscriptionActive: false,
    expiresAt: null,
    accountToken: NIL_UUID,
    ...overrides,
  };
}

/** A `Billing` without a store or a server. Every purchase succeeds and changes `balance` in place. */
export function createFakeBilling(database: Database, balance: Balance): Billing {
  async function getEntitlement(): Promise<Balance> {
    await saveBalance(database, balance);
    return { ...balance };
  }

  return {
    getProducts: async () => FAKE_PRODUCTS,
    async purchaseProduct(productId) {
      if (isPackProductId(productId)) {
        balance.packCredits += PACK_CREDIT_COUNTS[productId];
      } else {
        balance.subscriptionActive = true;
      }
      await getEntitlement();
      return { status: 'purchased' };
    },
    restorePurchases: async () => ({
      status: balance.subscriptionActive ? 'restored' : 'nothingToRestore',
    }),
    getEntitlement,
    deliverUnfinishedPurchases: async () => undefined,
    watchPurchases: () => () => undefined,
    openSubscriptionManagement: async () => undefined,
  };
}
