import type { StoreProduct } from '@/services/BillingService';

import type { SubscriptionEvent } from '../server/protocol';

/**
 * - `stall` succeeds after a long wait.
 * - `defer` reports a pending payment, and approves it later.
 * - `interrupt` charges and never answers, as if the app were killed.
 */
export type PurchaseDecision = 'succeed' | 'cancel' | 'fail' | 'stall' | 'defer' | 'interrupt';

/** The fake store's user interface: a modal in development, and scripted answers in tests. */
export interface StoreSheet {
  askPurchaseDecision: (product: StoreProduct) => Promise<PurchaseDecision>;
  /** Resolves to `null` if the page is closed without a change. */
  askSubscriptionEvent: () => Promise<SubscriptionEvent | null>;
}
