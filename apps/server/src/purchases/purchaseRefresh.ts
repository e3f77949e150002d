import { ApiError } from '../apiError';
import type { PurchaseReference } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { getFutureDate } from '../time';
import { stopRefreshingPurchase, STORE_RETRY_DELAY_MS } from './purchaseLedger';
import { syncPurchase } from './purchaseSync';

const REFERENCE_COLUMNS = ['store', 'environment', 'storeKey', 'productType'] as const;

/** Syncs a purchase that no client is presenting. Throws only if a retry can succeed. */
export async function refreshPurchase(
  dependencies: Dependencies,
  reference: PurchaseReference,
): Promise<void> {
  try {
    await syncPurchase(dependencies, reference);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'invalid_receipt')) {
      throw error;
    }
    dependencies.logger.warn({ err: error }, 'The store rejected the refresh of a purchase');
    await stopRefreshingPurchase(dependencies.database, reference);
  }
}

/**
 * Asks the store whether the install's subscriptions renewed when their period ended. A store
 * outage throws `store_unavailable`, so that it neither ends a subscription nor spends a pack.
 */
export async function refreshExpiredSubscriptions(
  dependencies: Dependencies,
  installHash: string,
): Promise<void> {
  const references = await dependencies.database
    .selectFrom('purchases')
    .innerJoin('purchaseLinks', 'purchaseId', 'id')
    .select(REFERENCE_COLUMNS)
    .where('installHash', '=', installHash)
    .where('entitledUntil', '<=', new Date())
    .execute();
  await Promise.all(references.map((reference) => refreshPurchase(dependencies, reference)));
}

/**
 * Refreshes the purchase that has been due the longest, and returns `false` if none is due.
 * The retry is scheduled first, so it also follows a crash.
 */
export async function refreshNextDuePurchase(dependencies: Dependencies): Promise<boolean> {
  const { database } = dependencies;
  const duePurchaseId = database
    .selectFrom('purchases')
    .select('id')
    .where('nextRefreshAt', '<=', new Date())
    .orderBy('nextRefreshAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  const reference = await database
    .updateTable('purchases')
    .set({ nextRefreshAt: getFutureDate(STORE_RETRY_DELAY_MS) })
    .where('id', '=', duePurchaseId)
    .returning(REFERENCE_COLUMNS)
    .executeTakeFirst();
  if (!reference) {
    return false;
  }
  await refreshPurchase(dependencies, reference);
  return true;
}
