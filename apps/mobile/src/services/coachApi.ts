import {
  cancelScanResponseSchema,
  parseResponseSchema,
  scanResponseSchema,
  type CancelScanResponse,
  type ParseRequest,
  type ParseResponse,
  type ScanRequest,
  type ScanResponse,
} from '@word-finder/contract';

import type { ApiClient } from './apiClient';
import { getUtcOffsetMinutes } from './localDate';

/** The server's board reader and request parser. Each method rejects with an `ApiError`. */
export interface CoachApi {
  scanBoard(
    request: Pick<ScanRequest, 'requestId' | 'language' | 'imageBase64'>,
    signal: AbortSignal,
  ): Promise<ScanResponse>;
  cancelScan(requestId: string): Promise<CancelScanResponse>;
  parseRequest(request: Omit<ParseRequest, 'installId'>): Promise<ParseResponse>;
}

export function createHttpCoachApi(apiClient: ApiClient): CoachApi {
  return {
    scanBoard: (request, signal) =>
      apiClient.postJson(
        '/scan',
        { ...request, utcOffsetMinutes: getUtcOffsetMinutes() },
        scanResponseSchema,
        signal,
      ),
    cancelScan: (requestId) =>
      apiClient.postJson(
        '/scan/cancel',
        { requestId, utcOffsetMinutes: getUtcOffsetMinutes() },
        cancelScanResponseSchema,
      ),
    parseRequest: (request) => apiClient.postJson('/parse', request, parseResponseSchema),
  };
}
