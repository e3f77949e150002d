import { advanceClock } from '../../../test/clock';
import { setUpGooglePlayMock } from '../../../test/googlePlayMock';
import { setUpTestServer } from '../../../test/testServer';
import { recordPurchase, STORE_RETRY_DELAY_MS } from '../purchaseLedger';

const server = setUpTestServer();
const googlePlay = setUpGooglePlayMock(server);
const { submitPurchase } = googlePlay;
let client;

beforeEach(() => {
  client = server.createClient();
});

describe('token', () => {
  test('grants the product and quantity that the store reports', async () => {
    const pack = googlePlay.createPack({ quantity: 3 });

    const response = await client.submitReceipt('google', 'scans_50', pack.token);

    expect(response.body).toMatchObject({ status: 'recorded', balance: { packCredits: 30 } });
  });

  test('is rejected if the store did not issue it', async () => {
    const response = await client.submitReceipt('google', 'scans_10', 'dev:scans_10:1');

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_receipt' } });
  });

  test.each([
    ['a dot segment', '..'],
    ['an unpaired surrogate', '\ud800'],
    ['too long for a URL', 'A'.repeat(20_000)],
  ])('is rejected if it is %s', async (_description, token) => {
    const response = await client.submitReceipt('google', 'scans_10', token);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_receipt' } });
  });

  test('is not interpreted as part of a URL', async () => {
    const pack = googlePlay.createPack();

    const response = await client.submitReceipt('google', 'scans_10', `${pack.token}?copy=2`);

    expect(response.body.code).toBe('invalid_receipt');
  });

  test('is rejected for an unknown product', async () => {
    const pack = googlePlay.createPack();
    pack.productLineItem[0].productId = 'scans_1000';

    const response = await submitPurchase(client, pack);

    expect(response.body).toEqual({
      code: 'invalid_receipt',
      message: expect.stringContaining('productId'),
    });
  });

  test('gets a 503 during an outage', async () => {
    googlePlay.failingMethods = ['GET'];

    const response = await submitPurchase(client, googlePlay.createPack());

    expect(response).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
  });

  test('of a license tester is recorded as a test purchase', async () => {
    await submitPurchase(
      client,
      googlePlay.createPack({ testPurchaseContext: { fopType: 'TEST' } }),
    );
    await submitPurchase(client, googlePlay.createSubscription({ testPurchase: {} }));

    const purchases = await server.database.selectFrom('purchases').select('isTest').execute();

    expect(purchases).toEqual([{ isTest: true }, { isTest: true }]);
  });
});

describe('pack', () => {
  test('is granted and consumed once when its token is replayed', async () => {
    const pack = googlePlay.createPack();
    await submitPurchase(client, pack);

    const response = await submitPurchase(client, pack);

    expect(response.body).toMatchObject({ status: 'recorded', balance: { packCredits: 10 } });
    expect(googlePlay.finalizationPaths).toEqual([
      `products/scans_10/tokens/${pack.token}:consume`,
    ]);
  });

  test('is committed before it is consumed', async () => {
    let balanceAtFinalization;
    googlePlay.onFinalization = async () => {
      balanceAtFinalization = await client.getBalance();
    };

    await submitPurchase(client, googlePlay.createPack());

    expect(balanceAtFinalization.packCredits).toBe(10);
  });

  test('is granted although consuming it fails', async () => {
    googlePlay.failingMethods = ['POST'];

    const response = await submitPurchase(client, googlePlay.createPack());

    expect(response.body).toMatchObject({ status: 'recorded', balance: { packCredits: 10 } });
  });

  test('is consumed by a job after a crash between its commit and its consumption', async () => {
    const gateway = server.dependencies.storeGateways.google;
    const reference = await gateway.verifyReceipt(googlePlay.createPack().token, 'scans_10');
    await recordPurchase(server.database, await gateway.fetchPurchase(reference), 'install');

    advanceClock(STORE_RETRY_DELAY_MS);
    await server.runDueJobs();

    expect(googlePlay.finalizationPaths).toHaveLength(1);
  });

  test('is consumed by a job after repeated failures', async () => {
    googlePlay.failingMethods = ['POST'];
    await submitPurchase(client, googlePlay.createPack());
    advanceClock(STORE_RETRY_DELAY_MS);
    await server.runDueJobs();

    googlePlay.failingMethods = [];
    advanceClock(STORE_RETRY_DELAY_MS);
    await server.runDueJobs();

    expect(googlePlay.finalizationPaths).toHaveLength(1);
  });

  test('is not linked to a new install once consumed', async () => {
    const pack = googlePlay.createPack();
    await submitPurchase(client, pack);

    const response = await submitPurchase(server.createClient(), pack);

    expect(response.body.balance.packCredits).toBe(0);
  });

  test.each([
    ['PENDING', 'pending'],
    ['CANCELLED', 'recorded'],
  ])('in state %s is %s, and neither granted nor consumed', async (purchaseState, status) => {
    const pack = googlePlay.createPack({ purchaseStateContext: { purchaseState } });

    const response = await submitPurchase(client, pack);

    expect(response.body).toMatchObject({ status, balance: { packCredits: 0 } });
    expect(googlePlay.finalizationPaths).toEqual([]);
  });

  test('is granted once its pending payment completes', async () => {
    const pack = googlePlay.createPack({ purchaseStateContext: { purchaseState: 'PENDING' } });
    await submitPurchase(client, pack);

    pack.purchaseStateContext.purchaseState = 'PURCHASED';
    const response = await submitPurchase(client, pack);

    expect(response.body.balance.packCredits).toBe(10);
  });

  test('is revoked by a later page of the voided list, without a notification', async () => {
    const pack = googlePlay.createPack();
    await submitPurchase(client, pack);
    pack.productLineItem[0].productOfferDetails.refundableQuantity = 0;
    googlePlay.voidedPurchases = [
      { purchaseToken: 'unknown', voidedTimeMillis: '1' },
      { purchaseToken: pack.token, voidedTimeMillis: '2' },
    ];

    await server.runDueJobs();

    expect(await client.getBalance()).toMatchObject({ packCredits: 0 });
  });
});

