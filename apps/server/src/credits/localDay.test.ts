import { advanceClock, setClock } from '../../test/clock';
import { setUpTestServer } from '../../test/testServer';
import { HOUR_MS } from '../time';

const server = setUpTestServer();

test.each([
  [0, '2030-03-11T00:00:00.000Z'],
  [330, '2030-03-10T18:30:00.000Z'],
  [-480, '2030-03-11T08:00:00.000Z'],
  [840, '2030-03-11T10:00:00.000Z'],
])('reports the next midnight at offset %i as %s', async (utcOffsetMinutes, expectedTime) => {
  setClock('2030-03-10T12:00:00Z');

  const balance = await server.createClient().getBalance({ utcOffsetMinutes });

  expect(balance.nextFreeScanAt).toBe(expectedTime);
});

test('renews the free scan exactly at nextFreeScanAt', async () => {
  const client = server.createClient();
  const { body } = await client.requestScan({ utcOffsetMinutes: -300 });

  setClock(Date.parse(body.balance.nextFreeScanAt) - 1);
  const balanceBeforeMidnight = await client.getBalance({ utcOffsetMinutes: -300 });
  advanceClock(1);
  const balanceAtMidnight = await client.getBalance({ utcOffsetMinutes: -300 });

  expect(balanceBeforeMidnight.freeScanAvailable).toBe(false);
  expect(balanceAtMidnight.freeScanAvailable).toBe(true);
});

test('charges a scan that spans midnight to the day on which it started', async () => {
  setClock('2030-03-10T23:59:59Z');
  server.runDuringNextRecognition(() => setClock('2030-03-11T00:00:01Z'));

  const response = await server.createClient().requestScan();

  expect(response.body).toMatchObject({ usedCredit: 'free', balance: { freeScanAvailable: true } });
});

test('gives one free scan on the 25-hour day that ends daylight saving time', async () => {
  const client = server.createClient();
  setClock('2030-10-27T00:10:00+02:00');
  await client.requestScan({ utcOffsetMinutes: 120 });

  setClock('2030-10-27T23:50:00+01:00');
  const response = await client.requestScan({ utcOffsetMinutes: 60 });

  expect(response.body.code).toBe('no_credit');
});

test("ignores the date of the device's clock", async () => {
  const client = server.createClient({ headers: { date: 'Wed, 01 Jan 2031 12:00:00 GMT' } });
  await client.requestScan();

  const response = await client.requestScan({ localDate: '2031-01-01' });

  expect(response.body.code).toBe('no_credit');
});

test('gives 32 free scans in 30 days to an install that keeps changing its offset', async () => {
  const client = server.createClient();
  setClock('2030-03-01T00:00:00Z');

  let freeScanCount = 0;
  while (Date.now() < Date.parse('2030-03-31T00:00:00Z')) {
    for (const utcOffsetMinutes of [-720, 0, 840]) {
      const response = await client.requestScan({ utcOffsetMinutes });
      freeScanCount += response.status === 200 ? 1 : 0;
    }
    advanceClock(12 * HOUR_MS);
  }

  expect(freeScanCount).toBe(32);
});
