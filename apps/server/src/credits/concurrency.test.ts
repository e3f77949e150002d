import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { sql } from 'kysely';

import { advanceClock } from '../../test/clock';
import { BOARD } from '../../test/recognitionWorker.fake.cjs';
import { setUpTestServer } from '../../test/testServer';
import { waitUntil } from '../../test/waitUntil';
import { ApiError } from '../apiError';
import { purgeExpiredData } from '../jobs/purge';
import { syncPurchase } from '../purchases/purchaseSync';
import { HOUR_MS } from '../time';
import { isFreeScanAvailable } from './balance';
import { hashInstallId } from './installs';
import { getLocalDay } from './localDay';
import { admitScan, cancelScan, failScan, settleScan } from './scanLedger';

const RANDOM_OPERATIONS_TIMEOUT_MS = 300_000;

const server = setUpTestServer();

function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, operation));
}

function createScan(installHash) {
  const key = { installHash, requestId: randomUUID() };
  return { key, imageHash: 'image', localDate: getLocalDay(0).localDate };
}

async function submitReceipt(installHash, receipt) {
  const reference = await server.dependencies.storeGateways.apple.verifyReceipt(receipt);
  await syncPurchase(server.dependencies, reference, installHash);
}

async function isQueryWaitingForLock() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(server.database);
  return rows.length > 0;
}

function countSuccesses(responses) {
  return responses.filter((response) => response.status === 200).length;
}

test('gives the free scan to one of 50 concurrent requests', async () => {
  const client = server.createClient();

  const responses = await runConcurrently(50, () => client.requestScan());

  expect(countSuccesses(responses)).toBe(1);
});

test('charges 50 concurrent duplicates once', async () => {
  const client = server.createClient();
  const requestId = randomUUID();
  await client.requestScan();
  await client.purchaseProduct('scans_10');

  await runConcurrently(50, () => client.requestScan({ requestId }));

  expect(await client.getBalance()).toMatchObject({ packCredits: 9 });
});

test('gives 10 scans in total to 30 installs that replay one receipt for 10', async () => {
  const responses = await runConcurrently(30, async () => {
    const client = server.createClient();
    await client.requestScan();
    await client.purchaseProduct('scans_10', 'shared');
    return client.requestScan();
  });

  expect(countSuccesses(responses)).toBe(10);
});

test('does not spend a pack whose refund commits during settlement', async () => {
  const client = server.createClient();
  await client.requestScan();
  await client.purchaseProduct('scans_10');
  const scan = createScan(hashInstallId(client.installId));
  await admitScan(server.database, scan);

  let settlement;
  await server.database.transaction().execute(async (refund) => {
    await refund.updateTable('purchases').set({ creditsRevoked: 10 }).execute();
    settlement = settleScan(server.database, scan, BOARD).catch((error) => error);
    await waitUntil(isQueryWaitingForLock);
  });

  expect(await settlement).toMatchObject({ code: 'no_credit' });
});

test('leaves the credit unspent in 200 races between cancellation and settlement', async () => {
  const { database } = server;
  for (let raceIndex = 0; raceIndex < 200; raceIndex += 1) {
    const scan = createScan(`install-${raceIndex}`);
    await admitScan(database, scan);
    const operations = [
      () => settleScan(database, scan, BOARD),
      () => cancelScan(database, scan.key),
    ];
    if (raceIndex % 2 === 1) {
      operations.reverse();
    }

    await Promise.allSettled(operations.map((operation) => operation()));

    expect(await isFreeScanAvailable(database, scan.key.installHash, scan.localDate)).toBe(true);
  }
});

test(
  'completes 4,000 random operations, 16 at a time, without a database error',
  async () => {
    const { database } = server;
    const installs = Array.from({ length: 24 }, (_, index) => {
      const hash = `install-${index}`;
      return { hash, scan: createScan(hash) };
    });
    function admitNewScan(install) {
      install.scan = createScan(install.hash);
      return admitScan(database, install.scan);
    }
    const weightedOperations = [
      [25, admitNewScan],
      [5, ({ scan }) => admitScan(database, scan)],
      [30, ({ scan }) => settleScan(database, scan, BOARD)],
      [10, ({ scan }) => failScan(database, scan.key)],
      [10, ({ scan }) => cancelScan(database, scan.key)],
      [5, ({ hash }, id) => submitReceipt(hash, `dev:scans_10:${id}`)],
      [1, ({ hash }, id) => submitReceipt(hash, `dev:scans_10:${id}:refunded`)],
      [1, ({ hash }, id) => submitReceipt(hash, `dev:ultra_monthly:${id}`)],
      [3, ({ hash }, id) => submitReceipt(hash, `dev:ultra_monthly:${id}:refunded`)],
      [1, () => advanceClock(3 * HOUR_MS)],
      [1, () => purgeExpiredData(database)],
    ].map(([weight, operation]) => ({ weight, arbitrary: fc.constant(operation) }));
    const stepArbitrary = fc.tuple(
      fc.oneof(...weightedOperations),
      fc.constantFrom(...installs),
      fc.nat(30),
    );
    const steps = fc.sample(stepArbitrary, { numRuns: 4000, unbiased: true });

    const errors = [];
    await runConcurrently(16, async () => {
      while (steps.length > 0) {
        const [operation, install, transactionId] = steps.pop();
        try {
          await operation(install, transactionId);
        } catch (error) {
          errors.push(error);
        }
      }
    });

    const creditSources = await database
      .selectFrom('scanCharges')
      .select('creditSource')
      .distinct()
      .execute();
    expect(errors.filter((error) => !(error instanceof ApiError))).toEqual([]);
    expect(creditSources).toHaveLength(3);
  },
  RANDOM_OPERATIONS_TIMEOUT_MS,
);
