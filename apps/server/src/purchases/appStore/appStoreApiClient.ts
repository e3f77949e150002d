import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  VerificationException,
  VerificationStatus,
  type Environment,
} from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';

import { ApiError } from '../../apiError';

const UNKNOWN_PURCHASE_ERRORS: readonly (number | null)[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

export interface AppStoreClientOptions {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
  timeoutMs: number;
}

/** Adds a timeout and a base URL, which the library's client does not offer as options. */
export class AppStoreApiClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;
  private readonly timeoutMs: number;

  constructor(options: AppStoreClientOptions, environment: Environment, baseUrl: string) {
    const { privateKey, keyId, issuerId, bundleId } = options;
    super(privateKey, keyId, issuerId, bundleId, environment);
    this.baseUrl = baseUrl;
    this.timeoutMs = options.timeoutMs;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    return fetch(`${this.baseUrl}${path}?${query}`, {
      method,
      body,
      headers,
      timeout: this.timeoutMs,
    });
  }
}

/** Converts the failure of an API request. Drops its message, which can hold a transaction id. */
export function convertRequestError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof APIException && UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) {
    return new ApiError('invalid_receipt', 'The App Store does not know the transaction.');
  }
  return new ApiError(
    'store_unavailable',
    `The App Store request failed: ${describeCause(error)}.`,
  );
}

function describeCause(error: unknown): string {
  if (error instanceof APIException) {
    return `status ${error.httpStatusCode}, errorCode ${error.apiError}`;
  }
  return error instanceof VerificationException
    ? VerificationStatus[error.status]
    : 'no valid response';
}
