import type { Balance } from '@word-finder/contract';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/database';
import type { PurchaseReference, Schema } from '../database/schema';
import { getAccountToken } from './installs';
import { getLocalDay } from './localDay';

export interface UsablePurchase {
  id: string;
  productType: PurchaseReference['productType'];
  isTest: boolean;
  remainingCredits: number;
  entitledUntil: Date | null;
}

export async function readBalance(
  database: Database,
  installHash: string,
  utcOffsetMinutes: number,
): Promise<Balance> {
  const { localDate, endsAt } = getLocalDay(utcOffsetMinutes);
  const purchases = await queryUsablePurchases(database, installHash)
    .orderBy('entitledUntil', 'desc')
    .execute();
  const subscription = purchases.find(isSubscription);

  return {
    freeScanAvailable: await isFreeScanAvailable(database, installHash, localDate),
    nextFreeScanAt: endsAt.toISOString(),
    packCredits: purchases.reduce((sum, purchase) => sum + purchase.remainingCredits, 0),
    subscriptionActive: subscription !== undefined,
    expiresAt: subscription?.entitledUntil?.toISOString() ?? null,
    accountToken: await getAccountToken(database, installHash),
  };
}

export async function hasActiveSubscription(
  database: Database,
  installHash: string,
): Promise<boolean> {
  const purchases = await queryUsablePurchases(database, installHash).execute();
  return purchases.some(isSubscription);
}

export function isSubscription(purchase: UsablePurchase): boolean {
  return purchase.productType === 'subscription';
}

export async function isFreeScanAvailable(
  database: Database,
  installHash: string,
  localDate: string,
): Promise<boolean> {
  const charge = await database
    .selectFrom('scanCharges')
    .select('requestId')
    .where(({ and }) => and({ installHash, localDate, creditSource: 'free' }))
    .where('voidedAt', 'is', null)
    .executeTakeFirst();
  return charge === undefined;
}

/** Selects the install's packs that have credits left and its active, unreplaced subscriptions. */
export function queryUsablePurchases(
  database: Database,
  installHash: string,
): SelectQueryBuilder<Schema, 'purchases', UsablePurchase> {
  const remainingCredits = sql<number>`credits_granted - credits_revoked - credits_used`;
  const linkedPurchaseIds = database
    .selectFrom('purchaseLinks')
    .select('purchaseId')
    .where('installHash', '=', installHash);

  return database
    .selectFrom('purchases')
    .select(['id', 'productType', 'isTest', 'entitledUntil'])
    .select(remainingCredits.as('remainingCredits'))
    .where('id', 'in', linkedPurchaseIds)
    .where(({ eb }) => eb(remainingCredits, '>', 0).or('entitledUntil', '>', new Date()))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('purchases as replacement')
            .select('replacement.id')
            .whereRef('replacement.replacedStoreKey', '=', 'purchases.storeKey'),
        ),
      ),
    );
}
