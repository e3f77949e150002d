import { firstValueFrom } from 'rxjs';

import { createLokiDatabase } from '../../dev/database.fake';
import { createBalance, createMemoryStore } from '../../test/billing.fake';
import { observeBalance } from '../database/balance';
import { ApiError } from './apiClient';
import { createBilling } from './billing';

/** The server grants 10 credits for each distinct receipt, and fails the paths in `failures`. */
function createFixture() {
  const { account, storeClient } = createMemoryStore();
  const database = createLokiDatabase({ isPersistent: false });
  const receipts = new Set();
  const failures = new Map();
  const apiClient = {
    postJson: jest.fn(async (path, { receipt }) => {
      if (failures.has(path)) {
        throw new ApiError(path, failures.get(path));
      }
      if (path === '/balance') {
        return createBalance({ packCredits: 10 * receipts.size });
      }
      receipts.add(receipt);
      return { status: 'recorded', balance: createBalance({ packCredits: 10 * receipts.size }) };
    }),
  };

  return {
    account,
    apiClient,
    database,
    failures,
    storeClient,
    billing: createBilling({ apiClient, storeClient, database }),
    getCachedCredits: async () =>
      (await firstValueFrom(observeBalance(database))).entitlement.packCredits,
  };
}

test('caches the balance of a purchase', async () => {
  const { billing, getCachedCredits } = createFixture();

  await billing.purchaseProduct('scans_10');

  expect(await getCachedCredits()).toBe(10);
});

test('finishes a transaction that the server has recorded', async () => {
  const { billing, account } = createFixture();

  await billing.purchaseProduct('scans_10');

  expect(account.purchases).toMatchObject([{ state: 'finished' }]);
});

test('starts no purchase while the server is unreachable', async () => {
  const { billing, account, failures } = createFixture();
  failures.set('/balance', 'network');

  await expect(billing.purchaseProduct('scans_10')).rejects.toThrow(ApiError);

  expect(account.purchases).toEqual([]);
});

test.each([
  ['network', 'undelivered'],
  ['store_unavailable', 'undelivered'],
  ['invalid_receipt', 'unverified'],
])('leaves the transaction unfinished after the failure %s', async (code, expectedStatus) => {
  const { billing, account, failures } = createFixture();
  failures.set('/purchases', code);

  expect(await billing.purchaseProduct('scans_10')).toEqual({ status: expectedStatus });
  expect(account.purchases).toMatchObject([{ state: 'unfinished' }]);
});

test('leaves a transaction unfinished while the server reports it as pending', async () => {
  const { billing, account, apiClient } = createFixture();
  apiClient.postJson
    .mockResolvedValueOnce(createBalance())
    .mockResolvedValueOnce({ status: 'pending', balance: createBalance() });

  await billing.purchaseProduct('scans_10');

  expect(account.purchases).toMatchObject([{ state: 'unfinished' }]);
});

test('delivers the purchase of a killed app once', async () => {
  const { billing, storeClient, apiClient, getCachedCredits } = createFixture();
  await storeClient.requestPurchase('scans_10');

  await billing.deliverUnfinishedPurchases();
  await billing.deliverUnfinishedPurchases();

  expect(await getCachedCredits()).toBe(10);
  expect(apiClient.postJson).toHaveBeenCalledTimes(1);
});

test('rejects while a paid purchase cannot be delivered', async () => {
  const { billing, storeClient, failures } = createFixture();
  await storeClient.requestPurchase('scans_10');
  failures.set('/purchases', 'network');

  await expect(billing.deliverUnfinishedPurchases()).rejects.toThrow(ApiError);
});

test.each(['pending', 'cancelled', 'refused'])(
  'grants nothing for a %s purchase',
  async (status) => {
    const { billing, account, getCachedCredits } = createFixture();
    account.outcome = status;

    expect(await billing.purchaseProduct('scans_10')).toMatchObject({ status });
    expect(await getCachedCredits()).toBe(0);
  },
);

test('does not let a slow refresh overwrite the balance of a purchase', async () => {
  const { billing, storeClient, apiClient, getCachedCredits } = createFixture();
  await storeClient.requestPurchase('scans_10');
  apiClient.postJson.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 50, createBalance())),
  );

  await Promise.all([billing.getEntitlement(), billing.deliverUnfinishedPurchases()]);

  expect(await getCachedCredits()).toBe(10);
});

test('reports that an account without purchases has nothing to restore', async () => {
  expect(await createFixture().billing.restorePurchases()).toEqual({ status: 'nothingToRestore' });
});
