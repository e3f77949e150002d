import type { Store } from '@word-finder/contract';

import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { DAY_MS, getFutureDate, getPastDate } from '../time';
import { STORE_RETRY_DELAY_MS } from './purchaseLedger';
import { refreshPurchase } from './purchaseRefresh';
import type { StoreEvent } from './storeGateway';

/** Google Play rejects a start date that is over 30 days old. */
const MISSED_EVENT_WINDOW_MS = 29 * DAY_MS;

/** Adds `event` to the inbox, unless it is a duplicate. */
export async function enqueueStoreEvent(database: Database, event: StoreEvent): Promise<void> {
  await database
    .insertInto('storeEvents')
    .values({ ...event, receivedAt: new Date(), nextAttemptAt: new Date() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function enqueueMissedStoreEvents(
  { database, storeGateways }: Dependencies,
  store: Store,
): Promise<void> {
  const startDate = getPastDate(MISSED_EVENT_WINDOW_MS);
  for await (const event of storeGateways[store].listMissedEvents(startDate)) {
    await enqueueStoreEvent(database, event);
  }
}

/**
 * Processes the event that has been due the longest, and returns `false` if none is due.
 * The retry is scheduled first, so it also follows a crash.
 */
export async function processNextStoreEvent(dependencies: Dependencies): Promise<boolean> {
  const { database } = dependencies;
  const dueEventId = database
    .selectFrom('storeEvents')
    .select('eventId')
    .where('nextAttemptAt', '<=', new Date())
    .orderBy('nextAttemptAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  const event = await database
    .updateTable('storeEvents')
    .set({ nextAttemptAt: getFutureDate(STORE_RETRY_DELAY_MS) })
    .where('eventId', '=', dueEventId)
    .returning(['eventId', 'store', 'environment', 'storeKey', 'productType'])
    .executeTakeFirst();
  if (!event) {
    return false;
  }

  const { eventId, ...reference } = event;
  await refreshPurchase(dependencies, reference);
  await database
    .updateTable('storeEvents')
    .set({ nextAttemptAt: null })
    .where('eventId', '=', eventId)
    .execute();
  return true;
}
