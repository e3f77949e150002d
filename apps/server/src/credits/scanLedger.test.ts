import { randomUUID } from 'node:crypto';

import { advanceClock } from '../../test/clock';
import { createImageBase64 } from '../../test/images';
import { BOARD } from '../../test/recognitionWorker.fake.cjs';
import { setUpTestServer } from '../../test/testServer';
import { DAY_MS, HOUR_MS } from '../time';
import { SCAN_DEADLINE_MS } from './scanLedger';

const server = setUpTestServer();
const requestId = randomUUID();
let client;

beforeEach(() => {
  client = server.createClient();
});

async function voidScans(scanCount) {
  for (let index = 0; index < scanCount; index += 1) {
    const voidedRequestId = randomUUID();
    await client.requestScan({ requestId: voidedRequestId });
    await client.cancelScan(voidedRequestId);
  }
}

describe('retry', () => {
  test('returns the stored result without a second recognition', async () => {
    const firstResponse = await client.requestScan({ requestId });

    const secondResponse = await client.requestScan({ requestId });

    expect(secondResponse).toMatchObject({ status: 200, body: firstResponse.body });
    expect(server.dependencies.recognizer.recognizeBoard).toHaveBeenCalledTimes(1);
  });

  test('runs a failed scan again', async () => {
    server.dependencies.recognizer.recognizeBoard.mockRejectedValueOnce(new Error('Out of memory'));
    await client.requestScan({ requestId });

    const response = await client.requestScan({ requestId });

    expect(response.body.usedCredit).toBe('free');
  });

  test('rejects a known requestId with another image', async () => {
    await client.requestScan({ requestId });

    const response = await client.requestScan({
      requestId,
      imageBase64: createImageBase64('other'),
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'request_conflict' } });
  });

  test('asks the client to wait while its scan is running', async () => {
    let response;
    server.runDuringNextRecognition(async () => {
      response = await client.requestScan({ requestId });
    });

    await client.requestScan({ requestId });

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': '1' },
      body: { code: 'scan_in_progress' },
    });
  });
});

describe('deadline', () => {
  test('charges nothing for a result that arrives too late', async () => {
    server.runDuringNextRecognition(() => advanceClock(SCAN_DEADLINE_MS));

    const response = await client.requestScan();

    expect(response).toMatchObject({ status: 503, body: { code: 'scan_timeout' } });
    expect(await client.getBalance()).toMatchObject({ freeScanAvailable: true });
  });

  test('charges only the scan that replaces an overdue one', async () => {
    await client.purchaseProduct('scans_10');
    server.runDuringNextRecognition(async () => {
      advanceClock(SCAN_DEADLINE_MS);
      await client.requestScan();
    });

    const overdueResponse = await client.requestScan();

    expect(overdueResponse.body.code).toBe('scan_timeout');
    expect(await client.getBalance()).toMatchObject({ freeScanAvailable: false, packCredits: 10 });
  });

  test('gives an overdue attempt the result for which its retry was charged', async () => {
    server.runDuringNextRecognition(async () => {
      advanceClock(SCAN_DEADLINE_MS);
      await client.requestScan({ requestId });
    });

    const overdueResponse = await client.requestScan({ requestId });

    expect(overdueResponse.body).toMatchObject({ grid: BOARD.grid, usedCredit: 'free' });
  });
});

describe('cancellation', () => {
  test('blocks a scan that arrives after it', async () => {
    await client.cancelScan(requestId);

    const response = await client.requestScan({ requestId });

    expect(response).toMatchObject({ status: 409, body: { code: 'scan_cancelled' } });
  });

  test('stops a running scan from being charged', async () => {
    server.runDuringNextRecognition(() => client.cancelScan(requestId));

    const response = await client.requestScan({ requestId });

    expect(response.body.code).toBe('scan_cancelled');
    expect(await client.getBalance()).toMatchObject({ freeScanAvailable: true });
  });

  test('refunds the free scan after settlement', async () => {
    await client.requestScan({ requestId });

    const response = await client.cancelScan(requestId);

    expect(response.body).toEqual({
      outcome: 'cancelled',
      balance: expect.objectContaining({ freeScanAvailable: true }),
    });
  });

  test('refunds a pack credit once when it is repeated', async () => {
    await client.requestScan();
    await client.purchaseProduct('scans_10');
    await client.requestScan();
    await client.requestScan({ requestId });

    await client.cancelScan(requestId);
    const response = await client.cancelScan(requestId);

    expect(response.body.balance.packCredits).toBe(9);
  });

  test("leaves another install's scan with the same requestId charged", async () => {
    await client.requestScan({ requestId });

    await server.createClient().cancelScan(requestId);

    expect(await client.getBalance()).toMatchObject({ freeScanAvailable: false });
  });

  test('delivers the grid instead of a fourth refund in 24 hours', async () => {
    await voidScans(3);
    await client.requestScan({ requestId });

    const response = await client.cancelScan(requestId);

    expect(response.body).toMatchObject({
      outcome: 'delivered',
      ...BOARD,
      usedCredit: 'free',
      balance: { freeScanAvailable: false },
    });
  });

  test("does not count another install's refunds toward the limit", async () => {
    const otherClient = server.createClient();
    await voidScans(3);
    await otherClient.requestScan({ requestId });

    const response = await otherClient.cancelScan(requestId);

    expect(response.body.outcome).toBe('cancelled');
  });

  test('refunds again 24 hours after the third refund', async () => {
    await voidScans(3);
    advanceClock(DAY_MS);
    await client.requestScan({ requestId });

    const response = await client.cancelScan(requestId);

    expect(response.body.outcome).toBe('cancelled');
  });

  test('refunds past the limit if the app sends it after the result was purged', async () => {
    await client.requestScan();
    await client.purchaseProduct('scans_10');
    await client.requestScan({ requestId });
    advanceClock(25 * HOUR_MS);
    await server.runDueJobs();
    await voidScans(3);

    const response = await client.cancelScan(requestId);

    expect(response.body).toMatchObject({ outcome: 'cancelled', balance: { packCredits: 10 } });
  });
});
