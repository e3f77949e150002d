import { advanceClock } from '../../test/clock';
import { setUpGooglePlayMock } from '../../test/googlePlayMock';
import { setUpTestServer } from '../../test/testServer';
import { DAY_MS, getFutureDate, HOUR_MS } from '../time';
import { recordPurchase } from './purchaseLedger';

const server = setUpTestServer();
const googlePlay = setUpGooglePlayMock(server);
let client;
let subscription;

beforeEach(async () => {
  client = server.createClient();
  subscription = googlePlay.createSubscription();
  await googlePlay.submitPurchase(client, subscription);
});

describe('when the period of a subscription has just ended', () => {
  beforeEach(async () => {
    await googlePlay.submitPurchase(client, googlePlay.createPack());
    advanceClock(30 * DAY_MS - HOUR_MS);
    await client.requestScan();
    advanceClock(HOUR_MS);
  });

  test('a scan finds its renewal and spends no pack credit', async () => {
    subscription.lineItems[0].expiryTime = getFutureDate(30 * DAY_MS);

    const response = await client.requestScan();

    expect(response.body.usedCredit).toBe('subscription');
  });

  test('a scan spends a pack credit if it has expired', async () => {
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    const response = await client.requestScan();

    expect(response.body.usedCredit).toBe('pack');
  });

  test.each([
    ['/scan', () => client.requestScan()],
    ['/balance', () => client.requestBalance()],
    ['/parse', () => client.parseText('five letter words')],
  ])('%s answers 503 during an outage', async (_path, sendRequest) => {
    googlePlay.failingMethods = ['GET'];

    const response = await sendRequest();

    expect(response).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
  });

  test('an outage has no effect on another install', async () => {
    googlePlay.failingMethods = ['GET'];

    const response = await server.createClient().requestScan();

    expect(response.body.usedCredit).toBe('free');
  });

  test('an outage has no effect once the store has confirmed its expiry', async () => {
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await client.getBalance();
    googlePlay.failingMethods = ['GET'];

    const response = await client.requestScan();

    expect(response.body.usedCredit).toBe('pack');
  });
});

describe('the daily refresh', () => {
  async function refreshOnNextDay(state) {
    subscription.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    advanceClock(DAY_MS);
    await server.runDueJobs();
    return client.getBalance();
  }

  test('detects an account hold and its recovery without notifications', async () => {
    const balanceOnHold = await refreshOnNextDay('ON_HOLD');
    const balanceAfterRecovery = await refreshOnNextDay('ACTIVE');

    expect(balanceOnHold.subscriptionActive).toBe(false);
    expect(balanceAfterRecovery.subscriptionActive).toBe(true);
  });

  test('revokes nothing during an outage', async () => {
    googlePlay.failingMethods = ['GET'];

    expect(await refreshOnNextDay('ACTIVE')).toMatchObject({ subscriptionActive: true });
  });

  test('keeps the paid period of a token that the store no longer knows', async () => {
    googlePlay.purchases = [];

    expect(await refreshOnNextDay('ACTIVE')).toMatchObject({ subscriptionActive: true });
  });

  test('skips a subscription that has expired', async () => {
    await refreshOnNextDay('EXPIRED');
    const fetchPurchase = jest.spyOn(server.dependencies.storeGateways.google, 'fetchPurchase');

    await refreshOnNextDay('EXPIRED');

    expect(fetchPurchase).not.toHaveBeenCalled();
  });
});

test('a slow response does not overwrite a newer observation', async () => {
  const gateway = server.dependencies.storeGateways.google;
  const reference = await gateway.verifyReceipt(subscription.token, 'ultra_monthly');
  const olderObservation = await gateway.fetchPurchase(reference);
  advanceClock(1);
  subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  await googlePlay.submitPurchase(client, subscription);

  await recordPurchase(server.database, olderObservation);

  expect(await client.getBalance()).toMatchObject({ subscriptionActive: false });
});
