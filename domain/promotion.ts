import * as z from 'zod';

import { timestampSchema } from './documents';
import { limits } from './limits';
import { productTypeSchema } from './product';

export const DAILY_COST_KRW = 1_000;
const MILLISECONDS_PER_DAY = 24 * 60 * 60_000;

export const promotionDayCountSchema = z.int().min(1).max(limits.maxPromotionDayCount);

const stopReasonSchema = z.enum([
  'owner',
  'hidden',
  'takedown',
  'credit_refunded',
  'account_deleted',
]);
export type StopReason = z.infer<typeof stopReasonSchema>;

/** `promotions/{id}`. The product's fields are those of its approved copy at `startsAt`. */
export const promotionSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  productId: z.string(),
  productTitle: z.string(),
  productType: productTypeSchema,
  coverKey: z.string().nullable(),
  dayCount: z.int(),
  /** Charged at `startsAt`, for all days. */
  costKrw: z.int(),
  returnedKrw: z.int(),
  startsAt: timestampSchema,
  /** A stop moves it to the time of the stop. */
  endsAt: timestampSchema,
  stopReason: stopReasonSchema.nullable(),
});
export type Promotion = z.infer<typeof promotionSchema>;

export function calculatePromotionCostKrw(dayCount: number): number {
  return dayCount * DAILY_COST_KRW;
}

/** A promotion's days are periods of 24 hours from `startsAt`, not calendar days. */
export function getPromotionEnd(startsAt: Date, dayCount: number): Date {
  return new Date(startsAt.getTime() + dayCount * MILLISECONDS_PER_DAY);
}

export function isPromotionRunning({ stopReason, endsAt }: Promotion, now: Date): boolean {
  return stopReason === null && endsAt > now;
}

/** A day counts from its first moment, so the result is from 1 to `dayCount`. */
export function countStartedDays({ startsAt, dayCount }: Promotion, now: Date): number {
  const elapsedMs = Math.max(now.getTime() - startsAt.getTime(), 0);
  return Math.min(Math.floor(elapsedMs / MILLISECONDS_PER_DAY) + 1, dayCount);
}

/** The days that a stop at `now` returns, and their share of `costKrw`. */
export function calculateReturn(promotion: Promotion, now: Date) {
  const { costKrw, dayCount } = promotion;
  const unusedDayCount = dayCount - countStartedDays(promotion, now);
  return { unusedDayCount, returnedKrw: (costKrw / dayCount) * unusedDayCount };
}
