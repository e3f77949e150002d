import { isPackProductId, productIdSchema, SUBSCRIPTION_PRODUCT_IDS } from '@word-finder/contract';
import { Platform } from 'react-native';
import {
  ErrorCode,
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  latestTransactionIOS,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';

import type { StoreTransaction } from '../services/storeClient';

async function ignoreErrorCode(code: ErrorCode, operation: Promise<void>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && error.code === code)) {
      throw error;
    }
  }
}

/** Returns `null` unless `purchase` is a paid purchase of a product that this version knows. */
export function convertToTransaction(purchase: Purchase): StoreTransaction | null {
  const productId = productIdSchema.safeParse(purchase.productId).data;
  if (!productId || !purchase.purchaseToken || purchase.purchaseState !== 'purchased') {
    return null;
  }
  return {
    productId,
    receipt: purchase.purchaseToken,
    // Google Play reports `ItemNotOwned` if the server has already consumed the pack.
    finishTransaction: () =>
      ignoreErrorCode(
        ErrorCode.ItemNotOwned,
        finishTransaction({ purchase, isConsumable: isPackProductId(productId) }),
      ),
  };
}

function convertToTransactions(purchases: readonly Purchase[]): StoreTransaction[] {
  return purchases.flatMap((purchase) => convertToTransaction(purchase) ?? []);
}

/** Google Play lists a pack until it is consumed, but a subscription for as long as it is active. */
function isUnfinishedOnAndroid(purchase: Purchase): boolean {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return isPackProductId(purchase.productId) || !isAcknowledged;
}

export async function queryUnfinishedTransactions(): Promise<StoreTransaction[]> {
  const purchases =
    Platform.OS === 'ios'
      ? await getPendingTransactionsIOS()
      : (await getAvailablePurchases()).filter(isUnfinishedOnAndroid);
  return convertToTransactions(purchases);
}

/** `getAvailablePurchases` would omit finished packs and a subscription in its grace period. */
async function restoreApplePurchases(): Promise<Purchase[]> {
  // If the player dismisses the password prompt, the transactions on the device still apply.
  await ignoreErrorCode(ErrorCode.UserCancelled, restorePurchases());

  const subscriptions = await Promise.all(
    SUBSCRIPTION_PRODUCT_IDS.map((productId) => latestTransactionIOS(productId)),
  );
  const packs = (await getAllTransactionsIOS()).filter(({ productId }) =>
    isPackProductId(productId),
  );
  return [...subscriptions.filter((subscription) => subscription !== null), ...packs];
}

export async function queryRestorableTransactions(): Promise<StoreTransaction[]> {
  const purchases =
    Platform.OS === 'ios' ? await restoreApplePurchases() : await getAvailablePurchases();
  return convertToTransactions(purchases);
}
