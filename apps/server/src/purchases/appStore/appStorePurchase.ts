import {
  Environment,
  Status,
  Type,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import {
  PACK_CREDIT_COUNTS,
  PACK_PRODUCT_IDS,
  SUBSCRIPTION_PRODUCT_IDS,
} from '@word-finder/contract';
import { z } from 'zod';

import type { PurchaseReference } from '../../database/schema';
import type { StorePurchase } from '../storeGateway';
import { accountTokenSchema, parseStorePayload } from '../storePayload';

/** `revocationPercentage` is in thousandths of a percent. */
const FULL_REVOCATION = 100_000;

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  type: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  appAccountToken: accountTokenSchema,
  revocationDate: z.number().optional(),
});

const packSchema = transactionSchema.extend({
  productId: z.enum(PACK_PRODUCT_IDS),
  type: z.literal(Type.CONSUMABLE),
  quantity: z.int().positive(),
  revocationPercentage: z.number().min(0).max(FULL_REVOCATION).default(FULL_REVOCATION),
});

const subscriptionSchema = transactionSchema.extend({
  productId: z.enum(SUBSCRIPTION_PRODUCT_IDS),
  expiresDate: z.number(),
});

export function getPurchaseReference(transaction: JWSTransactionDecodedPayload): PurchaseReference {
  const { type, environment, transactionId, originalTransactionId } = parseStorePayload(
    transactionSchema,
    transaction,
  );
  const isSubscription = type === Type.AUTO_RENEWABLE_SUBSCRIPTION;
  return {
    store: 'apple',
    environment: environment === Environment.PRODUCTION ? 'production' : 'sandbox',
    // Each renewal of a subscription has a new `transactionId`.
    storeKey: isSubscription ? originalTransactionId : transactionId,
    productType: isSubscription ? 'subscription' : 'pack',
  };
}

export function convertPack(transaction: JWSTransactionDecodedPayload): StorePurchase {
  const { productId, quantity, revocationDate, revocationPercentage } = parseStorePayload(
    packSchema,
    transaction,
  );
  const creditsGranted = PACK_CREDIT_COUNTS[productId] * quantity;
  const creditsRevoked = revocationDate
    ? Math.floor((creditsGranted * revocationPercentage) / FULL_REVOCATION)
    : 0;
  return {
    ...convertCommonFields(transaction),
    productId,
    pack: { creditsGranted, creditsRevoked },
  };
}

export function convertSubscription(
  status: number | undefined,
  transaction: JWSTransactionDecodedPayload,
  { gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
): StorePurchase {
  const { productId, expiresDate, revocationDate } = parseStorePayload(
    subscriptionSchema,
    transaction,
  );
  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  const isEntitled = (status === Status.ACTIVE || isInGracePeriod) && !revocationDate;
  const endTime = isInGracePeriod ? gracePeriodExpiresDate : expiresDate;
  return {
    ...convertCommonFields(transaction),
    productId,
    subscription: {
      entitledUntil: isEntitled && endTime ? new Date(endTime) : null,
      isOngoing: isEntitled || status === Status.BILLING_RETRY,
    },
  };
}

function convertCommonFields(
  transaction: JWSTransactionDecodedPayload,
): Omit<StorePurchase, 'productId'> {
  const { signedDate, appAccountToken } = parseStorePayload(transactionSchema, transaction);
  const reference = getPurchaseReference(transaction);
  return {
    reference,
    observedAt: new Date(signedDate),
    isTest: reference.environment === 'sandbox',
    isPending: false,
    accountToken: appAccountToken,
    isRestorable: true,
    needsFinalization: false,
  };
}
