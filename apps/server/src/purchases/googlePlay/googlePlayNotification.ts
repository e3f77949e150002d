import { createHash } from 'node:crypto';

import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../apiError';
import type { PurchaseReference } from '../../database/schema';
import type { StoreEvent } from '../storeGateway';
import { createPurchaseReference } from './googlePlayPurchase';

const TOKEN_ISSUER = 'https://accounts.google.com';
const VOIDED_SUBSCRIPTION_PRODUCT_TYPE = 1;
/** jose reports an HTTP error of the key set with the code of its base class. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

const purchaseSchema = z.object({ purchaseToken: z.string() });

const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseSchema.optional(),
  oneTimeProductNotification: purchaseSchema.optional(),
  voidedPurchaseNotification: purchaseSchema.extend({ productType: z.number() }).optional(),
});

type Notification = z.infer<typeof notificationSchema>;

/** The authentication settings of the Pub/Sub push subscription. */
export interface PushAuthentication {
  keySet: JWTVerifyGetKey;
  audience: string;
  serviceAccountEmail: string;
}

export async function authenticatePush(
  authentication: PushAuthentication,
  authorizationHeader = '',
): Promise<void> {
  const claims = await verifyToken(authentication, authorizationHeader.replace(/^Bearer /, ''));
  // Google signs a token with this audience for any service account that requests one.
  if (claims.email !== authentication.serviceAccountEmail || claims.email_verified !== true) {
    throw new ApiError('unauthorized', "The bearer token's email is not the push service account.");
  }
}

/** Returns `null` for a notification of another app, or of a kind that names no purchase. */
export function decodeEvent(messageData: string, packageName: string): StoreEvent | null {
  const notification = parseNotification(messageData);
  const reference = notification.packageName === packageName ? findReference(notification) : null;
  // `messageData` includes the time of the event, so only a redelivery has the same hash.
  return (
    reference && { ...reference, eventId: createHash('sha256').update(messageData).digest('hex') }
  );
}

async function verifyToken(
  { keySet, audience }: PushAuthentication,
  token: string,
): Promise<JWTPayload> {
  try {
    const options = {
      issuer: TOKEN_ISSUER,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
    };
    const { payload } = await jwtVerify(token, keySet, options);
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)
      ? new ApiError('unauthorized', `The bearer token failed verification: ${error.code}.`)
      : new ApiError('store_unavailable', "Google's signing keys are unavailable.");
  }
}

function parseNotification(messageData: string): Notification {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(messageData, 'base64').toString()));
  } catch {
    throw new ApiError('invalid_request', 'message.data is not a developer notification.');
  }
}

function findReference(notification: Notification): PurchaseReference | null {
  if (notification.subscriptionNotification) {
    return createPurchaseReference(
      notification.subscriptionNotification.purchaseToken,
      'subscription',
    );
  }
  if (notification.oneTimeProductNotification) {
    return createPurchaseReference(notification.oneTimeProductNotification.purchaseToken, 'pack');
  }
  if (notification.voidedPurchaseNotification) {
    const { purchaseToken, productType } = notification.voidedPurchaseNotification;
    const isSubscription = productType === VOIDED_SUBSCRIPTION_PRODUCT_TYPE;
    return createPurchaseReference(purchaseToken, isSubscription ? 'subscription' : 'pack');
  }
  return null;
}
