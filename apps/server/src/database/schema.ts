import type { BoardReading, CreditSource, ProductId, Store } from '@word-finder/contract';
import type { Generated } from 'kysely';

export interface ScanResult extends BoardReading {
  usedCredit: CreditSource;
}

/** Identifies a purchase at its store. */
export interface PurchaseReference {
  store: Store;
  /** Selects the App Store's endpoint. Google Play has only `production`. */
  environment: 'production' | 'sandbox';
  /**
   * App Store: a pack's `transactionId` or a subscription's `originalTransactionId`.
   * Google Play: the purchase token.
   */
  storeKey: string;
  productType: 'pack' | 'subscription';
}

interface InstallTable {
  /** The SHA-256 hash of `installId`. */
  installHash: string;
  accountToken: Generated<string>;
  createdAt: Generated<Date>;
}

interface PurchaseTable extends PurchaseReference {
  id: Generated<string>;
  productId: ProductId;
  isTest: boolean;
  creditsGranted: number;
  creditsRevoked: number;
  creditsUsed: Generated<number>;
  /** In the past if the store has not been queried since the subscription's period ended. */
  entitledUntil: Date | null;
  replacedStoreKey: string | null;
  observedAt: Date;
  nextRefreshAt: Date | null;
}

interface PurchaseLinkTable {
  installHash: string;
  purchaseId: string;
}

export interface ScanRequestTable {
  installHash: string;
  requestId: string;
  state: 'running' | 'succeeded' | 'failed' | 'cancelled';
  deadlineAt: Date;
  /** `null` once purged, as is `result`. */
  imageHash: string | null;
  result: ScanResult | null;
}

interface ScanChargeTable {
  installHash: string;
  requestId: string;
  creditSource: CreditSource;
  purchaseId: string | null;
  localDate: string;
  chargedAt: Date;
  voidedAt: Date | null;
}

interface StoreEventTable extends PurchaseReference {
  eventId: string;
  receivedAt: Date;
  /** `null` once the event is processed. */
  nextAttemptAt: Date | null;
}

interface ScheduledJobTable {
  name: string;
  nextRunAt: Date;
}

interface RateLimitTable {
  key: string;
  hitCount: number;
  expiresAt: Date;
}

export interface Schema {
  installs: InstallTable;
  purchases: PurchaseTable;
  purchaseLinks: PurchaseLinkTable;
  scanRequests: ScanRequestTable;
  scanCharges: ScanChargeTable;
  storeEvents: StoreEventTable;
  scheduledJobs: ScheduledJobTable;
  rateLimits: RateLimitTable;
}
