/**
 * Credits belong to a purchase, and installs link to it. Recording a purchase again overwrites its
 * state, so neither a replayed receipt nor a restore can create credits.
 */
import { sql } from 'kysely';

import { createInstallIfMissing } from '../credits/installs';
import type { Database } from '../database/database';
import type { PurchaseReference } from '../database/schema';
import { DAY_MS, getFutureDate, MINUTE_MS } from '../time';
import type { StorePurchase } from './storeGateway';

export const STORE_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Stores `purchase` and links it to its buyer, to the installs of the subscription that it
 * replaces, and to `presenterHash`, the install that sent its receipt.
 */
export function recordPurchase(
  database: Database,
  purchase: StorePurchase,
  presenterHash?: string,
): Promise<{ isLinked: boolean }> {
  return database.transaction().execute(async (transaction) => {
    const purchaseId = await upsertPurchase(transaction, purchase);

    const installHashes = await findOwnerHashes(transaction, purchase);
    if (presenterHash && purchase.isRestorable) {
      await createInstallIfMissing(transaction, presenterHash);
      installHashes.push(presenterHash);
    }
    for (const installHash of installHashes) {
      await transaction
        .insertInto('purchaseLinks')
        .values({ installHash, purchaseId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }

    const linkedHashes = await findLinkedHashes(transaction, purchase.reference);
    return { isLinked: linkedHashes.length > 0 };
  });
}

/** Stops querying a purchase that its store no longer knows. A period already paid for remains. */
export async function stopRefreshingPurchase(
  database: Database,
  reference: PurchaseReference,
): Promise<void> {
  await database
    .updateTable('purchases')
    .set({
      nextRefreshAt: null,
      entitledUntil: sql`CASE WHEN entitled_until > ${new Date()} THEN entitled_until END`,
    })
    .where(({ and }) => and(reference))
    .execute();
}

/** Returns the id of the purchase's row. An older observation leaves the row unchanged. */
async function upsertPurchase(transaction: Database, purchase: StorePurchase): Promise<string> {
  const { reference, productId, isTest, observedAt, pack, subscription } = purchase;
  const entitledUntil = subscription?.entitledUntil;
  const state = {
    productId,
    isTest,
    observedAt,
    creditsGranted: pack?.creditsGranted ?? 0,
    creditsRevoked: pack?.creditsRevoked ?? 0,
    entitledUntil: entitledUntil && entitledUntil > new Date() ? entitledUntil : null,
    replacedStoreKey: subscription?.replacedStoreKey,
    nextRefreshAt: getNextRefreshDate(purchase),
  };
  await transaction
    .insertInto('purchases')
    .values({ ...reference, ...state })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'environment', 'storeKey'])
        .doUpdateSet(state)
        .where('purchases.observedAt', '<=', observedAt),
    )
    .execute();

  const { id } = await transaction
    .selectFrom('purchases')
    .select('id')
    .where(({ and }) => and(reference))
    .executeTakeFirstOrThrow();
  return id;
}

function getNextRefreshDate({ needsFinalization, subscription }: StorePurchase): Date | null {
  if (needsFinalization) {
    return getFutureDate(STORE_RETRY_DELAY_MS);
  }
  return subscription?.isOngoing ? getFutureDate(DAY_MS) : null;
}

async function findOwnerHashes(
  transaction: Database,
  { reference, accountToken, subscription }: StorePurchase,
): Promise<string[]> {
  const buyers = await transaction
    .selectFrom('installs')
    .select('installHash')
    .where('accountToken', '=', accountToken)
    .execute();
  const previousOwnerHashes = subscription?.replacedStoreKey
    ? await findLinkedHashes(transaction, { ...reference, storeKey: subscription.replacedStoreKey })
    : [];
  return [...buyers.map((buyer) => buyer.installHash), ...previousOwnerHashes];
}

async function findLinkedHashes(
  transaction: Database,
  reference: PurchaseReference,
): Promise<string[]> {
  const links = await transaction
    .selectFrom('purchases')
    .innerJoin('purchaseLinks', 'purchaseId', 'id')
    .select('installHash')
    .where(({ and }) => and(reference))
    .execute();
  return links.map((link) => link.installHash);
}
