import sharp from 'sharp';

import { createImageBase64 } from '../../test/images';
import { FAKE_WORKER_PATH } from '../../test/recognitionWorker.fake.cjs';
import { setUpTestServer } from '../../test/testServer';
import { createRecognitionPool, QUEUE_LENGTH_PER_WORKER } from './recognitionPool';

const BLOCKING_TASK = { imageBytes: Buffer.from('block'), language: 'en' };

const server = setUpTestServer();
let pool;

afterEach(() => pool.close());

test('runs the real recognition in a worker thread', async () => {
  pool = createRecognitionPool(1);
  const blankImage = await sharp({
    create: { width: 600, height: 600, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();

  const result = await pool.recognizeBoard({ imageBytes: blankImage, language: 'en' });

  expect(result).toEqual({ status: 'refused', reason: 'noBoard' });
});

describe('with one fake worker', () => {
  let timeoutController;

  function startBlockingTask() {
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
    return pool.recognizeBoard(BLOCKING_TASK);
  }

  afterEach(() => jest.restoreAllMocks());

  beforeEach(async () => {
    timeoutController = new AbortController();
    pool = createRecognitionPool(1, FAKE_WORKER_PATH);
    server.dependencies.recognizer = pool;
    // Waits for the worker to start.
    await server.createClient().requestScan();
  });

  test('replaces a crashed worker and charges nothing for its scan', async () => {
    const client = server.createClient();

    const crashedScan = await client.requestScan({ imageBase64: createImageBase64('crash') });
    const nextScan = await client.requestScan();

    expect(crashedScan.body.code).toBe('internal_error');
    expect(nextScan.body.usedCredit).toBe('free');
  });

  test('replaces a blocked worker when its task times out', async () => {
    const blockedTask = startBlockingTask();

    timeoutController.abort();

    await expect(blockedTask).rejects.toMatchObject({ name: 'AbortError' });
    expect(await server.createClient().requestScan()).toMatchObject({ status: 200 });
  });

  describe('and a full queue', () => {
    let blockedTasks;

    beforeEach(() => {
      blockedTasks = Promise.allSettled(
        Array.from({ length: 1 + QUEUE_LENGTH_PER_WORKER }, startBlockingTask),
      );
    });

    afterEach(async () => {
      timeoutController.abort();
      await blockedTasks;
    });

    test('answers 429 before it parses the body', async () => {
      const response = await server.post('/scan', {});

      expect(response).toMatchObject({
        status: 429,
        headers: { 'retry-after': '1' },
        body: { code: 'server_busy' },
      });
    });

    test('rejects a task whose request arrived before the queue filled', async () => {
      const task = pool.recognizeBoard(BLOCKING_TASK);

      await expect(task).rejects.toMatchObject({ code: 'server_busy' });
    });
  });
});
