/**
 * The state transitions of a scan. Admission reserves nothing, and the charge is written in the
 * transaction that stores the result, so a crash at any point needs no refund.
 */
import type { BoardReading } from '@word-finder/contract';

import { ApiError } from '../apiError';
import type { Database } from '../database/database';
import type { ScanRequestTable, ScanResult } from '../database/schema';
import { DAY_MS, getFutureDate, getPastDate, SECOND_MS } from '../time';
import {
  assertBelowDailyLimit,
  countVoidsSince,
  createCharge,
  selectCredit,
  voidCharge,
  type ScanKey,
} from './charges';
import { runWithInstallLock } from './installs';

/** Shorter than the app's timeout, which leaves time to retry a scan whose instance has crashed. */
export const SCAN_DEADLINE_MS = 15 * SECOND_MS;
/** Without a limit, a client could cancel every scan after receiving its grid. */
const DAILY_VOID_LIMIT = 3;

export interface Scan {
  key: ScanKey;
  imageHash: string;
  /** The day whose free scan may pay, fixed when the request arrives. */
  localDate: string;
}

/**
 * Marks `scan` as running and returns `null`, or returns its stored result if it has succeeded
 * before. A scan that has failed is admitted again.
 */
export function admitScan(database: Database, scan: Scan): Promise<ScanResult | null> {
  const { key, imageHash, localDate } = scan;
  return runWithInstallLock(database, key.installHash, async (transaction) => {
    const request = await findRequest(transaction, key);
    assertNotCancelled(request);
    if (request && request.imageHash !== imageHash) {
      throw new ApiError('request_conflict', 'requestId belongs to another image or has expired.');
    }
    if (request?.result) {
      return request.result;
    }

    await failOverdueScan(transaction, key.installHash);
    await assertNoRunningScan(transaction, key.installHash);
    const { purchase } = await selectCredit(transaction, key.installHash, localDate);
    if (purchase) {
      await assertBelowDailyLimit(transaction, key.installHash, purchase);
    }

    const deadlineAt = getFutureDate(SCAN_DEADLINE_MS);
    await saveRequest(transaction, key, { state: 'running', imageHash, deadlineAt });
    return null;
  });
}

/** Charges the admitted `scan` and stores `reading` as its result, atomically. */
export function settleScan(
  database: Database,
  scan: Scan,
  reading: BoardReading,
): Promise<ScanResult> {
  const { key, localDate } = scan;
  return runWithInstallLock(database, key.installHash, async (transaction) => {
    const request = await findRequest(transaction, key);
    assertNotCancelled(request);
    // An overdue attempt can overlap its retry.
    if (request?.result) {
      return request.result;
    }
    if (request?.state !== 'running' || request.deadlineAt <= new Date()) {
      throw new ApiError('scan_timeout', `The scan exceeded its ${SCAN_DEADLINE_MS} ms deadline.`);
    }

    const result = { ...reading, usedCredit: await createCharge(transaction, key, localDate) };
    await saveRequest(transaction, key, { state: 'succeeded', result });
    return result;
  });
}

/** Ends the scan without a charge. Has no effect unless it is running. */
export async function failScan(database: Database, key: ScanKey): Promise<void> {
  await database
    .updateTable('scanRequests')
    .set({ state: 'failed' })
    .where(({ and }) => and({ ...key, state: 'running' }))
    .execute();
}

/**
 * Ensures that the scan costs nothing, whether it has yet to arrive, is running or has succeeded,
 * and returns `null`. Past `DAILY_VOID_LIMIT`, keeps the charge and returns the stored result.
 */
export function cancelScan(database: Database, key: ScanKey): Promise<ScanResult | null> {
  return runWithInstallLock(database, key.installHash, async (transaction) => {
    const request = await findRequest(transaction, key);
    if (request?.state === 'succeeded') {
      const voidCount = await countVoidsSince(transaction, key.installHash, getPastDate(DAY_MS));
      if (voidCount >= DAILY_VOID_LIMIT && request.result) {
        return request.result;
      }
      await voidCharge(transaction, key);
    }
    await saveRequest(transaction, key, { state: 'cancelled', imageHash: null, result: null });
    return null;
  });
}

function findRequest(transaction: Database, key: ScanKey): Promise<ScanRequestTable | undefined> {
  return transaction
    .selectFrom('scanRequests')
    .selectAll()
    .where(({ and }) => and(key))
    .executeTakeFirst();
}

async function saveRequest(
  transaction: Database,
  key: ScanKey,
  changes: Partial<ScanRequestTable> & Pick<ScanRequestTable, 'state'>,
): Promise<void> {
  await transaction
    .insertInto('scanRequests')
    .values({ ...key, deadlineAt: new Date(), ...changes })
    .onConflict((conflict) => conflict.columns(['installHash', 'requestId']).doUpdateSet(changes))
    .execute();
}

async function failOverdueScan(transaction: Database, installHash: string): Promise<void> {
  await transaction
    .updateTable('scanRequests')
    .set({ state: 'failed' })
    .where(({ and }) => and({ installHash, state: 'running' }))
    .where('deadlineAt', '<=', new Date())
    .execute();
}

async function assertNoRunningScan(transaction: Database, installHash: string): Promise<void> {
  const runningRequest = await transaction
    .selectFrom('scanRequests')
    .select('requestId')
    .where(({ and }) => and({ installHash, state: 'running' }))
    .executeTakeFirst();
  if (runningRequest) {
    throw new ApiError('scan_in_progress', 'The install already has a running scan.');
  }
}

function assertNotCancelled(request: ScanRequestTable | undefined): void {
  if (request?.state === 'cancelled') {
    throw new ApiError('scan_cancelled', 'requestId belongs to a cancelled scan.');
  }
}
