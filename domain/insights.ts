import * as z from 'zod';

import { productTypeSchema } from './product';
import { socialPlatformSchema } from './socialLinks';

export const INSIGHT_DAY_COUNTS = [7, 30, 90] as const;
export const insightDayCountSchema = z.literal(INSIGHT_DAY_COUNTS);
export type InsightDayCount = z.infer<typeof insightDayCountSchema>;

/** The range of the Sell tab's figures and of the editor's tap counts. */
export const OVERVIEW_DAY_COUNT = 30;

/** `madang` is the home page or another creator's page. `direct` is a visit with no evidence. */
export const trafficSourceSchema = z.enum([
  'instagram',
  'threads',
  'youtube',
  'kakaotalk',
  'tiktok',
  'x',
  'facebook',
  'naver',
  'google',
  'madang',
  'direct',
  'other',
]);
export type TrafficSource = z.infer<typeof trafficSourceSchema>;

/** `netKrw` is negative if refunds exceed sales. `orderCount` includes renewed and refunded orders. */
export const salesTotalsSchema = z.object({ netKrw: z.int(), orderCount: z.int() });
export type SalesTotals = z.infer<typeof salesTotalsSchema>;

export const trafficTotalsSchema = z.object({ visitCount: z.int(), tapCount: z.int() });
export type TrafficTotals = z.infer<typeof trafficTotalsSchema>;

const insightTotalsSchema = salesTotalsSchema.extend(trafficTotalsSchema.shape);

/** A day in Seoul, as `YYYY-MM-DD`. A list of days has no gap, and ends with today. */
const dayFields = { isoDate: z.iso.date() };

export const salesOverviewSchema = z.object({
  days: z.array(salesTotalsSchema.extend(dayFields)),
  totals: insightTotalsSchema,
  /** Of the same number of days before the first of `days`. */
  previousTotals: insightTotalsSchema,
});
export type SalesOverview = z.infer<typeof salesOverviewSchema>;

/** Most taps first. A block without taps is absent, and a block in it may have been deleted. */
export const blockTapsSchema = z.array(z.object({ blockId: z.string(), tapCount: z.int() }));
export type BlockTaps = z.infer<typeof blockTapsSchema>;

const productInsightSchema = z.object({
  productId: z.string(),
  title: z.string(),
  type: productTypeSchema,
  coverKey: z.string().nullable(),
  viewCount: z.int(),
  /** Includes the renewals. */
  orderCount: z.int(),
  renewalCount: z.int(),
  /** Orders other than renewals per view, from 0 to 1. `null` without a view. */
  conversionRate: z.number().nullable(),
});
export type ProductInsight = z.infer<typeof productInsightSchema>;

export const insightsSchema = salesOverviewSchema.extend({
  days: z.array(insightTotalsSchema.extend(dayFields)),
  /** Each list starts with its highest count, and omits counts of zero. */
  sources: z.array(z.object({ source: trafficSourceSchema, visitCount: z.int() })),
  blocks: blockTapsSchema,
  socialLinks: z.array(z.object({ platform: socialPlatformSchema, tapCount: z.int() })),
  /** By orders, then views. At most 100, and `omittedProductCount` is the number of others. */
  products: z.array(productInsightSchema),
  omittedProductCount: z.int(),
});
export type Insights = z.infer<typeof insightsSchema>;

/** Returns the change as a fraction, such as 0.18, or `null` if `previous` is not positive. */
export function calculateTrend(current: number, previous: number): number | null {
  return previous > 0 ? (current - previous) / previous : null;
}
