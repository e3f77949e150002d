import { ApiError, type ApiFailure } from '../src/services/apiClient';

export { createFakeCoachApi, createScanResponse, PARSE_RESPONSE } from '../dev/coachApi.fake';

/** Returns a method that always rejects with `code`. */
export function createFailingRequest(code: ApiFailure) {
  return jest.fn().mockRejectedValue(new ApiError('/test', code));
}

/** Returns a method that never settles. */
export function createHangingRequest() {
  return jest.fn().mockReturnValue(new Promise(() => undefined));
}
