import { onlineManager, QueryClient } from '@tanstack/react-query';
import { SCAN_TIMEOUT_MS } from '@word-finder/contract';
import { createActor, SimulatedClock, waitFor } from 'xstate';

import { TEST_PHOTO } from '../../../../test/camera.fake';
import {
  createFailingRequest,
  createHangingRequest,
  createScanResponse,
} from '../../../../test/coachApi.fake';
import { createTestServices } from '../../../../test/createTestServices';
import { createTestGame } from '../../../../test/games';
import { boardScansTable } from '../../../database/boardScans';
import { gamesTable } from '../../../database/games';
import { scanCancellationsTable } from '../../../database/scanCancellations';
import { ApiError } from '../../../services/apiClient';
import { sendPendingCancellations } from '../../../services/sendPendingCancellations';
import { scanMachine } from './scanMachine';
import { createScan, deleteScan } from './scanStorage';

const REVIEWING = { analysing: 'reviewing' };
const DELIVERED_RESPONSE = { ...createScanResponse(), outcome: 'delivered' };

/** Lets the queued database writes, and the steps that follow each, finish. */
async function flushWrites({ database }) {
  for (let round = 0; round < 10; round++) {
    await database.write(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

async function getSavedScan(services) {
  await flushWrites(services);
  const [scan] = await boardScansTable.getRows(services.database);
  return scan;
}

/** Starts a machine on the saved scan, as the app does after a restart. */
async function resumeScan(services) {
  const clock = new SimulatedClock();
  const queryClient = new QueryClient({
    defaultOptions: { mutations: { gcTime: 0, retryDelay: 0 } },
  });
  const actor = createActor(scanMachine, {
    clock,
    input: { services, queryClient, scan: await getSavedScan(services) },
  }).start();
  await flushWrites(services);
  return {
    actor,
    clock,
    services,
    waitForState: (value) => waitFor(actor, (state) => state.matches(value)),
  };
}

async function startScan(coachApi = {}) {
  const services = await createTestServices({ coachApi });
  jest.spyOn(services.coachApi, 'scanBoard');
  jest.spyOn(services.coachApi, 'cancelScan');
  await createScan(services, TEST_PHOTO, createTestGame(''), 'en');
  return resumeScan(services);
}

function getRequestIds({ coachApi }) {
  return coachApi.scanBoard.mock.calls.map(([request]) => request.requestId);
}

function simulateFullDisk({ database }) {
  jest.spyOn(database.adapter, 'batch').mockRejectedValue(new Error('database or disk is full'));
}

afterEach(() => onlineManager.setOnline(true));

test('records the credit that a successful scan used', async () => {
  const { services } = await startScan();

  expect(await getSavedScan(services)).toMatchObject({ status: 'analysing', usedCredit: 'free' });
});

test('stays captured while the device is offline', async () => {
  onlineManager.setOnline(false);

  const { services } = await startScan();

  expect(await getSavedScan(services)).toMatchObject({ status: 'captured', requestId: null });
});

test('uploads when the connection returns', async () => {
  onlineManager.setOnline(false);
  const { services, waitForState } = await startScan();

  onlineManager.setOnline(true);
  await waitForState(REVIEWING);

  expect(getRequestIds(services)).toHaveLength(1);
});

test('reuses the requestId for a transport retry', async () => {
  const scanBoard = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('/scan', 'network'))
    .mockResolvedValue(createScanResponse());
  const { services, waitForState } = await startScan({ scanBoard });

  await waitForState(REVIEWING);

  const [firstId, secondId] = getRequestIds(services);
  expect(secondId).toBe(firstId);
});

test("takes a new requestId for the player's retry", async () => {
  const { actor, services } = await startScan({
    scanBoard: createFailingRequest('internal_error'),
  });

  actor.send({ type: 'RETRY' });
  await flushWrites(services);

  expect(new Set(getRequestIds(services)).size).toBe(2);
});

test('fails without a credit after a server error', async () => {
  const { services } = await startScan({ scanBoard: createFailingRequest('internal_error') });

  expect(await getSavedScan(services)).toMatchObject({
    status: 'failed',
    failure: 'error',
    usedCredit: null,
  });
});

test('requests a refund after the timeout', async () => {
  const { clock, services } = await startScan({ scanBoard: createHangingRequest() });

  clock.increment(SCAN_TIMEOUT_MS);

  expect(await getSavedScan(services)).toMatchObject({ status: 'failed', failure: 'timeout' });
  expect(services.coachApi.cancelScan).toHaveBeenCalledWith(getRequestIds(services)[0]);
});

test('sends no further scan before a pending cancellation succeeds', async () => {
  const { actor, services, waitForState } = await startScan({
    scanBoard: createHangingRequest(),
    cancelScan: createFailingRequest('network'),
  });
  actor.send({ type: 'CANCEL' });

  actor.send({ type: 'RETRY' });
  await waitForState('failed');

  expect(getRequestIds(services)).toHaveLength(1);
});

test('shows the board if the server delivers it instead of a refund', async () => {
  const { clock, services } = await startScan({
    scanBoard: createHangingRequest(),
    cancelScan: async () => DELIVERED_RESPONSE,
  });

  clock.increment(SCAN_TIMEOUT_MS);

  expect(await getSavedScan(services)).toMatchObject({ status: 'analysing', usedCredit: 'free' });
});

test('shows a board that was delivered in the background without another request', async () => {
  const { actor, services } = await startScan({
    scanBoard: createFailingRequest('internal_error'),
    cancelScan: createFailingRequest('network'),
  });
  actor.stop();
  services.coachApi.cancelScan.mockResolvedValueOnce(DELIVERED_RESPONSE);
  await sendPendingCancellations(services);

  const resumed = await resumeScan(services);

  expect(resumed.actor.getSnapshot().value).toEqual(REVIEWING);
});

test('deletes the delivered response of a confirmed scan', async () => {
  const { actor, services } = await startScan({
    scanBoard: createFailingRequest('internal_error'),
    cancelScan: async () => DELIVERED_RESPONSE,
  });

  actor.send({ type: 'CONFIRM' });
  await flushWrites(services);

  expect(await scanCancellationsTable.getRows(services.database)).toEqual([]);
});

test('shows a charged board even if the disk fills during the upload', async () => {
  let resolveScan;
  const { actor, services } = await startScan({
    scanBoard: () => new Promise((resolve) => (resolveScan = resolve)),
  });
  simulateFullDisk(services);

  resolveScan(createScanResponse());
  await flushWrites(services);

  expect(actor.getSnapshot().value).toEqual(REVIEWING);
});

test('resumes an interrupted upload with the same requestId', async () => {
  const { actor, services } = await startScan({ scanBoard: createHangingRequest() });
  actor.stop();

  await resumeScan(services);

  const [firstId, secondId] = getRequestIds(services);
  expect(secondId).toBe(firstId);
});

test('refunds an interrupted upload that the player deletes', async () => {
  const { actor, services } = await startScan({ scanBoard: createHangingRequest() });
  actor.stop();

  await deleteScan(services, await getSavedScan(services));
  await sendPendingCancellations(services);

  expect(services.coachApi.cancelScan).toHaveBeenCalledWith(getRequestIds(services)[0]);
});

test('resumes an interrupted review with its edits and without another upload', async () => {
  const { actor, services } = await startScan();
  actor.send({ type: 'EDIT', changes: { game: createTestGame('CUT') } });
  actor.stop();

  const resumed = await resumeScan(services);

  expect(resumed.actor.getSnapshot().context.scan.game).toEqual(createTestGame('CUT'));
  expect(getRequestIds(services)).toHaveLength(1);
});

test('saves the game of a confirmed scan', async () => {
  const { actor, services } = await startScan();

  actor.send({ type: 'CONFIRM' });

  const { id, status } = await getSavedScan(services);
  expect(status).toBe('done');
  expect(await gamesTable.getRows(services.database)).toMatchObject([{ scanId: id }]);
});

test('deletes the photo of a confirmed scan', async () => {
  const { actor, services } = await startScan();

  actor.send({ type: 'CONFIRM' });

  const { photo } = await getSavedScan(services);
  await expect(services.files.readBase64(photo.path)).rejects.toThrow('No file exists');
});

test('returns to the review if the game cannot be saved', async () => {
  const { actor, services } = await startScan();
  simulateFullDisk(services);

  actor.send({ type: 'CONFIRM' });
  await flushWrites(services);

  expect(actor.getSnapshot().value).toEqual(REVIEWING);
});
