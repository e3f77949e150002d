import { isPackProductId, type ProductId } from '@word-finder/contract';
import { ErrorCode, requestPurchase, type Purchase } from 'react-native-iap';

import type { StorePurchaseOutcome } from '../services/storeClient';
import { fetchListings } from './storeProducts';

const STATUS_BY_ERROR_CODE = new Map<unknown, 'cancelled' | 'pending' | 'alreadyOwned'>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.DuplicatePurchase, 'alreadyOwned'],
]);

/** The store reports the outcome to the purchase listeners, not through the returned promise. */
export async function openPurchaseSheet(productId: ProductId, accountToken: string): Promise<void> {
  const apple = { sku: productId, appAccountToken: accountToken };
  const google = { skus: [productId], obfuscatedAccountId: accountToken };
  if (isPackProductId(productId)) {
    await requestPurchase({ type: 'in-app', request: { apple, google } });
    return;
  }

  const listings = await fetchListings([productId]);
  const subscriptionOffers = listings.flatMap(({ offerToken }) =>
    offerToken ? { sku: productId, offerToken } : [],
  );
  await requestPurchase({
    type: 'subs',
    request: { apple, google: { ...google, subscriptionOffers } },
  });
}

/** The App Store answers a deferred change of plan with a transaction of the current plan. */
export function matchesRequest(purchase: Purchase, requestedProductId: ProductId): boolean {
  return isPackProductId(requestedProductId)
    ? purchase.productId === requestedProductId
    : !isPackProductId(purchase.productId);
}

export function convertErrorToOutcome(error: {
  code?: ErrorCode;
  message: string;
}): StorePurchaseOutcome {
  const status = STATUS_BY_ERROR_CODE.get(error.code);
  return status ? { status } : { status: 'refused', storeMessage: error.message };
}
