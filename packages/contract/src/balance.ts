import { z } from 'zod';
import { installIdSchema, timestampSchema, utcOffsetMinutesSchema } from './fields';

export const balanceRequestSchema = z.object({
  installId: installIdSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
});

/** Absolute values: the app replaces its cache with them and never adds to it. */
export const balanceSchema = z.object({
  freeScanAvailable: z.boolean(),
  nextFreeScanAt: timestampSchema.describe('The next midnight at `utcOffsetMinutes`.'),
  packCredits: z.int().min(0),
  subscriptionActive: z.boolean(),
  expiresAt: timestampSchema
    .nullable()
    .describe('The end of the active subscription, any grace period included.'),
  accountToken: z
    .uuid()
    .describe('Constant for an install. Passed to the store with each purchase.'),
});

export type BalanceRequest = z.infer<typeof balanceRequestSchema>;
export type Balance = z.infer<typeof balanceSchema>;
