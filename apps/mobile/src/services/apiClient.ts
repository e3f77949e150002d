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

/** Android's HTTP client has no timeout of its own. */
const REQUEST_TIMEOUT_MS = 30_000;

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
  async function sendRequest(
    path: string,
    body: object,
    signal?: AbortSignal,
  ): Promise<{ isOk: boolean; payload: unknown }> {
    const installId = await getInstallId();
    const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(serverUrl + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ ...body, installId }),
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
      return { isOk: response.ok, payload: await response.json() };
    } catch {
      throw new ApiError(path, 'network');
    }
  }

  return {
    async postJson(path, body, resultSchema, signal) {
      const { isOk, payload } = await sendRequest(path, body, signal);
      if (!isOk) {
        throw new ApiError(path, errorResponseSchema.safeParse(payload).data?.code ?? 'network');
      }
      return resultSchema.parse(payload);
    },
  };
}
