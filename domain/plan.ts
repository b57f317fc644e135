import * as z from 'zod';

import { timestampSchema } from './documents';

const planTierSchema = z.enum(['free', 'basic', 'premium']);
export type PlanTier = z.infer<typeof planTierSchema>;

/** `plans/{userId}`. An account without this document is on the Free plan. */
export const planSchema = z.object({
  userId: z.string(),
  tier: planTierSchema,
  period: z.enum(['monthly', 'yearly']).nullable(),
  renewsAt: timestampSchema.nullable(),
  source: z.string(),
});
export type Plan = z.infer<typeof planSchema>;

export function getActiveTier(plan: Plan | null, now: Date): PlanTier {
  return plan?.renewsAt && plan.renewsAt > now ? plan.tier : 'free';
}
