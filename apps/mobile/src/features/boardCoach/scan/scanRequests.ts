import { MutationObserver, type QueryClient } from '@tanstack/react-query';
import type { ScanResponse } from '@word-finder/contract';

import { saveBalance } from '../../../database/balance';
import { saveScan, type BoardScan, type ScanFailure } from '../../../database/boardScans';
import { getDeliveredResponse } from '../../../database/scanCancellations';
import { ApiError, type ApiFailure } from '../../../services/apiClient';
import { sendPendingCancellations } from '../../../services/sendPendingCancellations';
import type { Services } from '../../../services/services';
import { requestBalanceSync } from '../../../state/balanceSync';
import { saveFailedScan } from './scanStorage';

export interface ScanContext {
  services: Services;
  queryClient: QueryClient;
  scan: BoardScan;
}

const MAX_RETRY_COUNT = 2;

const FAILURES: Partial<Record<ApiFailure, ScanFailure>> = {
  no_board: 'noBoard',
  board_cut_off: 'boardCutOff',
  too_blurred: 'tooBlurred',
  invalid_image: 'invalidImage',
  request_too_large: 'invalidImage',
  no_credit: 'noCredit',
  rate_limited: 'busy',
  scan_in_progress: 'busy',
  scan_timeout: 'busy',
  server_busy: 'busy',
  service_unavailable: 'busy',
  store_unavailable: 'busy',
};

export function getScanFailure(error: unknown): ScanFailure {
  return (error instanceof ApiError && FAILURES[error.code]) || 'error';
}

function isRetryable(error: Error): boolean {
  return (
    error instanceof ApiError && (error.code === 'network' || getScanFailure(error) === 'busy')
  );
}

/** Reads the photo of `scan`. Retries reuse `requestId`, which is saved before it is first sent. */
export async function uploadScan(
  { services, queryClient, scan }: ScanContext,
  signal: AbortSignal,
): Promise<ScanResponse> {
  const { coachApi, database, files } = services;
  const { requestId, language } = scan;
  if (requestId === null) {
    throw new Error('Expected scan.requestId to be set before an upload.');
  }

  await saveScan(database, scan);
  const request = { requestId, language, imageBase64: await files.readBase64(scan.photo.path) };

  async function sendRequest(): Promise<ScanResponse> {
    await sendPendingCancellations(services);
    const deliveredResponse = await getDeliveredResponse(database, scan.id);
    if (deliveredResponse !== null) {
      return deliveredResponse;
    }
    const response = await coachApi.scanBoard(request, signal);
    // The credit is spent, so a failed cache write must not discard `response`.
    await saveBalance(database, response.balance).catch(() => undefined);
    return response;
  }

  return new MutationObserver(queryClient, {
    mutationFn: sendRequest,
    retry: (failureCount, error) =>
      !signal.aborted && failureCount < MAX_RETRY_COUNT && isRetryable(error),
  }).mutate();
}

/**
 * Saves the failed `scan` and asks for its refund. Resolves to a response if the server delivers
 * the board instead. If it rejects, the balance sync sends the saved cancellation later.
 */
export async function refundScan({
  services,
  queryClient,
  scan,
}: ScanContext): Promise<ScanResponse | null> {
  try {
    await saveFailedScan(services, scan);
    await sendPendingCancellations(services);
  } finally {
    requestBalanceSync(queryClient);
  }
  return getDeliveredResponse(services.database, scan.id);
}
