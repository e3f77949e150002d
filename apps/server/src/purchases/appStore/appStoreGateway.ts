import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type ResponseBodyV2DecodedPayload,
} from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';

import { ApiError } from '../../apiError';
import type { PurchaseReference } from '../../database/schema';
import type { StoreEvent, StoreGateway, StorePurchase } from '../storeGateway';
import {
  AppStoreApiClient,
  convertRequestError,
  type AppStoreClientOptions,
} from './appStoreApiClient';
import { convertPack, convertSubscription, getPurchaseReference } from './appStorePurchase';

interface AppStoreOptions extends AppStoreClientOptions {
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Checks the certificates of receipts and notifications for revocation, with OCSP. */
  enableOnlineChecks: boolean;
  productionUrl: string;
  sandboxUrl: string;
}

interface Endpoint {
  apiClient: AppStoreApiClient;
  requestVerifier: SignedDataVerifier;
  /** Omits OCSP, whose 30 s timeout a scan cannot wait for. TLS authenticates the API's responses. */
  responseVerifier: SignedDataVerifier;
}

export function createAppStoreGateway(options: AppStoreOptions): StoreGateway {
  const endpoints = {
    production: createEndpoint(options, Environment.PRODUCTION, options.productionUrl),
    sandbox: createEndpoint(options, Environment.SANDBOX, options.sandboxUrl),
  };

  // Either verifier rejects the Xcode and LocalTesting environments, whose data is unsigned.
  function selectVerifier(unverifiedEnvironment: unknown): SignedDataVerifier {
    const name = unverifiedEnvironment === Environment.SANDBOX ? 'sandbox' : 'production';
    return endpoints[name].requestVerifier;
  }

  return {
    async verifyReceipt(receipt) {
      try {
        const verifier = selectVerifier(decodeJwt(receipt).environment);
        return getPurchaseReference(await verifier.verifyAndDecodeTransaction(receipt));
      } catch (error) {
        throw convertVerificationError(error, 'invalid_receipt', 'receipt');
      }
    },

    async verifyNotification(signedPayload) {
      try {
        const { data } = decodeJwt<ResponseBodyV2DecodedPayload>(signedPayload);
        return data ? await decodeEvent(selectVerifier(data.environment), signedPayload) : null;
      } catch (error) {
        throw convertVerificationError(error, 'unauthorized', 'signedPayload');
      }
    },

    async fetchPurchase(reference) {
      const fetchState = reference.productType === 'pack' ? fetchPack : fetchSubscription;
      try {
        return await fetchState(endpoints[reference.environment], reference);
      } catch (error) {
        throw convertRequestError(error);
      }
    },

    async finalizePurchase() {
      // Only the app can finish an App Store transaction.
    },

    async *listMissedEvents(startDate) {
      try {
        yield* listUndeliveredEvents(endpoints.production, startDate);
      } catch (error) {
        throw convertRequestError(error);
      }
    },
  };
}

function createEndpoint(
  options: AppStoreOptions,
  environment: Environment,
  baseUrl: string,
): Endpoint {
  const { rootCertificates, bundleId, appAppleId } = options;
  const createVerifier = (enableOnlineChecks: boolean): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
  return {
    apiClient: new AppStoreApiClient(options, environment, baseUrl),
    requestVerifier: createVerifier(options.enableOnlineChecks),
    responseVerifier: createVerifier(false),
  };
}

async function fetchPack(
  { apiClient, responseVerifier }: Endpoint,
  { storeKey }: PurchaseReference,
): Promise<StorePurchase> {
  const { signedTransactionInfo = '' } = await apiClient.getTransactionInfo(storeKey);
  return convertPack(await responseVerifier.verifyAndDecodeTransaction(signedTransactionInfo));
}

async function fetchSubscription(
  { apiClient, responseVerifier }: Endpoint,
  { storeKey }: PurchaseReference,
): Promise<StorePurchase> {
  const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(storeKey);
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find(({ originalTransactionId }) => originalTransactionId === storeKey);
  if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
    throw new ApiError('invalid_receipt', 'The App Store has no status for the subscription.');
  }
  return convertSubscription(
    item.status,
    await responseVerifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
    await responseVerifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
  );
}

async function* listUndeliveredEvents(
  { apiClient, responseVerifier }: Endpoint,
  startDate: Date,
): AsyncIterable<StoreEvent> {
  const request = { startDate: startDate.getTime(), endDate: Date.now(), onlyFailures: true };
  let paginationToken: string | null = null;
  do {
    const page = await apiClient.getNotificationHistory(paginationToken, request);
    for (const { signedPayload = '' } of page.notificationHistory ?? []) {
      const event = await decodeEvent(responseVerifier, signedPayload);
      if (event) {
        yield event;
      }
    }
    paginationToken = page.hasMore ? (page.paginationToken ?? null) : null;
  } while (paginationToken);
}

/** Ignores `notificationType`: any notification with a transaction refreshes its purchase. */
async function decodeEvent(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<StoreEvent | null> {
  const { notificationUUID, data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!notificationUUID || !data?.signedTransactionInfo) {
    return null;
  }
  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  return { ...getPurchaseReference(transaction), eventId: notificationUUID };
}

function convertVerificationError(
  error: unknown,
  code: 'invalid_receipt' | 'unauthorized',
  fieldName: string,
): ApiError {
  const status = error instanceof VerificationException ? error.status : VerificationStatus.FAILURE;
  if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
    return new ApiError('store_unavailable', "Apple's OCSP responder is unavailable.");
  }
  return new ApiError(code, `${fieldName} failed verification: ${VerificationStatus[status]}.`);
}
