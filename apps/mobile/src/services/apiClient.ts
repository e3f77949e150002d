import { errorResponseSchema, type ErrorCode } from '@word-finder/contract';
import type { ZodType } from 'zod';

/** `network` covers every outcome without a response from our server, such as a proxy's error. */
export type ApiFailure = ErrorCode | 'network';

export class ApiError extends Error {
  readonly code: ApiFailure;

  constructor(path: string, code: ApiFailure) {
    super(`POST ${path} failed with code "${code}".`);
    this.code = code;
  }
}

interface ApiClientOptions {
  serverUrl: string;
  getInstallId(): Promise<string>;
}

export interface ApiClient {
  /** Posts `body` with the `installId` added. Rejects with an `ApiError`. */
  postJson<Result>(
    path: string,
    body: object,
    resultSchema: ZodType<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
}

export function createApiClient({ serverUrl, getInstallId }: ApiClientOptions): ApiClient {
  return {
    async postJson(path, body, resultSchema, signal) {
      function throwNetworkError(): never {
        throw new ApiError(path, 'network');
      }

      const response = await fetch(serverUrl + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ ...body, installId: await getInstallId() }),
        signal,
      }).catch(throwNetworkError);
      const payload: unknown = await response.json().catch(throwNetworkError);

      if (!response.ok) {
        throw new ApiError(path, errorResponseSchema.safeParse(payload).data?.code ?? 'network');
      }
      return resultSchema.parse(payload);
    },
  };
}
