import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@word-finder/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../apiError';

const RETRYABLE_STATUSES = [429, 503];
const DEFAULT_RETRY_AFTER_SECONDS = 1;

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = createErrorResponse(error, request);
  const status = HTTP_STATUS_BY_ERROR_CODE[response.code];

  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  } else {
    request.log.info({ code: response.code }, 'Request rejected');
  }
  if (RETRYABLE_STATUSES.includes(status) && !reply.hasHeader('retry-after')) {
    reply.header('retry-after', DEFAULT_RETRY_AFTER_SECONDS);
  }
  reply.status(status).send(response);
}

function createErrorResponse(error: FastifyError, request: FastifyRequest): ErrorResponse {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message };
  }
  switch (error.statusCode) {
    case 400:
      return { code: 'invalid_request', message: error.message };
    case 413:
      return {
        code: 'request_too_large',
        message: `The body exceeds the limit of ${request.routeOptions.bodyLimit} bytes.`,
      };
    case 415:
      return { code: 'unsupported_media_type', message: 'Content-Type must be application/json.' };
    case 503:
      return { code: 'service_unavailable', message: 'The request handler timed out.' };
    default:
      return { code: 'internal_error', message: 'The server failed to process the request.' };
  }
}
