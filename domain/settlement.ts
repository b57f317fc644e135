import * as z from 'zod';

import { timestampSchema } from './documents';

/** A month in Seoul, as `YYYY-MM`. Periods sort chronologically as strings. */
export const periodSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** `netKrw = grossKrw − commissionKrw − refundsKrw`. A refund has a negative `commissionKrw`. */
export const settlementTotalsSchema = z.object({
  grossKrw: z.int(),
  commissionKrw: z.int(),
  refundsKrw: z.int(),
  netKrw: z.int(),
});
export type SettlementTotals = z.infer<typeof settlementTotalsSchema>;

export const ZERO_TOTALS: SettlementTotals = {
  grossKrw: 0,
  commissionKrw: 0,
  refundsKrw: 0,
  netKrw: 0,
};

/** `settlementEntries/{orderId}_{kind}`. Immutable. */
export const settlementEntrySchema = settlementTotalsSchema.extend({
  id: z.string(),
  kind: z.enum(['sale', 'refund']),
  sellerId: z.string(),
  orderId: z.string(),
  period: periodSchema,
  /** Both are `null` in an entry that version 0.2.0 wrote. Its order has the values. */
  productTitle: z.string().nullable().default(null),
  buyerName: z.string().nullable().default(null),
  createdAt: timestampSchema,
});
export type SettlementEntry = z.infer<typeof settlementEntrySchema>;

/** `settlements/{sellerId}_{period}`: the sum of a month's entries. Only a payout updates it. */
export const settlementSchema = settlementTotalsSchema.extend({
  id: z.string(),
  sellerId: z.string(),
  period: periodSchema,
  /** The first and the last day of the period in Seoul, as `YYYY-MM-DD`. */
  periodStart: z.iso.date(),
  periodEnd: z.iso.date(),
  status: z.enum(['pending', 'paid']),
  paidAt: timestampSchema.nullable(),
  closedAt: timestampSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;

export function getSettlementId(sellerId: string, period: string): string {
  return `${sellerId}_${period}`;
}

export function sumTotals(addends: SettlementTotals[]): SettlementTotals {
  return addends.reduce(
    (sum, addend) => ({
      grossKrw: sum.grossKrw + addend.grossKrw,
      commissionKrw: sum.commissionKrw + addend.commissionKrw,
      refundsKrw: sum.refundsKrw + addend.refundsKrw,
      netKrw: sum.netKrw + addend.netKrw,
    }),
    ZERO_TOTALS,
  );
}
