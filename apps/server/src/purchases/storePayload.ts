import { z } from 'zod';

import { ApiError } from '../apiError';

/** A purchase made outside the app, such as a redeemed code, has no account token. */
export const accountTokenSchema = z.uuid().nullable().catch(null);

/** Validates a purchase that a store returned. It can belong to a product that the app does not sell. */
export function parseStorePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const result = schema.safeParse(payload);
  if (!result.success) {
    const fields = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new ApiError('invalid_receipt', `The purchase has an unsupported ${fields}.`);
  }
  return result.data;
}
