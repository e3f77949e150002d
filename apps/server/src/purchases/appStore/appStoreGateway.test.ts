import { Status } from '@apple/app-store-server-library';
import { UnsecuredJWT } from 'jose';

import { setUpAppStoreMock } from '../../../test/appStoreMock';
import { createCertificateChain } from '../../../test/certificateChain';
import { advanceClock } from '../../../test/clock';
import { setUpTestServer } from '../../../test/testServer';
import { DAILY_TEST_SCAN_LIMIT } from '../../credits/charges';
import { DAY_MS } from '../../time';

const server = setUpTestServer();
const appStore = setUpAppStoreMock(server);
let client;

beforeEach(() => {
  client = server.createClient();
});

async function submitPurchase(purchase, presenter = client) {
  return presenter.submitReceipt('apple', 'scans_10', await appStore.signReceipt(purchase));
}

async function deliverNotification(notificationType, purchase, dataFields) {
  const signedPayload = await appStore.signNotification(notificationType, purchase, dataFields);
  return deliverPayload(signedPayload);
}

async function deliverPayload(signedPayload) {
  const response = await server.post('/notifications/apple', { signedPayload });
  advanceClock(1000);
  await server.runDueJobs();
  return response;
}

function renewSubscription({ transaction }) {
  transaction.transactionId += '1';
  transaction.expiresDate += 30 * DAY_MS;
}

describe('receipt', () => {
  test('grants the product and quantity that the store reports', async () => {
    const receipt = await appStore.signReceipt(
      appStore.createPack({ productId: 'scans_10', quantity: 2 }),
    );

    const response = await client.submitReceipt('apple', 'scans_50', receipt);

    expect(response.body).toMatchObject({ status: 'recorded', balance: { packCredits: 20 } });
  });

  test.each([
    ['another app', { bundleId: 'com.example.other' }, 'INVALID_APP_IDENTIFIER'],
    ['the Xcode environment', { environment: 'Xcode' }, 'INVALID_ENVIRONMENT'],
    ['an unknown product', { productId: 'scans_1000' }, 'productId'],
    ['a pack that is not consumable', { type: 'Non-Consumable' }, 'type'],
    ['no transaction', { transactionId: undefined }, 'receipt'],
  ])('is rejected for %s', async (_description, fields, expectedCause) => {
    const response = await submitPurchase(appStore.createPack(fields));

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'invalid_receipt', message: expect.stringContaining(expectedCause) },
    });
  });

  test.each([
    [
      'is signed under another root',
      (transaction) => createCertificateChain(appStore.url).signPayload(transaction),
    ],
    [
      'is unsigned and claims local testing',
      (transaction) => new UnsecuredJWT({ ...transaction, environment: 'LocalTesting' }).encode(),
    ],
    ['is a fake receipt of the development server', () => 'dev:scans_10:1'],
  ])('is rejected if it %s', async (_description, createReceipt) => {
    const receipt = await createReceipt(appStore.createPack().transaction);

    const response = await client.submitReceipt('apple', 'scans_10', receipt);

    expect(response.body.code).toBe('invalid_receipt');
  });

  test('gets a 503 during an outage of the API, and is granted afterwards', async () => {
    const pack = appStore.createPack();

    appStore.isAvailable = false;
    const responseDuringOutage = await submitPurchase(pack);
    appStore.isAvailable = true;
    const responseAfterOutage = await submitPurchase(pack);

    expect(responseDuringOutage).toMatchObject({
      status: 503,
      body: { code: 'store_unavailable' },
    });
    expect(responseAfterOutage.body.balance.packCredits).toBe(10);
  });

  test('gets a 503 during an OCSP outage', async () => {
    appStore.connectServer({ enableOnlineChecks: true });

    const response = await submitPurchase(appStore.createPack());

    expect(response.body).toEqual({
      code: 'store_unavailable',
      message: expect.stringContaining('OCSP'),
    });
  });

  test('from the sandbox grants a limited number of scans a day', async () => {
    await submitPurchase(appStore.createSubscription({ environment: 'Sandbox' }));

    let scanCount = 0;
    while ((await client.requestScan()).status === 200) {
      scanCount += 1;
    }

    expect(scanCount).toBe(DAILY_TEST_SCAN_LIMIT);
  });
});

describe('pack', () => {
  test('restores its unused credits after a reinstall', async () => {
    const pack = appStore.createPack({ appAccountToken: (await client.getBalance()).accountToken });
    await submitPurchase(pack);
    await client.requestScan();
    await client.requestScan();

    const response = await submitPurchase(pack, server.createClient());

    expect(response.body.balance.packCredits).toBe(9);
  });

  test('grants nothing for a receipt that was signed before its refund', async () => {
    const pack = appStore.createPack();
    const staleReceipt = await appStore.signReceipt(pack);
    pack.transaction.revocationDate = Date.now();

    const response = await client.submitReceipt('apple', 'scans_10', staleReceipt);

    expect(response.body.balance.packCredits).toBe(0);
  });

  test('loses the refunded percentage of its credits', async () => {
    const pack = appStore.createPack();
    await submitPurchase(pack);

    Object.assign(pack.transaction, { revocationDate: Date.now(), revocationPercentage: 40_000 });
    await deliverNotification('REFUND', pack);

    expect(await client.getBalance()).toMatchObject({ packCredits: 6 });
  });

  test('regains its credits when the refund is reversed', async () => {
    const pack = appStore.createPack({ revocationDate: Date.now() });
    await submitPurchase(pack);

    pack.transaction.revocationDate = undefined;
    await deliverNotification('REFUND_REVERSED', pack);

    expect(await client.getBalance()).toMatchObject({ packCredits: 10 });
  });
});

