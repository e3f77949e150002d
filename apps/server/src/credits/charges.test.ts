import { sql } from 'kysely';

import { advanceClock } from '../../test/clock';
import { setUpTestServer } from '../../test/testServer';
import { DAY_MS } from '../time';
import { DAILY_PAID_SCAN_LIMIT } from './charges';

const server = setUpTestServer();

test('gives a new install one free scan and nothing else', async () => {
  const balance = await server.createClient().getBalance();

  expect(balance).toMatchObject({
    freeScanAvailable: true,
    packCredits: 0,
    subscriptionActive: false,
    expiresAt: null,
  });
});

test('refuses the second scan of a day without recognizing its image', async () => {
  const client = server.createClient();
  await client.requestScan();

  const response = await client.requestScan();

  expect(response).toMatchObject({ status: 402, body: { code: 'no_credit' } });
  expect(server.dependencies.recognizer.recognizeBoard).toHaveBeenCalledTimes(1);
});

test('treats an installId in uppercase as the same install', async () => {
  const client = server.createClient();
  await client.requestScan();

  const balance = await client.getBalance({ installId: client.installId.toUpperCase() });

  expect(balance.freeScanAvailable).toBe(false);
});

test('uses the free scan, then the subscription, then a pack', async () => {
  const client = server.createClient();
  await client.purchaseProduct('scans_10');
  await client.purchaseProduct('ultra_monthly');

  const firstScan = await client.requestScan();
  const secondScan = await client.requestScan();
  await client.refundProduct('ultra_monthly');
  const thirdScan = await client.requestScan();

  expect(firstScan.body).toMatchObject({ usedCredit: 'free', balance: { packCredits: 10 } });
  expect(secondScan.body).toMatchObject({
    usedCredit: 'subscription',
    balance: { packCredits: 10 },
  });
  expect(thirdScan.body).toMatchObject({ usedCredit: 'pack', balance: { packCredits: 9 } });
});

describe('after the free scan', () => {
  let client;

  beforeEach(async () => {
    client = server.createClient();
    await client.requestScan();
  });

  test('spends the oldest pack, whose refund moves no debt to the next', async () => {
    await client.purchaseProduct('scans_10');
    await client.purchaseProduct('scans_50');
    await client.requestScan();

    const response = await client.refundProduct('scans_10');

    expect(response.body.balance.packCredits).toBe(50);
  });

  test('withholds the grid if the pack is refunded during recognition', async () => {
    await client.purchaseProduct('scans_10');
    server.runDuringNextRecognition(() => client.refundProduct('scans_10'));

    const response = await client.requestScan();

    expect(response.body).toEqual({ code: 'no_credit', message: expect.any(String) });
  });

  test('charges a subscription that is bought during recognition instead of the pack', async () => {
    await client.purchaseProduct('scans_10');
    server.runDuringNextRecognition(() => client.purchaseProduct('ultra_monthly'));

    const response = await client.requestScan();

    expect(response.body).toMatchObject({
      usedCredit: 'subscription',
      balance: { packCredits: 10 },
    });
  });

  test('limits the scans of a shared subscription for 24 hours', async () => {
    await client.purchaseProduct('ultra_monthly');
    await insertSubscriptionChargesOfOtherInstall(DAILY_PAID_SCAN_LIMIT);

    const limitedScan = await client.requestScan();
    advanceClock(DAY_MS);
    await client.requestScan();
    const laterScan = await client.requestScan();

    expect(limitedScan).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(laterScan.body.usedCredit).toBe('subscription');
  });
});

async function insertSubscriptionChargesOfOtherInstall(chargeCount) {
  await sql`
    WITH install AS (INSERT INTO installs (install_hash) VALUES ('other')),
    requests AS (
      INSERT INTO scan_requests (install_hash, request_id, state, deadline_at)
      SELECT 'other', gen_random_uuid(), 'succeeded', ${new Date()}
      FROM generate_series(1, ${chargeCount})
      RETURNING *
    )
    INSERT INTO scan_charges
      (install_hash, request_id, credit_source, purchase_id, local_date, charged_at)
    SELECT install_hash, request_id, 'subscription', purchases.id, deadline_at, deadline_at
    FROM requests, purchases
  `.execute(server.database);
}
