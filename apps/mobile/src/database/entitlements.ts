import { defineTable } from './defineTable';

/** The device's cache of the server's ledger. Times are epoch milliseconds. */
export interface Entitlement {
  id: string;
  subscriptionActive: boolean;
  expiresAt: number | null;
  packCredits: number;
  lastSyncedAt: number;
}

export const entitlementsTable = defineTable<Entitlement>('entitlements', {
  subscriptionActive: { type: 'boolean' },
  expiresAt: { type: 'number', isOptional: true },
  packCredits: { type: 'number' },
  lastSyncedAt: { type: 'number' },
});
