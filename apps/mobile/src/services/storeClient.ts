import type { ProductId } from '@word-finder/contract';

export interface Product {
  id: ProductId;
  /** The price as the store formats it. */
  displayPrice: string;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

export interface StoreTransaction {
  productId: ProductId;
  /** The signed transaction on iOS, and the purchase token on Android. */
  receipt: string;
  /** Stops the store from redelivering it. Call it only after the server has recorded `receipt`. */
  finishTransaction(): Promise<void>;
}

export type StorePurchaseOutcome =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' }
  | { status: 'refused'; storeMessage: string };

/** The platform's billing API. It decides no entitlement. */
export interface StoreClient {
  store: 'apple' | 'google';
  getProducts(): Promise<Product[]>;
  requestPurchase(productId: ProductId, accountToken: string): Promise<StorePurchaseOutcome>;
  getUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** May prompt for the store account's password, so call it only on a tap. */
  restoreTransactions(): Promise<StoreTransaction[]>;
  /**
   * Reports transactions that complete outside `requestPurchase`, such as an approved pending
   * purchase or a renewal. Returns the unsubscribe function.
   */
  subscribeToTransactions(listener: (transaction: StoreTransaction) => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
