import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { APIError, Status, Type } from '@apple/app-store-server-library';
import { fastify } from 'fastify';
import { jwtVerify } from 'jose';

import { createAppStoreGateway } from '../src/purchases/appStore/appStoreGateway';
import { DAY_MS } from '../src/time';
import { createCertificateChain } from './certificateChain';
import { STEP_TIMEOUT_MS } from './waitUntil';

const APP_IDENTIFIERS = { bundleId: 'app.wordfinder', appAppleId: 123 };

/**
 * Connects `server` to a loopback mock of the App Store Server API, through Apple's library.
 * A test changes the store's state by modifying a purchase that it has created.
 */
export function setUpAppStoreMock(server) {
  const api = fastify({ forceCloseConnections: true });
  const apiKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  let chain;

  const appStore = {
    url: undefined,
    isAvailable: true,
    purchases: [],
    undeliveredPayloads: [],

    createPack: (fields) =>
      createPurchase({ productId: 'scans_10', type: Type.CONSUMABLE, ...fields }),
    createSubscription: (fields) =>
      createPurchase({
        productId: 'ultra_monthly',
        type: Type.AUTO_RENEWABLE_SUBSCRIPTION,
        expiresDate: Date.now() + 30 * DAY_MS,
        ...fields,
      }),
    signReceipt: (purchase) => chain.signPayload(purchase.transaction),

    async signNotification(notificationType, purchase, dataFields) {
      const signedTransactionInfo = purchase && (await appStore.signReceipt(purchase));
      return chain.signPayload({
        notificationType,
        notificationUUID: randomUUID(),
        data: {
          ...APP_IDENTIFIERS,
          environment: 'Production',
          signedTransactionInfo,
          ...dataFields,
        },
      });
    },

    connectServer({ enableOnlineChecks }) {
      server.dependencies.storeGateways.apple = createAppStoreGateway({
        ...APP_IDENTIFIERS,
        issuerId: 'issuer',
        keyId: 'key',
        privateKey: apiKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        rootCertificates: [chain.rootCertificate],
        enableOnlineChecks,
        productionUrl: `${appStore.url}/Production`,
        sandboxUrl: `${appStore.url}/Sandbox`,
        timeoutMs: STEP_TIMEOUT_MS,
      });
    },
  };

  function createPurchase(fields) {
    const transactionId = String(1000 + appStore.purchases.length);
    const transaction = {
      bundleId: APP_IDENTIFIERS.bundleId,
      environment: 'Production',
      transactionId,
      originalTransactionId: transactionId,
      quantity: 1,
      ...fields,
    };
    const purchase = {
      transaction,
      status: Status.ACTIVE,
      renewalInfo: { environment: transaction.environment },
    };
    appStore.purchases.push(purchase);
    return purchase;
  }

  function addPurchaseRoute(resourceName, createBody) {
    api.get(`/:environment/inApps/v1/${resourceName}/:id`, async ({ params, headers }, reply) => {
      await jwtVerify(headers.authorization.replace('Bearer ', ''), apiKeyPair.publicKey);
      const purchase = appStore.purchases.find(
        ({ transaction }) =>
          transaction.originalTransactionId === params.id &&
          transaction.environment === params.environment,
      );
      return purchase
        ? createBody(purchase)
        : reply.status(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    });
  }

  api.addHook('onRequest', async (_request, reply) =>
    appStore.isAvailable ? undefined : reply.status(503).send(),
  );
  addPurchaseRoute('transactions', async (purchase) => ({
    signedTransactionInfo: await appStore.signReceipt(purchase),
  }));
  addPurchaseRoute('subscriptions', async (purchase) => {
    const item = {
      status: purchase.status,
      originalTransactionId: purchase.transaction.originalTransactionId,
      signedTransactionInfo: await appStore.signReceipt(purchase),
      signedRenewalInfo: await chain.signPayload(purchase.renewalInfo),
    };
    return { data: [{ lastTransactions: [item] }] };
  });
  // Each page holds one notification.
  api.post('/Production/inApps/v1/notifications/history', ({ query }) => {
    const index = Number(query.paginationToken ?? 0);
    const payloads = appStore.undeliveredPayloads.slice(index, index + 1);
    return {
      notificationHistory: payloads.map((signedPayload) => ({ signedPayload })),
      hasMore: index + 1 < appStore.undeliveredPayloads.length,
      paginationToken: String(index + 1),
    };
  });

  beforeAll(async () => {
    appStore.url = await api.listen({ host: '127.0.0.1', port: 0 });
    // No route serves this URL, so OCSP is always unavailable.
    chain = createCertificateChain(`${appStore.url}/ocsp`);
  });

  beforeEach(() => {
    Object.assign(appStore, { isAvailable: true, purchases: [], undeliveredPayloads: [] });
    appStore.connectServer({ enableOnlineChecks: false });
  });

  afterAll(() => api.close());

  return appStore;
}
