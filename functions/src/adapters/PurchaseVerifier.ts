import * as z from 'zod';

import { packProductIdSchema, planProductIdSchema, type Receipt } from '@/domain/billing';
import { timestampSchema } from '@/domain/documents';

const verifiedPurchaseSchema = z.object({
  /** Unique in its store. A subscription keeps it through its renewals. */
  id: z.string(),
  /** The token that the app passed to the store with the purchase. */
  accountToken: z.string().nullable(),
  /** Google Play refunds a purchase that stays unacknowledged for three days. */
  isAcknowledged: z.boolean(),
  /** A sandbox or license tester's purchase, for which nobody paid. */
  isTest: z.boolean(),
});

const verifiedPackSchema = verifiedPurchaseSchema.extend({
  kind: z.literal('pack'),
  productId: packProductIdSchema,
  /** The units that are paid for: 0 after a cancellation or a full refund. */
  quantity: z.int().nonnegative(),
});
export type VerifiedPack = z.infer<typeof verifiedPackSchema>;

const verifiedSubscriptionSchema = verifiedPurchaseSchema.extend({
  kind: z.literal('subscription'),
  productId: planProductIdSchema,
  purchasedAt: timestampSchema,
  /** The end of access, which a grace period extends. */
  expiresAt: timestampSchema,
  /** The store says that access has ended, whatever `expiresAt` is: revoked, on hold or paused. */
  hasEnded: z.boolean(),
  willRenew: z.boolean(),
  pendingProductId: planProductIdSchema.nullable(),
  hasPaymentIssue: z.boolean(),
  /** The `id` of a subscription that this one replaced, which must grant nothing any more. */
  replacedId: z.string().nullable(),
});
export type VerifiedSubscription = z.infer<typeof verifiedSubscriptionSchema>;

export const verificationSchema = z.discriminatedUnion('kind', [
  verifiedPackSchema,
  verifiedSubscriptionSchema,
  /** The store still awaits the payment. */
  z.object({ kind: z.literal('pending') }),
  /** Unknown to the store, or of another app. */
  z.object({ kind: z.literal('invalid'), reason: z.string() }),
]);
export type Verification = z.infer<typeof verificationSchema>;

/** One store's server API. A call rejects if the store gives no answer before `signal` aborts. */
export interface PurchaseVerifier {
  /** Any receipt of a subscription, however old, returns the subscription's current state. */
  verifyReceipt(receipt: Receipt, signal: AbortSignal): Promise<Verification>;
  /** Idempotent. Tells the store that the purchase was granted. */
  acknowledgePurchase(receipt: Receipt, signal: AbortSignal): Promise<void>;
}
