import * as z from 'zod';

import {
  type BillingProductId,
  billingProductIdSchema,
  planProductIdSchema,
  receiptSchema,
  type Store,
} from '@/domain/billing';
import { timestampSchema } from '@/domain/documents';

/** The store that the fake's receipts name. */
export const FAKE_STORE: Store = 'app-store';

export const PRICES_KRW: Record<BillingProductId, number> = {
  basic_monthly: 9_900,
  basic_yearly: 99_000,
  premium_monthly: 39_000,
  premium_yearly: 390_000,
  ad_credit_10000: 10_000,
  ad_credit_30000: 30_000,
  ad_credit_50000: 50_000,
  ad_credit_100000: 100_000,
};

export const productListSchema = z.array(
  z.object({ productId: billingProductIdSchema, priceKrw: z.int() }),
);

export const purchaseRequestSchema = z.object({
  productId: billingProductIdSchema,
  accountToken: z.uuid(),
  /** The default is the current time. The seed backdates its purchases. */
  purchasedAt: timestampSchema.optional(),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

/** `renew` starts the next period early. `cancel` and `resume` switch automatic renewal. */
export const subscriptionEventSchema = z.enum(['renew', 'cancel', 'resume', 'lapse', 'revoke']);
export type SubscriptionEvent = z.infer<typeof subscriptionEventSchema>;

/** How the store's server API treats the verifier: it answers, returns 503, or never answers. */
export const outageSchema = z.enum(['none', 'error', 'stall']);
export type Outage = z.infer<typeof outageSchema>;

/** What a phone can see of its store account. */
export const customerViewSchema = z.object({
  subscription: z
    .object({
      receipt: receiptSchema,
      productId: planProductIdSchema,
      expiresAt: timestampSchema,
      isActive: z.boolean(),
      willRenew: z.boolean(),
    })
    .nullable(),
  unfinishedReceipts: z.array(receiptSchema),
});
