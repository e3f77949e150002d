import {
  isPackProductId,
  PACK_CREDIT_COUNTS,
  productIdSchema,
  type ProductId,
  type Store,
  type SubscriptionProductId,
} from '@word-finder/contract';

import { ApiError } from '../src/apiError';
import type { StoreGateway, StoreGateways, StorePurchase } from '../src/purchases/storeGateway';
import { DAY_MS, getFutureDate } from '../src/time';

const RECEIPT_PATTERN = /^dev:(?<storeKey>(?<productId>\w+):[\w-]+)(:(?<state>pending|refunded))?$/;

const PERIOD_DAY_COUNTS: Record<SubscriptionProductId, number> = {
  ultra_monthly: 30,
  ultra_yearly: 365,
};

/**
 * Creates stores that accept the receipt `dev:PRODUCT_ID:TRANSACTION_ID`. The suffix `:pending`
 * makes the purchase unpaid until its plain receipt arrives, and `:refunded` refunds it.
 * A subscription renews whenever it is fetched.
 */
export function createFakeStoreGateways(): StoreGateways {
  return { apple: createFakeStoreGateway('apple'), google: createFakeStoreGateway('google') };
}

function createFakeStoreGateway(store: Store): StoreGateway {
  const statesByStoreKey = new Map<string, string | undefined>();

  return {
    async verifyReceipt(receipt) {
      const { storeKey, productId, state } = RECEIPT_PATTERN.exec(receipt)?.groups ?? {};
      if (!productIdSchema.safeParse(productId).success) {
        throw new ApiError('invalid_receipt', 'receipt must be "dev:PRODUCT_ID:TRANSACTION_ID".');
      }
      if (statesByStoreKey.get(storeKey) !== 'refunded') {
        statesByStoreKey.set(storeKey, state);
      }
      const productType = isPackProductId(productId) ? 'pack' : 'subscription';
      return { store, environment: 'sandbox', storeKey, productType };
    },

    async fetchPurchase(reference) {
      const productId = productIdSchema.parse(reference.storeKey.split(':')[0]);
      const state = statesByStoreKey.get(reference.storeKey);
      return {
        reference,
        productId,
        observedAt: new Date(),
        isTest: false,
        isPending: state === 'pending',
        accountToken: null,
        isRestorable: true,
        needsFinalization: false,
        ...createGrant(productId, state === 'refunded'),
      };
    },

    verifyNotification: async () => null,
    async finalizePurchase() {},
    async *listMissedEvents() {},
  };
}

function createGrant(
  productId: ProductId,
  isRefunded: boolean,
): Pick<StorePurchase, 'pack' | 'subscription'> {
  if (isPackProductId(productId)) {
    const creditsGranted = PACK_CREDIT_COUNTS[productId];
    return { pack: { creditsGranted, creditsRevoked: isRefunded ? creditsGranted : 0 } };
  }
  const periodEnd = getFutureDate(PERIOD_DAY_COUNTS[productId] * DAY_MS);
  return { subscription: { entitledUntil: isRefunded ? null : periodEnd, isOngoing: !isRefunded } };
}