describe('subscription', () => {
  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'in state %s is granted and acknowledged',
    async (state) => {
      const subscription = googlePlay.createSubscription({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      const response = await submitPurchase(client, subscription);

      expect(response.body.balance).toMatchObject({
        subscriptionActive: true,
        expiresAt: subscription.lineItems[0].expiryTime.toISOString(),
      });
      expect(googlePlay.finalizationPaths).toEqual([
        `subscriptions/ultra_monthly/tokens/${subscription.token}:acknowledge`,
      ]);
    },
  );

  test.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING_PURCHASE_CANCELED'])(
    'in state %s is neither granted nor acknowledged',
    async (state) => {
      const subscription = googlePlay.createSubscription({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      const response = await submitPurchase(client, subscription);

      expect(response.body.balance.subscriptionActive).toBe(false);
      expect(googlePlay.finalizationPaths).toEqual([]);
    },
  );

  test('is restored on a second device', async () => {
    const subscription = googlePlay.createSubscription();
    await submitPurchase(client, subscription);

    const response = await submitPurchase(server.createClient(), subscription);

    expect(response.body.balance.subscriptionActive).toBe(true);
  });

  test('stays active while a change of plan is deferred', async () => {
    const subscription = googlePlay.createSubscription();
    subscription.lineItems.unshift({ productId: 'ultra_yearly' });

    const response = await submitPurchase(client, subscription);

    expect(response.body.balance.subscriptionActive).toBe(true);
  });
});

describe('replaced subscription', () => {
  let original;
  let replacement;

  beforeEach(() => {
    original = googlePlay.createSubscription();
    replacement = googlePlay.createSubscription({
      linkedPurchaseToken: original.token,
      lineItems: [{ productId: 'ultra_yearly', expiryTime: '2030-03-15T00:00:00.000Z' }],
    });
  });

  test('grants nothing if it is recorded first', async () => {
    await submitPurchase(client, original);

    const response = await submitPurchase(client, replacement);

    expect(response.body.balance.expiresAt).toBe(replacement.lineItems[0].expiryTime);
  });

  test('grants nothing if it is recorded last', async () => {
    await submitPurchase(client, replacement);

    const response = await submitPurchase(server.createClient(), original);

    expect(response.body.balance.subscriptionActive).toBe(false);
  });

  test('passes its installs to the replacement', async () => {
    await submitPurchase(client, original);

    await submitPurchase(server.createClient(), replacement);

    expect(await client.getBalance()).toMatchObject({
      expiresAt: replacement.lineItems[0].expiryTime,
    });
  });

  test('stays in force if the replacement is never paid for', async () => {
    await submitPurchase(client, original);
    replacement.subscriptionState = 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';

    const response = await submitPurchase(client, replacement);

    expect(response.body.balance.subscriptionActive).toBe(true);
  });
});