describe('subscription', () => {
  test.each([
    ['ACTIVE', true],
    ['EXPIRED', false],
    ['BILLING_RETRY', false],
    ['REVOKED', false],
  ])('with status %s has subscriptionActive %s', async (statusName, subscriptionActive) => {
    const subscription = appStore.createSubscription();
    subscription.status = Status[statusName];

    const response = await submitPurchase(subscription);

    expect(response.body.balance).toMatchObject({ subscriptionActive });
  });

  test('stays active until the end of its grace period', async () => {
    const subscription = appStore.createSubscription({ expiresDate: Date.now() - DAY_MS });
    subscription.status = Status.BILLING_GRACE_PERIOD;
    subscription.renewalInfo.gracePeriodExpiresDate = Date.parse('2030-03-25T00:00:00.000Z');

    const response = await submitPurchase(subscription);

    expect(response.body.balance.expiresAt).toBe('2030-03-25T00:00:00.000Z');
  });

  test('is not shortened by the receipt of an earlier period', async () => {
    const subscription = appStore.createSubscription();
    const earlierReceipt = await appStore.signReceipt(subscription);
    renewSubscription(subscription);
    await submitPurchase(subscription);

    const { body } = await client.submitReceipt('apple', 'ultra_monthly', earlierReceipt);

    expect(Date.parse(body.balance.expiresAt)).toBe(subscription.transaction.expiresDate);
  });

  test('is renewed for the first device by the receipt of a second device', async () => {
    const subscription = appStore.createSubscription();
    await submitPurchase(subscription);
    renewSubscription(subscription);

    await submitPurchase(subscription, server.createClient());

    const { expiresAt } = await client.getBalance();
    expect(Date.parse(expiresAt)).toBe(subscription.transaction.expiresDate);
  });

  test('is refreshed for a scan without OCSP', async () => {
    const subscription = appStore.createSubscription();
    await submitPurchase(subscription);
    advanceClock(31 * DAY_MS);
    renewSubscription(subscription);
    appStore.connectServer({ enableOnlineChecks: true });

    const response = await client.requestScan();

    expect(response.body.balance.subscriptionActive).toBe(true);
  });

  test('ends with its period once the store no longer knows it', async () => {
    await submitPurchase(appStore.createSubscription());

    appStore.purchases = [];
    advanceClock(31 * DAY_MS);

    expect(await client.getBalance()).toMatchObject({ subscriptionActive: false });
  });
});

describe('notification', () => {
  let pack;

  beforeEach(async () => {
    pack = appStore.createPack({ appAccountToken: (await client.getBalance()).accountToken });
  });

  test.each(['ONE_TIME_CHARGE', 'TYPE_ADDED_IN_THE_FUTURE'])(
    'of type %s delivers a pack ahead of its receipt',
    async (notificationType) => {
      await deliverNotification(notificationType, pack);

      expect(await client.getBalance()).toMatchObject({ packCredits: 10 });
    },
  );

  test('from the sandbox is accepted without appAppleId', async () => {
    pack.transaction.environment = 'Sandbox';

    await deliverNotification('ONE_TIME_CHARGE', pack, {
      environment: 'Sandbox',
      appAppleId: undefined,
    });

    expect(await client.getBalance()).toMatchObject({ packCredits: 10 });
  });

  test('of a purchase grants nothing when it arrives after that of the refund', async () => {
    const purchasePayload = await appStore.signNotification('ONE_TIME_CHARGE', pack);
    pack.transaction.revocationDate = Date.now();
    await deliverNotification('REFUND', pack);

    await deliverPayload(purchasePayload);

    expect(await client.getBalance()).toMatchObject({ packCredits: 0 });
  });

  test('that was never delivered is found on a later page of the history', async () => {
    await submitPurchase(pack);
    pack.transaction.revocationDate = Date.now();
    appStore.undeliveredPayloads = [
      await appStore.signNotification('TEST'),
      await appStore.signNotification('REFUND', pack),
    ];

    await server.runDueJobs();

    expect(await client.getBalance()).toMatchObject({ packCredits: 0 });
  });

  test('without a transaction is acknowledged and ignored', async () => {
    const response = await deliverNotification('TEST');

    expect(response).toMatchObject({ status: 200, body: { status: 'ignored' } });
  });

  test.each([
    ['another bundleId', { bundleId: 'com.example.other' }],
    ['another appAppleId', { appAppleId: 456 }],
    ['an unsigned transaction', { signedTransactionInfo: new UnsecuredJWT({}).encode() }],
  ])('with %s is unauthorized', async (_description, dataFields) => {
    const response = await deliverNotification('ONE_TIME_CHARGE', pack, dataFields);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });
});
