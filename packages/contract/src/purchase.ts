import { z } from 'zod';
import { balanceRequestSchema, balanceSchema } from './balance';
import { productIdSchema } from './products';

const MAX_RECEIPT_LENGTH = 20_000;

const storeSchema = z.enum(['apple', 'google']);

export const purchaseRequestSchema = balanceRequestSchema.extend({
  store: storeSchema,
  productId: productIdSchema.describe(
    'Selects the store endpoint to query. The product that the store reports is the one granted.',
  ),
  receipt: z
    .string()
    .min(1)
    .max(MAX_RECEIPT_LENGTH)
    .describe('The signed transaction (App Store) or the purchase token (Google Play).'),
});

export const purchaseResponseSchema = z.object({
  status: z
    .enum(['recorded', 'pending'])
    .describe('`recorded`: finish the store transaction. `pending`: the store awaits payment.'),
  balance: balanceSchema,
});

export type Store = z.infer<typeof storeSchema>;
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;
