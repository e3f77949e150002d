import { Q, type Database } from '@nozbe/watermelondb';
import type { ScanResponse } from '@word-finder/contract';

import { defineTable, type Operation } from './defineTable';

/** An abandoned scan request whose charge, if it has one, the server must void. */
interface ScanCancellation {
  /** The `requestId`. */
  id: string;
  scanId: string;
  /** Set if the server kept the charge and returned the board instead of a refund. */
  deliveredResponse: ScanResponse | null;
}

export const scanCancellationsTable = defineTable<ScanCancellation>('scanCancellations', {
  scanId: { type: 'string' },
  deliveredResponse: { type: 'json' },
});

export async function getPendingCancellations(database: Database): Promise<ScanCancellation[]> {
  const cancellations = await scanCancellationsTable.getRows(database);
  return cancellations.filter(({ deliveredResponse }) => deliveredResponse === null);
}

export async function getDeliveredResponse(
  database: Database,
  scanId: string,
): Promise<ScanResponse | null> {
  const cancellations = await scanCancellationsTable.getRows(database, Q.where('scanId', scanId));
  return (
    cancellations.find(({ deliveredResponse }) => deliveredResponse !== null)?.deliveredResponse ??
    null
  );
}

export function prepareCancellationsDelete(scanId: string): Operation {
  return scanCancellationsTable.prepareDelete(Q.where('scanId', scanId));
}
