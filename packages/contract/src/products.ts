import { z } from 'zod';

export const SUBSCRIPTION_PRODUCT_IDS = ['ultra_monthly', 'ultra_yearly'] as const;
export const PACK_PRODUCT_IDS = ['scans_10', 'scans_50'] as const;

export const productIdSchema = z.enum([...SUBSCRIPTION_PRODUCT_IDS, ...PACK_PRODUCT_IDS]);

export type SubscriptionProductId = (typeof SUBSCRIPTION_PRODUCT_IDS)[number];
export type PackProductId = (typeof PACK_PRODUCT_IDS)[number];
export type ProductId = z.infer<typeof productIdSchema>;

export const PACK_CREDIT_COUNTS: Readonly<Record<PackProductId, number>> = {
  scans_10: 10,
  scans_50: 50,
};

export function isPackProductId(productId: string): productId is PackProductId {
  return PACK_PRODUCT_IDS.some((packProductId) => packProductId === productId);
}
