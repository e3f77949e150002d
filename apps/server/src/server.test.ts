import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { setClock } from '../test/clock';
import { createImageBase64 } from '../test/images';
import { spawnServer } from '../test/serverProcess';
import { createHttpClient } from '../test/testClient';
import { setUpTestServer } from '../test/testServer';
import { waitUntil } from '../test/waitUntil';

const survivingServer = setUpTestServer();
let serverProcess;
let client;

beforeEach(async () => {
  serverProcess = spawnServer('test/main.ts', {
    DATABASE_URL: survivingServer.databaseUrl,
    LOG_LEVEL: 'info',
  });
  client = createHttpClient(await serverProcess.waitForUrl());
});

afterEach(killServerProcess);

async function killServerProcess() {
  serverProcess.sendSignal('SIGKILL');
  await serverProcess.exitCode;
}

function findScanRequest() {
  return survivingServer.database.selectFrom('scanRequests').selectAll().executeTakeFirst();
}

test('another instance completes a scan whose instance was killed during recognition', async () => {
  const fields = {
    installId: client.installId,
    requestId: randomUUID(),
    imageBase64: createImageBase64('block'),
  };
  await Promise.allSettled([
    client.requestScan(fields),
    waitUntil(findScanRequest).then(killServerProcess),
  ]);
  setClock((await findScanRequest()).deadlineAt);

  const response = await survivingServer.createClient().requestScan(fields);

  expect(response.body.usedCredit).toBe('free');
});

test('another instance returns the result of an instance that was killed after its commit', async () => {
  const fields = { installId: client.installId, requestId: randomUUID() };
  await client.requestScan(fields);
  await killServerProcess();

  const response = await survivingServer.createClient().requestScan(fields);

  expect(response.body.usedCredit).toBe('free');
  expect(survivingServer.dependencies.recognizer.recognizeBoard).not.toHaveBeenCalled();
});

test('finishes a scan in progress and exits on SIGTERM', async () => {
  let pendingScan;
  await survivingServer.database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE scan_charges IN SHARE MODE`.execute(transaction);
    pendingScan = client.requestScan();
    await waitUntil(findScanRequest);

    serverProcess.sendSignal('SIGTERM');
    await waitUntil(() => serverProcess.getOutput().includes('Shutting down'));
  });

  expect(await pendingScan).toMatchObject({ status: 200 });
  expect(await serverProcess.exitCode).toBe(0);
});
