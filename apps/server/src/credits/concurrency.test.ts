import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { advanceClock } from '../../test/clock';
import { BOARD } from '../../test/recognitionWorker.fake.cjs';
import { setUpTestServer } from '../../test/testServer';
import { HOUR_MS } from '../time';
import { isFreeScanAvailable } from './balance';
import { admitScan, cancelScan, settleScan } from './scanLedger';

const RANDOM_OPERATIONS_TIMEOUT_MS = 300_000;

const server = setUpTestServer();

function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, operation));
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

test('leaves the credit unspent in 200 races between cancellation and settlement', async () => {
  for (let raceIndex = 0; raceIndex < 200; raceIndex += 1) {
    const key = { installHash: `install-${raceIndex}`, requestId: randomUUID() };
    const scan = { key, imageHash: 'image', localDate: '2030-03-10' };
    await admitScan(server.database, scan);
    const operations = [
      () => settleScan(server.database, scan, BOARD),
      () => cancelScan(server.database, key),
    ];
    if (raceIndex % 2 === 1) {
      operations.reverse();
    }

    await Promise.allSettled(operations.map((operation) => operation()));

    expect(await isFreeScanAvailable(server.database, key.installHash, scan.localDate)).toBe(true);
  }
});

test(
  'completes 4,000 random operations, 16 at a time, without an internal error',
  async () => {
    const clients = Array.from({ length: 12 }, () => server.createClient());
    const latestRequestIds = new Map(clients.map((client) => [client, randomUUID()]));
    const retryScan = (client) => client.requestScan({ requestId: latestRequestIds.get(client) });
    const startScan = (client) => {
      latestRequestIds.set(client, randomUUID());
      return retryScan(client);
    };
    const operationsByWeight = [
      [40, startScan],
      [15, retryScan],
      [20, (client) => client.cancelScan(latestRequestIds.get(client))],
      [10, (client, transactionId) => client.purchaseProduct('scans_10', transactionId)],
      [3, (client, transactionId) => client.refundProduct('scans_10', transactionId)],
      [1, (client, transactionId) => client.purchaseProduct('ultra_monthly', transactionId % 20)],
      [2, (client, transactionId) => client.refundProduct('ultra_monthly', transactionId % 20)],
      [1, () => advanceClock(7 * HOUR_MS)],
      [1, () => server.runDueJobs()],
    ];
    const operationArbitrary = fc.oneof(
      ...operationsByWeight.map(([weight, operation]) => ({
        weight,
        arbitrary: fc.constant(operation),
      })),
    );
    const steps = fc.sample(
      fc.tuple(operationArbitrary, fc.constantFrom(...clients), fc.nat(200)),
      { numRuns: 4000, unbiased: true },
    );

    const outcomes = new Set();
    await runConcurrently(16, async () => {
      while (steps.length > 0) {
        const [operation, client, transactionId] = steps.pop();
        const response = await operation(client, transactionId);
        outcomes.add(response?.body.code ?? response?.body.usedCredit);
      }
    });

    expect([...outcomes]).toEqual(expect.arrayContaining(['free', 'subscription', 'pack']));
    expect(outcomes).not.toContain('internal_error');
  },
  RANDOM_OPERATIONS_TIMEOUT_MS,
);
