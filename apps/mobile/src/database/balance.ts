import type { Database } from '@nozbe/watermelondb';
import type { Balance } from '@word-finder/contract';
import { subHours } from 'date-fns/subHours';
import { combineLatest, map, type Observable } from 'rxjs';

import { getLocalDate } from '../services/localDate';
import { defineTable, writeBatch, type Operation } from './defineTable';

/** Times are epoch milliseconds. */
interface Entitlement {
  id: string;
  subscriptionActive: boolean;
  expiresAt: number | null;
  packCredits: number;
  lastSyncedAt: number;
}

interface DailyAllowance {
  id: string;
  date: string;
  freeUsed: boolean;
}

/** The device's copy of the server's ledger. It is empty until the first response. */
export interface CachedBalance {
  entitlement?: Entitlement;
  allowance?: DailyAllowance;
}

/** Each table holds one row. */
const ROW_ID = 'current';
const HALF_DAY_HOURS = 12;

export const entitlementsTable = defineTable<Entitlement>('entitlements', {
  subscriptionActive: { type: 'boolean' },
  expiresAt: { type: 'number', isOptional: true },
  packCredits: { type: 'number' },
  lastSyncedAt: { type: 'number' },
});

export const dailyAllowancesTable = defineTable<DailyAllowance>('dailyAllowances', {
  date: { type: 'string' },
  freeUsed: { type: 'boolean' },
});

export function observeBalance(database: Database): Observable<CachedBalance> {
  return combineLatest([
    entitlementsTable.observeRows(database),
    dailyAllowancesTable.observeRows(database),
  ]).pipe(map(([[entitlement], [allowance]]) => ({ entitlement, allowance })));
}

export function prepareBalanceSave({
  subscriptionActive,
  expiresAt,
  packCredits,
  freeScanAvailable,
  nextFreeScanAt,
}: Balance): Operation[] {
  // The date is that of the server's day, which a device clock near midnight may have left.
  const date = getLocalDate(subHours(nextFreeScanAt, HALF_DAY_HOURS));

  return [
    entitlementsTable.prepareSave({
      id: ROW_ID,
      subscriptionActive,
      expiresAt: expiresAt === null ? null : Date.parse(expiresAt),
      packCredits,
      lastSyncedAt: Date.now(),
    }),
    dailyAllowancesTable.prepareSave({ id: ROW_ID, date, freeUsed: !freeScanAvailable }),
  ];
}

export function saveBalance(database: Database, balance: Balance): Promise<void> {
  return writeBatch(database, () => prepareBalanceSave(balance));
}
