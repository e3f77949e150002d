import type { ProductId, Store } from '@word-finder/contract';

import type { PurchaseReference } from '../database/schema';

/** The state of a purchase, as its store reported it at `observedAt`. */
export interface StorePurchase {
  reference: PurchaseReference;
  productId: ProductId;
  observedAt: Date;
  isTest: boolean;
  /** The store awaits payment. */
  isPending: boolean;
  /** The account token of the install that made the purchase, if the app passed one. */
  accountToken: string | null;
  /** Whether an install that presents the receipt gains access to the purchase. */
  isRestorable: boolean;
  /** Whether the store refunds the purchase unless `finalizePurchase` is called. */
  needsFinalization: boolean;
  pack?: { creditsGranted: number; creditsRevoked: number };
  subscription?: {
    /** Includes any grace period. `null` in a state that grants nothing. */
    entitledUntil: Date | null;
    /** Whether the subscription can still renew, recover or resume without a new purchase. */
    isOngoing: boolean;
    /** The subscription that this one supersedes, which then grants nothing. */
    replacedStoreKey?: string;
  };
}

/** Reports that a purchase has changed. Its new state is always fetched from the store. */
export interface StoreEvent extends PurchaseReference {
  eventId: string;
}

/**
 * The operations of one store. They throw an `ApiError`: `store_unavailable` if a retry can
 * succeed, and otherwise `invalid_receipt` or, for a notification, `unauthorized`.
 */
export interface StoreGateway {
  /** Returns the purchase that `receipt` identifies. The state in a receipt may be outdated. */
  verifyReceipt(receipt: string, productId: ProductId): Promise<PurchaseReference>;
  /** Returns `null` for a notification that concerns no purchase. */
  verifyNotification(payload: string, authorizationHeader?: string): Promise<StoreEvent | null>;
  fetchPurchase(reference: PurchaseReference): Promise<StorePurchase>;
  finalizePurchase(purchase: StorePurchase): Promise<void>;
  /** Lists the changes since `startDate` whose notifications may not have arrived. */
  listMissedEvents(startDate: Date): AsyncIterable<StoreEvent>;
}

export type StoreGateways = Record<Store, StoreGateway>;
