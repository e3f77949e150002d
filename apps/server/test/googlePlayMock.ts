import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { auth } from '@googleapis/androidpublisher';
import { fastify } from 'fastify';
import { createRemoteJWKSet, SignJWT } from 'jose';

import { createGooglePlayGateway } from '../src/purchases/googlePlay/googlePlayGateway';
import { DAY_MS, getFutureDate } from '../src/time';
import { STEP_TIMEOUT_MS } from './waitUntil';

const PACKAGE_NAME = 'app.wordfinder';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'word-finder',
  email: 'push@example.com',
  email_verified: true,
};

/**
 * Connects `server` to a loopback mock of the Google Play Developer API, through Google's library.
 * A test changes the store's state by modifying a purchase that it has created.
 */
export function setUpGooglePlayMock(server) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  const api = fastify({ forceCloseConnections: true });
  const signingKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  let url;

  const googlePlay = {
    /** HTTP methods that get a 503. */
    failingMethods: [],
    purchases: [],
    voidedPurchases: [],
    /** The path of each request to consume or acknowledge, below `PURCHASES_PATH`. */
    finalizationPaths: [],
    onFinalization: undefined,

    createPack({ quantity = 1, ...fields } = {}) {
      const productOfferDetails = {
        quantity,
        refundableQuantity: quantity,
        consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED',
      };
      return createPurchase('productsv2', {
        purchaseStateContext: { purchaseState: 'PURCHASED' },
        productLineItem: [{ productId: 'scans_10', productOfferDetails }],
        ...fields,
      });
    },

    createSubscription: (fields) =>
      createPurchase('subscriptionsv2', {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [{ productId: 'ultra_monthly', expiryTime: getFutureDate(30 * DAY_MS) }],
        ...fields,
      }),

    submitPurchase: (client, purchase) =>
      client.submitReceipt(
        'google',
        purchase.lineItems ? 'ultra_monthly' : 'scans_10',
        purchase.token,
      ),

    async pushNotification(fields, claims) {
      const notification = {
        packageName: PACKAGE_NAME,
        eventTimeMillis: String(Date.now()),
        ...fields,
      };
      const bearerToken = await new SignJWT({
        ...PUSH_CLAIMS,
        exp: Date.now() / 1000 + 60,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(signingKeyPair.privateKey);
      return server.post(
        '/notifications/google',
        { message: { data: btoa(JSON.stringify(notification)), messageId: randomUUID() } },
        { headers: { authorization: `Bearer ${bearerToken}` } },
      );
    },
  };

  function createPurchase(resourceName, fields) {
    const purchase = { resourceName, token: randomUUID(), ...fields };
    googlePlay.purchases.push(purchase);
    return purchase;
  }

  function findPurchase(token) {
    return googlePlay.purchases.find((purchase) => purchase.token === token);
  }

  api.addHook('onRequest', async ({ method }, reply) =>
    googlePlay.failingMethods.includes(method) ? reply.status(503).send() : undefined,
  );
  api.get('/certs', () => ({ keys: [signingKeyPair.publicKey.export({ format: 'jwk' })] }));
  api.get(`${PURCHASES_PATH}/:resourceName/tokens/:token`, async ({ params }, reply) => {
    const purchase = findPurchase(params.token);
    return purchase?.resourceName === params.resourceName ? purchase : reply.status(400).send();
  });
  api.post(`${PURCHASES_PATH}/*`, async ({ params }) => {
    const [token, action] = params['*'].split('/').at(-1).split(':');
    const purchase = findPurchase(token);
    await googlePlay.onFinalization?.();
    googlePlay.finalizationPaths.push(params['*']);
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    if (action === 'consume') {
      purchase.productLineItem[0].productOfferDetails.consumptionState =
        'CONSUMPTION_STATE_CONSUMED';
    }
    return {};
  });
  // Each page holds one purchase.
  api.get(`${PURCHASES_PATH}/voidedpurchases`, ({ query }) => {
    const index = Number(query.token ?? 0);
    const hasNextPage = index + 1 < googlePlay.voidedPurchases.length;
    return {
      voidedPurchases: googlePlay.voidedPurchases.slice(index, index + 1),
      tokenPagination: hasNextPage ? { nextPageToken: String(index + 1) } : undefined,
    };
  });

  beforeAll(async () => {
    url = await api.listen({ host: '127.0.0.1', port: 0 });
  });

  beforeEach(() => {
    Object.assign(googlePlay, {
      failingMethods: [],
      purchases: [],
      voidedPurchases: [],
      finalizationPaths: [],
      onFinalization: undefined,
    });
    // A client that holds an access token makes no request of its own.
    const authClient = new auth.OAuth2({ credentials: { access_token: 'test' } });
    server.dependencies.storeGateways.google = createGooglePlayGateway({
      packageName: PACKAGE_NAME,
      // The default `fetchImplementation` is loaded by a dynamic import, which Jest does not support.
      clientOptions: { auth: authClient, rootUrl: url, fetchImplementation: fetch },
      pushAuthentication: {
        keySet: createRemoteJWKSet(new URL('/certs', url), { timeoutDuration: STEP_TIMEOUT_MS }),
        audience: PUSH_CLAIMS.aud,
        serviceAccountEmail: PUSH_CLAIMS.email,
      },
      timeoutMs: STEP_TIMEOUT_MS,
    });
  });

  afterAll(() => api.close());

  return googlePlay;
}
