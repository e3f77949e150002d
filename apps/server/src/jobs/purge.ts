import type { Database } from '../database/database';
import { DAY_MS, getPastDate } from '../time';

const SCAN_RESULT_RETENTION_MS = DAY_MS;
/** Longer than the window of missed events, which would otherwise be enqueued again. */
const STORE_EVENT_RETENTION_MS = 30 * DAY_MS;

export async function purgeExpiredData(database: Database): Promise<void> {
  await database
    .updateTable('scanRequests')
    .set({ imageHash: null, result: null })
    .where('imageHash', 'is not', null)
    .where('deadlineAt', '<', getPastDate(SCAN_RESULT_RETENTION_MS))
    .execute();
  await database
    .deleteFrom('storeEvents')
    .where('nextAttemptAt', 'is', null)
    .where('receivedAt', '<', getPastDate(STORE_EVENT_RETENTION_MS))
    .execute();
  await database.deleteFrom('rateLimits').where('expiresAt', '<', new Date()).execute();
}
