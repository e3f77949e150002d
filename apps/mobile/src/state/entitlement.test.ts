import { getCredits } from './entitlement';

const DAY_MS = 86_400_000;

test.each([
  [7 * DAY_MS, true],
  [7 * DAY_MS + 1, false],
])('%d ms after the last refresh, the cached subscription holds: %s', (elapsedMs, expected) => {
  const entitlement = {
    subscriptionActive: true,
    expiresAt: DAY_MS,
    packCredits: 0,
    lastSyncedAt: 0,
  };

  expect(getCredits({ entitlement }, elapsedMs).isSubscriber).toBe(expected);
});

test('never expires pack credits', () => {
  const entitlement = { subscriptionActive: false, packCredits: 3, lastSyncedAt: 0 };

  expect(getCredits({ entitlement }, 1000 * DAY_MS).packCredits).toBe(3);
});

test.each([
  ['2027-03-01T23:59:59', false],
  ['2027-03-02T00:00:00', true],
])('at local time %s, the free scan is available again: %s', (localTime, expected) => {
  const allowance = { date: '2027-03-01', freeUsed: true };

  expect(getCredits({ allowance }, Date.parse(localTime)).hasFreeScan).toBe(expected);
});

test.each([
  [{ subscriptionActive: true, packCredits: 0 }, true],
  [{ subscriptionActive: false, packCredits: 1 }, true],
  [{ subscriptionActive: false, packCredits: 0 }, false],
])('after the free scan, %j permits another: %s', (balance, expected) => {
  const time = Date.parse('2027-03-01T12:00:00');
  const allowance = { date: '2027-03-01', freeUsed: true };

  expect(
    getCredits({ entitlement: { ...balance, lastSyncedAt: time }, allowance }, time).canScan,
  ).toBe(expected);
});
