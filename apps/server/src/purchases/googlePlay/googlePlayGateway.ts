import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { isPackProductId } from '@word-finder/contract';

import { ApiError } from '../../apiError';
import type { StoreGateway } from '../storeGateway';
import { authenticatePush, decodeEvent, type PushAuthentication } from './googlePlayNotification';
import { convertPack, convertSubscription, createPurchaseReference } from './googlePlayPurchase';

/** A malformed token, an unknown one, and one that expired too long ago to be queried. */
const INVALID_TOKEN_STATUSES: readonly (number | undefined)[] = [400, 404, 410];
/** A token must fit in one path segment of a URL. Any other would fail like an outage. */
const TOKEN_PATTERN = /^(?!\.+$)[!-~]{1,2048}$/;

interface GooglePlayOptions {
  packageName: string;
  clientOptions: Omit<androidpublisher_v3.Options, 'version'>;
  pushAuthentication: PushAuthentication;
  timeoutMs: number;
}

export function createGooglePlayGateway({
  packageName,
  clientOptions,
  pushAuthentication,
  timeoutMs,
}: GooglePlayOptions): StoreGateway {
  const { purchases } = androidpublisher({
    ...clientOptions,
    version: 'v3',
    timeout: timeoutMs,
    retry: false,
  });

  return {
    // A purchase token is opaque: `fetchPurchase` rejects one that Google Play did not issue.
    async verifyReceipt(purchaseToken, productId) {
      if (!TOKEN_PATTERN.test(purchaseToken)) {
        throw new ApiError('invalid_receipt', 'receipt is not a purchase token.');
      }
      return createPurchaseReference(
        purchaseToken,
        isPackProductId(productId) ? 'pack' : 'subscription',
      );
    },

    async verifyNotification(messageData, authorizationHeader) {
      await authenticatePush(pushAuthentication, authorizationHeader);
      return decodeEvent(messageData, packageName);
    },

    async fetchPurchase(reference) {
      // The response is at least as recent as the start of its request.
      const observedAt = new Date();
      const parameters = { packageName, token: reference.storeKey };
      const state =
        reference.productType === 'pack'
          ? convertPack(await readResponse(purchases.productsv2.getproductpurchasev2(parameters)))
          : convertSubscription(await readResponse(purchases.subscriptionsv2.get(parameters)));
      return { ...state, reference, observedAt };
    },

    async finalizePurchase({ reference, productId }) {
      const parameters = { packageName, token: reference.storeKey };
      await readResponse(
        reference.productType === 'pack'
          ? purchases.products.consume({ ...parameters, productId })
          : purchases.subscriptions.acknowledge({ ...parameters, subscriptionId: productId }),
      );
    },

    // Lists only packs, which is the API's default: ongoing subscriptions are refreshed daily.
    async *listMissedEvents(startDate) {
      let pageToken: string | undefined;
      do {
        const page = await readResponse(
          purchases.voidedpurchases.list({
            packageName,
            startTime: String(startDate.getTime()),
            includeQuantityBasedPartialRefund: true,
            token: pageToken,
          }),
        );
        for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases ?? []) {
          if (purchaseToken) {
            const eventId = `${purchaseToken}:${voidedTimeMillis}`;
            yield { ...createPurchaseReference(purchaseToken, 'pack'), eventId };
          }
        }
        pageToken = page.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
    },
  };
}

/** Replaces a failure's error, whose message and properties can hold the purchase token. */
async function readResponse<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  try {
    return (await request).data;
  } catch (error) {
    const { status, config } = error as { status?: number; config?: { url: URL } };
    // Google's OAuth endpoint also answers 400, when the service account's key is revoked.
    if (INVALID_TOKEN_STATUSES.includes(status) && config?.url.pathname.includes('/tokens/')) {
      throw new ApiError(
        'invalid_receipt',
        `Google Play rejected the token with status ${status}.`,
      );
    }
    const cause = status ? `status ${status}` : 'no response';
    throw new ApiError('store_unavailable', `The Google Play request failed: ${cause}.`);
  }
}
