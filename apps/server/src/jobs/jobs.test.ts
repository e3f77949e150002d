import { randomUUID } from 'node:crypto';

import { advanceClock } from '../../test/clock';
import { setUpTestServer } from '../../test/testServer';
import { enqueueStoreEvent } from '../purchases/storeEvents';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { runJobIfDue } from './scheduler';

const server = setUpTestServer();

function selectRows(tableName) {
  return server.database.selectFrom(tableName).selectAll().execute();
}

function enqueuePackEvent(transactionId) {
  return enqueueStoreEvent(server.database, {
    eventId: randomUUID(),
    store: 'apple',
    environment: 'sandbox',
    storeKey: `scans_10:${transactionId}`,
    productType: 'pack',
  });
}

test('runs a job once per interval across instances', async () => {
  const job = { name: 'example', intervalMs: HOUR_MS, run: jest.fn() };
  const pollJob = () => runJobIfDue(server.dependencies, job, new AbortController().signal);

  await Promise.all([pollJob(), pollJob(), pollJob()]);
  advanceClock(HOUR_MS);
  await Promise.all([pollJob(), pollJob(), pollJob()]);

  expect(job.run).toHaveBeenCalledTimes(2);
});

test('processes the store events behind one that fails', async () => {
  jest
    .spyOn(server.dependencies.storeGateways.apple, 'fetchPurchase')
    .mockRejectedValueOnce(new Error('Timeout'));
  await enqueuePackEvent('1');
  await enqueuePackEvent('2');

  await server.runDueJobs();

  expect(await selectRows('purchases')).toHaveLength(1);
});

describe('purge', () => {
  test('keeps a result for a retry after 23 hours', async () => {
    await server.createClient().requestScan();

    advanceClock(23 * HOUR_MS);
    await server.runDueJobs();

    expect(await selectRows('scanRequests')).toMatchObject([{ result: { usedCredit: 'free' } }]);
  });

  test('clears a result and its image hash after 25 hours', async () => {
    await server.createClient().requestScan();

    advanceClock(25 * HOUR_MS);
    await server.runDueJobs();

    expect(await selectRows('scanRequests')).toMatchObject([
      { state: 'succeeded', result: null, imageHash: null },
    ]);
  });

  test('deletes the IP addresses of expired rate limits', async () => {
    await server.createClient().getBalance();

    advanceClock(2 * MINUTE_MS);
    await server.runDueJobs();

    expect(await selectRows('rateLimits')).toEqual([]);
  });

  test('deletes a processed store event after 31 days', async () => {
    await enqueuePackEvent('1');
    await server.runDueJobs();

    advanceClock(31 * DAY_MS);
    await server.runDueJobs();

    expect(await selectRows('storeEvents')).toEqual([]);
  });
});
