import type { CreditSource } from '@word-finder/contract';

import { ApiError } from '../apiError';
import type { Database } from '../database/database';
import { DAY_MS, getPastDate } from '../time';
import {
  isFreeScanAvailable,
  isSubscription,
  queryUsablePurchases,
  type UsablePurchase,
} from './balance';

/** Bounds the cost of a subscription whose receipt is shared between many installs. */
export const DAILY_PAID_SCAN_LIMIT = 500;
/** Test purchases cost nothing, and production must accept them for the stores' app review. */
export const DAILY_TEST_SCAN_LIMIT = 50;

export interface ScanKey {
  installHash: string;
  requestId: string;
}

interface Credit {
  source: CreditSource;
  /** Absent for the free scan. */
  purchase?: UsablePurchase;
}

/**
 * Returns the credit that pays for the next scan: the free scan, a subscription or the oldest pack.
 * Locks the install's purchases, which other installs may share, until `transaction` ends.
 */
export async function selectCredit(
  transaction: Database,
  installHash: string,
  localDate: string,
): Promise<Credit> {
  if (await isFreeScanAvailable(transaction, installHash, localDate)) {
    return { source: 'free' };
  }
  const purchases = await queryUsablePurchases(transaction, installHash)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const purchase = purchases.find(isSubscription) ?? purchases.at(0);
  if (!purchase) {
    throw new ApiError('no_credit', 'The install has no free scan, subscription or pack credit.');
  }
  return { source: purchase.productType, purchase };
}

/** Throws if the install and `purchase` together have reached their limit in the last 24 hours. */
export async function assertBelowDailyLimit(
  transaction: Database,
  installHash: string,
  purchase: UsablePurchase,
): Promise<void> {
  const limit = purchase.isTest ? DAILY_TEST_SCAN_LIMIT : DAILY_PAID_SCAN_LIMIT;
  const { chargeCount } = await transaction
    .selectFrom('scanCharges')
    .select(({ fn }) => fn.countAll().as('chargeCount'))
    .where(({ or }) => or({ installHash, purchaseId: purchase.id }))
    .where('chargedAt', '>', getPastDate(DAY_MS))
    .executeTakeFirstOrThrow();
  if (Number(chargeCount) >= limit) {
    throw new ApiError('rate_limited', `The limit is ${limit} scans in 24 hours.`);
  }
}

export async function createCharge(
  transaction: Database,
  key: ScanKey,
  localDate: string,
): Promise<CreditSource> {
  const { source, purchase } = await selectCredit(transaction, key.installHash, localDate);
  await transaction
    .insertInto('scanCharges')
    .values({
      ...key,
      creditSource: source,
      purchaseId: purchase?.id,
      localDate,
      chargedAt: new Date(),
    })
    .execute();
  if (purchase?.productType === 'pack') {
    await adjustCreditsUsed(transaction, purchase.id, 1);
  }
  return source;
}

export async function voidCharge(transaction: Database, key: ScanKey): Promise<void> {
  const { creditSource, purchaseId } = await transaction
    .updateTable('scanCharges')
    .set({ voidedAt: new Date() })
    .where(({ and }) => and(key))
    .returning(['creditSource', 'purchaseId'])
    .executeTakeFirstOrThrow();
  if (creditSource === 'pack' && purchaseId !== null) {
    await adjustCreditsUsed(transaction, purchaseId, -1);
  }
}

export async function countVoidsSince(
  transaction: Database,
  installHash: string,
  startDate: Date,
): Promise<number> {
  const { voidCount } = await transaction
    .selectFrom('scanCharges')
    .select(({ fn }) => fn.countAll().as('voidCount'))
    .where('installHash', '=', installHash)
    .where('voidedAt', '>', startDate)
    .executeTakeFirstOrThrow();
  return Number(voidCount);
}

async function adjustCreditsUsed(
  transaction: Database,
  purchaseId: string,
  delta: number,
): Promise<void> {
  await transaction
    .updateTable('purchases')
    .set(({ eb }) => ({ creditsUsed: eb('creditsUsed', '+', delta) }))
    .where('id', '=', purchaseId)
    .execute();
}
