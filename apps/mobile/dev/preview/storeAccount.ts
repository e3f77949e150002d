import type { FakeStoreAccount } from '../storeClient.fake';
import { getControl } from './controls';

const STORAGE_KEY = 'storePurchases';

export const browserStoreAccount: FakeStoreAccount = {
  getOutcome: () => getControl('storeOutcome'),
  getPurchases: () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]'),
  setPurchases: (purchases) => localStorage.setItem(STORAGE_KEY, JSON.stringify(purchases)),
};
