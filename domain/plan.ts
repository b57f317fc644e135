import dayjs from 'dayjs';
import * as z from 'zod';

import { planProductIdSchema, receiptSchema } from './billing';
import { timestampSchema } from './documents';

const OUTAGE_HOLD_HOURS = 72;

const planTierSchema = z.enum(['free', 'basic', 'premium']);
export type PlanTier = z.infer<typeof planTierSchema>;

/** What the server needs to ask the store about a plan again. */
const planSubscriptionSchema = z.object({
  id: z.string(),
  receipt: receiptSchema,
  purchasedAt: timestampSchema,
  /** When the store last answered. */
  verifiedAt: timestampSchema,
  /** `null` once the subscription ended so long ago that the store is no longer asked. */
  nextCheckAt: timestampSchema.nullable(),
});

/**
 * `plans/{userId}`. An account without this document is on the Free plan. `tier` stays after a
 * lapse, so read it through `getActiveTier`.
 */
export const planSchema = z.object({
  userId: z.string(),
  tier: planTierSchema,
  period: z.enum(['monthly', 'yearly']).nullable(),
  /** The end of the paid period, also if the plan will not renew. */
  renewsAt: timestampSchema.nullable(),
  source: z.string(),
  willRenew: z.boolean().default(false),
  /** The option that replaces this one at `renewsAt`, such as a downgrade. */
  pendingProductId: planProductIdSchema.nullable().default(null),
  /** The store failed to charge the renewal, and retries. */
  hasPaymentIssue: z.boolean().default(false),
  subscription: planSubscriptionSchema.nullable().default(null),
});
export type Plan = z.infer<typeof planSchema>;

/** A plan that was due to renew keeps its tier until the store answers, for at most three days. */
export function getActiveTier(plan: Plan | null, now: Date): PlanTier {
  if (!plan?.renewsAt) return 'free';
  const { tier, renewsAt, willRenew, subscription } = plan;
  if (now < renewsAt) return tier;

  const isRenewalUnverified = willRenew && subscription && subscription.verifiedAt < renewsAt;
  const holdEndsAt = dayjs(renewsAt).add(OUTAGE_HOLD_HOURS, 'hour').toDate();
  return isRenewalUnverified && now < holdEndsAt ? tier : 'free';
}
