import { advanceClock } from '../../../test/clock';
import { setUpGooglePlayMock } from '../../../test/googlePlayMock';
import { setUpTestServer } from '../../../test/testServer';
import { STORE_RETRY_DELAY_MS } from '../purchaseLedger';

const TEST_NOTIFICATION = { testNotification: { version: '1.0' } };

const server = setUpTestServer();
const googlePlay = setUpGooglePlayMock(server);
const { pushNotification, submitPurchase } = googlePlay;
let client;

beforeEach(() => {
  client = server.createClient();
});

describe('purchase notification', () => {
  let pack;
  let notification;

  beforeEach(async () => {
    const { accountToken } = await client.getBalance();
    pack = googlePlay.createPack({ obfuscatedExternalAccountId: accountToken });
    notification = { oneTimeProductNotification: { purchaseToken: pack.token } };
  });

  test('delivers and consumes a pack whose token the app never sends', async () => {
    await pushNotification(notification);
    await server.runDueJobs();

    expect(await client.getBalance()).toMatchObject({ packCredits: 10 });
    expect(googlePlay.finalizationPaths).toHaveLength(1);
  });

  test('delivers nothing to an install with another account token', async () => {
    const otherClient = server.createClient();
    await otherClient.getBalance();

    await pushNotification(notification);
    await server.runDueJobs();

    expect(await otherClient.getBalance()).toMatchObject({ packCredits: 0 });
  });

  test('leaves a pack without an account token for the app to claim', async () => {
    pack.obfuscatedExternalAccountId = undefined;
    await pushNotification(notification);
    await server.runDueJobs();

    const response = await submitPurchase(client, pack);

    expect(response.body.balance.packCredits).toBe(10);
  });

  test('is processed once when it is delivered twice', async () => {
    const fetchPurchase = jest.spyOn(server.dependencies.storeGateways.google, 'fetchPurchase');

    await pushNotification(notification);
    await pushNotification(notification);
    await server.runDueJobs();

    expect(fetchPurchase).toHaveBeenCalledTimes(1);
  });

  test('is processed again after an outage', async () => {
    await pushNotification(notification);
    googlePlay.failingMethods = ['GET'];
    await server.runDueJobs();

    googlePlay.failingMethods = [];
    advanceClock(STORE_RETRY_DELAY_MS);
    await server.runDueJobs();

    expect(await client.getBalance()).toMatchObject({ packCredits: 10 });
  });

  test('is ignored if it belongs to another app', async () => {
    const response = await pushNotification({ ...notification, packageName: 'com.example.other' });

    expect(response).toMatchObject({ status: 200, body: { status: 'ignored' } });
  });
});

test('a partial refund revokes one of three packs', async () => {
  const pack = googlePlay.createPack({ quantity: 3 });
  await submitPurchase(client, pack);

  pack.productLineItem[0].productOfferDetails.refundableQuantity = 2;
  await pushNotification({
    voidedPurchaseNotification: { purchaseToken: pack.token, productType: 2, refundType: 2 },
  });
  await server.runDueJobs();

  expect(await client.getBalance()).toMatchObject({ packCredits: 20 });
});

test.each([
  ['EXPIRED', false],
  ['ACTIVE', true],
])(
  'a refunded subscription in state %s has subscriptionActive %s',
  async (state, subscriptionActive) => {
    const subscription = googlePlay.createSubscription();
    await submitPurchase(client, subscription);

    subscription.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    await pushNotification({
      voidedPurchaseNotification: {
        purchaseToken: subscription.token,
        productType: 1,
        refundType: 1,
      },
    });
    await server.runDueJobs();

    expect(await client.getBalance()).toMatchObject({ subscriptionActive });
  },
);

test('a resubscription in the Play Store reaches the installs of the expired subscription', async () => {
  const expired = googlePlay.createSubscription({
    subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
  });
  await submitPurchase(client, expired);
  const { token } = googlePlay.createSubscription({
    outOfAppPurchaseContext: { expiredPurchaseToken: expired.token },
  });

  await pushNotification({ subscriptionNotification: { purchaseToken: token } });
  await server.runDueJobs();

  expect(await client.getBalance()).toMatchObject({ subscriptionActive: true });
});

describe('authentication', () => {
  test('accepts the test notification of the Play Console', async () => {
    const response = await pushNotification(TEST_NOTIFICATION);

    expect(response).toMatchObject({ status: 200, body: { status: 'ignored' } });
  });

  test.each([
    { email: 'other@example.com' },
    { email_verified: false },
    { aud: 'other' },
    { iss: 'other' },
    { exp: 1 },
  ])('rejects a bearer token with %j', async (claims) => {
    const response = await pushNotification(TEST_NOTIFICATION, claims);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test('rejects a request without a bearer token', async () => {
    const response = await server.post('/notifications/google', { message: { data: btoa('{}') } });

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test('answers 503 while the signing keys are unavailable', async () => {
    googlePlay.failingMethods = ['GET'];

    const response = await pushNotification(TEST_NOTIFICATION);

    expect(response).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
  });
});
