import {
  PACK_CREDIT_COUNTS,
  PACK_PRODUCT_IDS,
  SUBSCRIPTION_PRODUCT_IDS,
} from '@word-finder/contract';
import { z } from 'zod';

import type { PurchaseReference } from '../../database/schema';
import type { StorePurchase } from '../storeGateway';
import { accountTokenSchema, parseStorePayload } from '../storePayload';

type PurchaseState = Omit<StorePurchase, 'reference' | 'observedAt'>;

/** `CANCELED` only turns off renewal: the current period remains paid for. */
const ENTITLED_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const SUSPENDED_STATES = ['ON_HOLD', 'PAUSED'];

const packSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
  productLineItem: z.tuple([
    z.object({
      productId: z.enum(PACK_PRODUCT_IDS),
      productOfferDetails: z.object({
        quantity: z.int().positive().default(1),
        refundableQuantity: z.int().min(0).optional(),
        consumptionState: z.string().optional(),
      }),
    }),
  ]),
  obfuscatedExternalAccountId: accountTokenSchema,
  testPurchaseContext: z.object({}).optional(),
});

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: accountTokenSchema });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z
    .array(
      z.object({
        productId: z.enum(SUBSCRIPTION_PRODUCT_IDS),
        expiryTime: z.coerce.date().default(new Date(0)),
      }),
    )
    .min(1),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  outOfAppPurchaseContext: z.object({ expiredPurchaseToken: z.string().optional() }).optional(),
  testPurchase: z.object({}).optional(),
});

export function createPurchaseReference(
  purchaseToken: string,
  productType: PurchaseReference['productType'],
): PurchaseReference {
  return { store: 'google', environment: 'production', storeKey: purchaseToken, productType };
}

export function convertPack(payload: unknown): PurchaseState {
  const pack = parseStorePayload(packSchema, payload);
  const { purchaseState } = pack.purchaseStateContext;
  const [{ productId, productOfferDetails }] = pack.productLineItem;
  const { quantity, refundableQuantity = quantity, consumptionState } = productOfferDetails;
  const paidQuantity = purchaseState === 'PURCHASED' ? refundableQuantity : 0;
  const isConsumed = consumptionState === 'CONSUMPTION_STATE_CONSUMED';

  return {
    productId,
    isTest: pack.testPurchaseContext !== undefined,
    isPending: purchaseState === 'PENDING',
    accountToken: pack.obfuscatedExternalAccountId,
    // Google Play never returns a consumed token to a device, so a new install can only hold a copy.
    isRestorable: !isConsumed,
    needsFinalization: paidQuantity > 0 && !isConsumed,
    pack: {
      creditsGranted: PACK_CREDIT_COUNTS[productId] * quantity,
      creditsRevoked: PACK_CREDIT_COUNTS[productId] * (quantity - paidQuantity),
    },
  };
}

export function convertSubscription(payload: unknown): PurchaseState {
  const subscription = parseStorePayload(subscriptionSchema, payload);
  const state = subscription.subscriptionState.replace('SUBSCRIPTION_STATE_', '');
  const isEntitled = ENTITLED_STATES.includes(state);
  // A deferred change of plan has a line item for each plan, and no expiry for the future one.
  const { productId, expiryTime } = subscription.lineItems.reduce((latestItem, item) =>
    item.expiryTime > latestItem.expiryTime ? item : latestItem,
  );
  const previousToken =
    subscription.linkedPurchaseToken ?? subscription.outOfAppPurchaseContext?.expiredPurchaseToken;

  return {
    productId,
    isTest: subscription.testPurchase !== undefined,
    isPending: state === 'PENDING',
    accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isRestorable: true,
    needsFinalization:
      isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    subscription: {
      entitledUntil: isEntitled ? expiryTime : null,
      isOngoing: isEntitled || SUSPENDED_STATES.includes(state),
      // A change of plan that was never paid for leaves the previous subscription in force.
      replacedStoreKey: state === 'PENDING_PURCHASE_CANCELED' ? undefined : previousToken,
    },
  };
}
