import { randomUUID } from 'node:crypto';

import { MAX_IMAGE_BASE64_LENGTH, scanRequestSchema } from '@word-finder/contract';
import { LANGUAGE_CODES } from '@word-finder/engine/rules';

import { setUpTestServer } from '../test/testServer';
import { openDatabase } from './database/database';

const server = setUpTestServer();

describe('validation', () => {
  test.each([
    ['installId', undefined],
    ['installId', 'my-phone'],
    ['requestId', 42],
    ['language', 'xx'],
    ['utcOffsetMinutes', -721],
    ['utcOffsetMinutes', 841],
    ['utcOffsetMinutes', '60'],
    ['imageBase64', ''],
  ])('names %s when a scan sets it to %j', async (fieldName, value) => {
    const response = await server.createClient().requestScan({ [fieldName]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', message: expect.stringContaining(fieldName) },
    });
  });

  test.each([
    ['store', ['other', 'scans_10', 'token']],
    ['productId', ['apple', 'scans_1000', 'token']],
    ['receipt', ['apple', 'scans_10', 'A'.repeat(20_001)]],
  ])('names an invalid %s of a purchase', async (fieldName, values) => {
    const response = await server.createClient().submitReceipt(...values);

    expect(response.body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(fieldName),
    });
  });

  test('names the field and the limit of an image that is slightly too long', async () => {
    const imageBase64 = 'A'.repeat(MAX_IMAGE_BASE64_LENGTH + 1);

    const response = await server.createClient().requestScan({ imageBase64 });

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(/imageBase64.*8000000/);
  });

  test.each([
    ['/scan', 8_100_000],
    ['/balance', 100_000],
  ])('names the body limit of %s', async (path, limit) => {
    const response = await server.post(path, { padding: 'A'.repeat(limit) });

    expect(response).toMatchObject({
      status: 413,
      body: { code: 'request_too_large', message: expect.stringContaining(`${limit} bytes`) },
    });
  });

  test.each([
    ['application/json', '{"installId":', 400],
    ['application/json', '', 400],
    ['text/plain', '{}', 415],
  ])(
    'asks for JSON when Content-Type is %s and the body is %j',
    async (contentType, body, status) => {
      const response = await server.post('/balance', body, {
        headers: { 'content-type': contentType },
      });

      expect(response).toMatchObject({
        status,
        body: { message: expect.stringContaining('application/json') },
      });
    },
  );

  test('answers an unknown path with not_found', async () => {
    const response = await server.post('/unknown', {});

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  test('accepts the same languages as the engine', () => {
    expect(scanRequestSchema.shape.language.options).toEqual(LANGUAGE_CODES);
  });
});

test('lists each route in the OpenAPI document', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();

  expect(Object.keys(paths).sort()).toEqual([
    '/balance',
    '/health',
    '/notifications/apple',
    '/notifications/google',
    '/parse',
    '/purchases',
    '/ready',
    '/scan',
    '/scan/cancel',
  ]);
});

test("derives a route's OpenAPI schema from the contract", async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();

  expect(paths['/scan'].post.requestBody.content['application/json'].schema.required).toContain(
    'imageBase64',
  );
});

test('is ready while the database responds', async () => {
  expect(await server.app.inject('/ready')).toMatchObject({ statusCode: 200 });
});

describe('without a database', () => {
  beforeEach(async () => {
    const url = new URL(server.databaseUrl);
    url.pathname += '_missing';
    server.dependencies.database = openDatabase(url.href, server.dependencies.logger);
    await server.startInstance();
  });

  test('is healthy but not ready', async () => {
    expect(await server.app.inject('/health')).toMatchObject({ statusCode: 200 });
    expect(await server.app.inject('/ready')).toMatchObject({ statusCode: 503 });
  });

  test('asks the client to retry', async () => {
    const response = await server.createClient().requestScan();

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });
});

describe('log', () => {
  test('records the route and the error code of a request', async () => {
    await server.post('/scan', {});

    expect(server.getLogText()).toMatch(/"route":"\/scan".*"code":"invalid_request"/s);
  });

  test('omits the query string, an unknown path and the IP address', async () => {
    const installId = randomUUID();

    await server.post(`/balance?installId=${installId}`, {}, { remoteAddress: '192.0.2.1' });
    await server.post(`/balance/${installId}`, {});

    expect(server.getLogText()).not.toContain(installId);
    expect(server.getLogText()).not.toContain('192.0.2.1');
  });

  test("omits an error's custom properties", async () => {
    const error = Object.assign(new Error('Insert failed'), { detail: 'row values' });
    server.dependencies.recognizer.recognizeBoard.mockRejectedValue(error);

    await server.createClient().requestScan();

    expect(server.getLogText()).not.toContain('row values');
  });
});
