import type { BillingProductId, Receipt, Store } from '@/domain/billing';

export interface StoreProduct<ProductId extends BillingProductId = BillingProductId> {
  productId: ProductId;
  /** As the store formats it, in the currency of the store account. */
  displayPrice: string;
  /** `null` if the store account pays in another currency. */
  priceKrw: number | null;
}

/** `pending`: the store awaits an approval or a payment, and then calls `onEntitlementChange`. */
export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' };

/**
 * The app store's billing, for the store account of this device. A failure is an `ActionError`
 * with the code `billing-unavailable`, `store-unreachable` or `purchase-failed`.
 */
export interface BillingService {
  store: Store;
  getProducts(): Promise<StoreProduct[]>;
  /** `accountToken` binds the transaction to one Madang account. The transaction stays unfinished. */
  purchase(productId: BillingProductId, accountToken: string): Promise<PurchaseResult>;
  /** Synchronizes with the store, which can ask for a password, and returns the active subscriptions. */
  restore(): Promise<Receipt[]>;
  /** Reports a transaction that arrived outside `purchase`. Returns the unsubscribe function. */
  onEntitlementChange(listener: () => void): () => void;
  /** The active subscriptions that the device knows of. Never shows a prompt. */
  listActiveReceipts(): Promise<Receipt[]>;
  /** The store keeps each transaction, across launches, until `finishTransaction`. */
  listUnfinishedReceipts(): Promise<Receipt[]>;
  /** Idempotent. */
  finishTransaction(receipt: Receipt): Promise<void>;
  /** Opens the store's subscription page, and resolves when the user has returned to the app. */
  manageSubscription(): Promise<void>;
}
