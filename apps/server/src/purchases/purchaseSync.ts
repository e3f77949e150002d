import type { PurchaseResponse } from '@word-finder/contract';

import type { PurchaseReference } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { recordPurchase } from './purchaseLedger';

/**
 * Copies the store's current state of a purchase into the ledger, then finalizes the purchase.
 * Receipts, notifications and scheduled refreshes all take this path, in any order and any number
 * of times. `presenterHash` is the install that sent a receipt.
 */
export async function syncPurchase(
  { database, logger, storeGateways }: Dependencies,
  reference: PurchaseReference,
  presenterHash?: string,
): Promise<PurchaseResponse['status']> {
  const gateway = storeGateways[reference.store];
  const purchase = await gateway.fetchPurchase(reference);
  if (purchase.isPending) {
    return 'pending';
  }

  const { isLinked } = await recordPurchase(database, purchase, presenterHash);

  // The store stops offering a finalized pack to the app, so an unlinked one would be lost.
  if (purchase.needsFinalization && isLinked) {
    try {
      await gateway.finalizePurchase(purchase);
    } catch (error) {
      logger.warn({ err: error }, 'Finalization failed; the next refresh retries it');
    }
  }
  return 'recorded';
}
