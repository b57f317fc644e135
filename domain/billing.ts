import * as z from 'zod';

export const storeSchema = z.enum(['app-store', 'google-play']);
export type Store = z.infer<typeof storeSchema>;

/** The product ids are the same in both stores. Prices come from the store. */
export const planProductIdSchema = z.enum([
  'basic_monthly',
  'basic_yearly',
  'premium_monthly',
  'premium_yearly',
]);
export type PlanProductId = z.infer<typeof planProductIdSchema>;

export const packProductIdSchema = z.enum([
  'ad_credit_10000',
  'ad_credit_30000',
  'ad_credit_50000',
  'ad_credit_100000',
]);
export type PackProductId = z.infer<typeof packProductIdSchema>;

export const billingProductIdSchema = z.enum([
  ...planProductIdSchema.options,
  ...packProductIdSchema.options,
]);
export type BillingProductId = z.infer<typeof billingProductIdSchema>;

export const PLAN_OPTIONS = {
  basic_monthly: { tier: 'basic', period: 'monthly' },
  basic_yearly: { tier: 'basic', period: 'yearly' },
  premium_monthly: { tier: 'premium', period: 'monthly' },
  premium_yearly: { tier: 'premium', period: 'yearly' },
} as const satisfies Record<PlanProductId, object>;

export const MONTHS_PER_PERIOD = { monthly: 1, yearly: 12 };

/** The credit that one pack grants, whatever the store charged for it. */
export const PACK_VALUES_KRW: Record<PackProductId, number> = {
  ad_credit_10000: 10_000,
  ad_credit_30000: 30_000,
  ad_credit_50000: 50_000,
  ad_credit_100000: 100_000,
};

export function isPlanProductId(productId: string): productId is PlanProductId {
  return planProductIdSchema.safeParse(productId).success;
}

/**
 * Identifies a purchase to its store. `token` is the App Store's transaction id or Google Play's
 * purchase token. `productId` only selects the store's endpoint: the store says what was bought.
 */
export const receiptSchema = z.object({
  store: storeSchema,
  productId: billingProductIdSchema,
  token: z.string().regex(/^\w[\w.:-]{0,2047}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;
