import type { ErrorCode } from '@word-finder/contract';

/** A failure that is reported to the client. `message` is sent and logged, so it holds no input. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
