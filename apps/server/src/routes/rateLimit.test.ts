import { advanceClock } from '../../test/clock';
import { setUpTestServer } from '../../test/testServer';
import { MINUTE_MS } from '../time';

const PROXY_ADDRESS = '192.0.2.100';
const CLIENT_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';
const OPTIONS = { rateLimitPerMinute: 2, trustedProxies: PROXY_ADDRESS };

const server = setUpTestServer();

function scanWithNewInstall(remoteAddress, headers) {
  return server.createClient({ remoteAddress, headers }).requestScan();
}

beforeEach(async () => {
  await server.startInstance(OPTIONS);
  await scanWithNewInstall(CLIENT_ADDRESS);
  await scanWithNewInstall(CLIENT_ADDRESS);
});

test('limits an address that uses a new installId for each request', async () => {
  const response = await scanWithNewInstall(CLIENT_ADDRESS);

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': '60' },
    body: { code: 'rate_limited', message: expect.stringContaining('2 requests per minute') },
  });
});

test('shares the count between instances', async () => {
  await server.startInstance(OPTIONS);

  expect(await scanWithNewInstall(CLIENT_ADDRESS)).toMatchObject({ status: 429 });
});

test('resets the count after a minute', async () => {
  advanceClock(MINUTE_MS);

  expect(await scanWithNewInstall(CLIENT_ADDRESS)).toMatchObject({ status: 200 });
});

test('counts each address separately', async () => {
  expect(await scanWithNewInstall(OTHER_ADDRESS)).toMatchObject({ status: 200 });
});

test('ignores X-Forwarded-For from an untrusted address', async () => {
  const response = await scanWithNewInstall(CLIENT_ADDRESS, { 'x-forwarded-for': OTHER_ADDRESS });

  expect(response.status).toBe(429);
});

test('uses the address that a trusted proxy appended to X-Forwarded-For', async () => {
  const headers = { 'x-forwarded-for': `${OTHER_ADDRESS}, ${CLIENT_ADDRESS}` };

  expect(await scanWithNewInstall(PROXY_ADDRESS, headers)).toMatchObject({ status: 429 });
});

test.each(['/health', '/ready'])('exempts %s', async (url) => {
  const response = await server.app.inject({ url, remoteAddress: CLIENT_ADDRESS });

  expect(response.statusCode).toBe(200);
});
