import { prepareBalanceSave } from '../database/balance';
import { writeBatch } from '../database/defineTable';
import { getPendingCancellations, scanCancellationsTable } from '../database/scanCancellations';
import type { Services } from './services';

/** Must precede each scan and each balance refresh, so that both see the refunded credits. */
export async function sendPendingCancellations({ coachApi, database }: Services): Promise<void> {
  for (const cancellation of await getPendingCancellations(database)) {
    const response = await coachApi.cancelScan(cancellation.id);
    await writeBatch(database, () => [
      ...prepareBalanceSave(response.balance),
      response.outcome === 'delivered'
        ? scanCancellationsTable.prepareSave({ ...cancellation, deliveredResponse: response })
        : scanCancellationsTable.prepareDeleteById(cancellation.id),
    ]);
  }
}
