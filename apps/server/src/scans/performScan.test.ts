import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { sql } from 'kysely';

import { createImageBase64, createImageWithDeclaredSize } from '../../test/images';
import { BOARD } from '../../test/recognitionWorker.fake.cjs';
import { createHttpClient } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';
import { waitUntil } from '../../test/waitUntil';
import { MAX_IMAGE_PIXELS } from '../recognition/imageValidation';

const server = setUpTestServer();
let client;

beforeEach(() => {
  client = server.createClient();
});

test('returns the reading, the used credit and the new balance', async () => {
  const response = await client.requestScan();

  expect(response.body).toMatchObject({
    ...BOARD,
    usedCredit: 'free',
    balance: { freeScanAvailable: false },
  });
});

test('passes the decoded image and the language to the recognizer', async () => {
  const imageBase64 = createImageBase64();

  await client.requestScan({ imageBase64, language: 'es' });

  expect(server.dependencies.recognizer.recognizeBoard).toHaveBeenCalledWith({
    imageBytes: Buffer.from(imageBase64, 'base64'),
    language: 'es',
  });
});

describe('failure', () => {
  test.each([
    ['noBoard', 'no_board'],
    ['boardCutOff', 'board_cut_off'],
    ['tooBlurred', 'too_blurred'],
    ['corruptImage', 'invalid_image'],
  ])('reports the refusal %s as %s and charges nothing', async (reason, code) => {
    server.dependencies.recognizer.recognizeBoard.mockResolvedValue({ status: 'refused', reason });

    const response = await client.requestScan();

    expect(response).toMatchObject({ status: 422, body: { code } });
    expect(await client.getBalance()).toMatchObject({ freeScanAvailable: true });
  });

  test("logs a recognizer's error and hides it from the client", async () => {
    server.dependencies.recognizer.recognizeBoard.mockRejectedValue(new Error('Out of memory'));

    const response = await client.requestScan();

    expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect(response.body.message).not.toContain('Out of memory');
    expect(server.getLogText()).toContain('Out of memory');
  });
});

describe('image validation', () => {
  test.each([
    ['text that is not base64', 'not base64!'],
    ['a data URL', `data:image/png;base64,${createImageBase64()}`],
    ['an SVG file', btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated file', createImageBase64().slice(0, 24)],
  ])('rejects %s', async (_description, imageBase64) => {
    const response = await client.requestScan({ imageBase64 });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'invalid_image', message: expect.stringContaining('imageBase64') },
    });
  });

  test('rejects a small file that would decompress to too many pixels', async () => {
    const response = await client.requestScan({ imageBase64: createImageWithDeclaredSize(30_000) });

    expect(response.status).toBe(413);
    expect(response.body.message).toContain(`${MAX_IMAGE_PIXELS} pixels`);
  });
});

describe('database fault at commit', () => {
  afterEach(() => sql`DROP FUNCTION inject_fault CASCADE`.execute(server.database));

  test.each([
    ['a rollback', "RAISE 'Injected fault'"],
    ['a lost connection', 'PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(10)'],
  ])('%s charges nothing', async (_description, faultStatement) => {
    await sql`
      CREATE FUNCTION inject_fault() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN ${sql.raw(faultStatement)}; RETURN NULL; END $$;
      CREATE CONSTRAINT TRIGGER fault AFTER INSERT ON scan_charges INITIALLY DEFERRED
        FOR EACH ROW EXECUTE FUNCTION inject_fault()
    `.execute(server.database);

    const response = await client.requestScan();

    expect(response.body.code).toBe('internal_error');
    expect(await client.getBalance()).toMatchObject({ freeScanAvailable: true });
  });
});

describe('network fault', () => {
  let serverUrl;

  beforeEach(async () => {
    serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  });

  test('a retry receives the result whose response was dropped', async () => {
    const fields = { installId: client.installId, requestId: randomUUID() };
    const connection = new AbortController();
    server.runDuringNextRecognition(() => connection.abort());
    await Promise.allSettled([createHttpClient(serverUrl, connection.signal).requestScan(fields)]);
    await waitUntil(async () => !(await client.getBalance()).freeScanAvailable);

    const response = await client.requestScan(fields);

    expect(response.body).toMatchObject({ grid: BOARD.grid, usedCredit: 'free' });
  });

  test('a stalled upload does not block the next scan of its install', async () => {
    const headers = { 'content-type': 'application/json', 'content-length': 100_000 };
    const upload = http.request(`${serverUrl}/scan`, { method: 'POST', headers });
    upload.write(`{"installId":"${client.installId}","imageBase64":"`);
    await once(server.app.server, 'request');

    const response = await client.requestScan();
    await once(upload.destroy(), 'error');

    expect(response.body.usedCredit).toBe('free');
  });
});
