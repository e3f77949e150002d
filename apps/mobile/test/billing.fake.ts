import {
  createFakeStoreClient,
  type FakePurchase,
  type FakeStoreAccount,
} from '../dev/storeClient.fake';

export { createBalance, createFakeBilling } from '../dev/billing.fake';

/** Returns a store client, and its account as a mutable object. */
export function createMemoryStore() {
  const account = {
    outcome: 'purchased' as ReturnType<FakeStoreAccount['getOutcome']>,
    purchases: [] as FakePurchase[],
  };
  const storeClient = createFakeStoreClient({
    getOutcome: () => account.outcome,
    getPurchases: () => account.purchases,
    setPurchases: (purchases) => Object.assign(account, { purchases }),
  });
  return { account, storeClient };
}
