import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthorized',
  'no_credit',
  'subscription_required',
  'not_found',
  'request_conflict',
  'scan_cancelled',
  'request_too_large',
  'unsupported_media_type',
  'invalid_image',
  'no_board',
  'board_cut_off',
  'too_blurred',
  'invalid_receipt',
  'not_a_word_search',
  'rate_limited',
  'scan_in_progress',
  'server_busy',
  'internal_error',
  'scan_timeout',
  'store_unavailable',
  'service_unavailable',
]);

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const HTTP_STATUS_BY_ERROR_CODE: Readonly<Record<ErrorCode, number>> = {
  invalid_request: 400,
  unauthorized: 401,
  no_credit: 402,
  subscription_required: 402,
  not_found: 404,
  request_conflict: 409,
  scan_cancelled: 409,
  request_too_large: 413,
  unsupported_media_type: 415,
  invalid_image: 422,
  no_board: 422,
  board_cut_off: 422,
  too_blurred: 422,
  invalid_receipt: 422,
  not_a_word_search: 422,
  rate_limited: 429,
  scan_in_progress: 429,
  server_busy: 429,
  internal_error: 500,
  scan_timeout: 503,
  store_unavailable: 503,
  service_unavailable: 503,
};

/** The body of every response whose status is not 2xx. */
export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string().describe('For developers. The app selects its own text by `code`.'),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
