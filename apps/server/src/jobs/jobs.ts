import type { Dependencies } from '../dependencies';
import { refreshNextDuePurchase } from '../purchases/purchaseRefresh';
import { enqueueMissedStoreEvents, processNextStoreEvent } from '../purchases/storeEvents';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { purgeExpiredData } from './purge';
import type { Job } from './scheduler';

/** Ends a run during an outage of a store or of the database. */
const MAX_FAILURES_PER_RUN = 50;

export const JOBS: readonly Job[] = [
  {
    name: 'reconcileAppStore',
    intervalMs: 6 * HOUR_MS,
    run: (dependencies) => enqueueMissedStoreEvents(dependencies, 'apple'),
  },
  {
    name: 'reconcileGooglePlay',
    intervalMs: 6 * HOUR_MS,
    run: (dependencies) => enqueueMissedStoreEvents(dependencies, 'google'),
  },
  {
    name: 'processStoreEvents',
    intervalMs: SECOND_MS,
    run: (dependencies, signal) => drainQueue(dependencies, processNextStoreEvent, signal),
  },
  {
    name: 'refreshPurchases',
    intervalMs: MINUTE_MS,
    run: (dependencies, signal) => drainQueue(dependencies, refreshNextDuePurchase, signal),
  },
  {
    name: 'purgeExpiredData',
    intervalMs: MINUTE_MS,
    run: ({ database }) => purgeExpiredData(database),
  },
];

/** Calls `processNextItem` until it returns `false`. An item that fails does not block the rest. */
async function drainQueue(
  dependencies: Dependencies,
  processNextItem: (dependencies: Dependencies) => Promise<boolean>,
  shutdownSignal: AbortSignal,
): Promise<void> {
  let hasItems = true;
  let failureCount = 0;
  while (hasItems && failureCount < MAX_FAILURES_PER_RUN && !shutdownSignal.aborted) {
    try {
      hasItems = await processNextItem(dependencies);
    } catch (error) {
      failureCount += 1;
      dependencies.logger.warn({ err: error }, 'Queue item failed and will be retried');
    }
  }
}
