import { once } from 'node:events';
import net from 'node:net';

import { spawnServer } from '../test/serverProcess';
import { createHttpClient } from '../test/testClient';
import { generateDatabaseUrl } from '../test/testDatabase';
import { dropDatabase } from './databaseAdministration';

test('creates a missing database and accepts a fake receipt', async () => {
  const databaseUrl = generateDatabaseUrl().href;
  const serverProcess = spawnServer('dev/main.ts', {
    DATABASE_URL: databaseUrl,
    RECOGNITION_WORKER_COUNT: '1',
  });

  try {
    const client = createHttpClient(await serverProcess.waitForUrl());
    const response = await client.purchaseProduct('scans_10');

    expect(response.body.balance.packCredits).toBe(10);
  } finally {
    serverProcess.sendSignal('SIGKILL');
    await serverProcess.exitCode;
    await dropDatabase(databaseUrl);
  }
});

test('prints one line without the password and exits with 0 if PostgreSQL is down', async () => {
  const listener = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const host = `127.0.0.1:${listener.address().port}`;

  const serverProcess = spawnServer('dev/main.ts', {
    DATABASE_URL: `postgres://user:secret@${host}/word_finder`,
  });
  const exitCode = await serverProcess.exitCode;
  listener.close();

  expect(exitCode).toBe(0);
  expect(serverProcess.getOutput().trim().split('\n')).toEqual([
    expect.stringContaining(`Cannot use PostgreSQL at ${host}`),
  ]);
  expect(serverProcess.getOutput()).not.toContain('secret');
});
