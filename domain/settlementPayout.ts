import * as z from 'zod';

import { timestampSchema } from './documents';
import { sellerDetailsSchema } from './seller';
import { type Settlement, settlementSchema, sumTotals } from './settlement';

/** `payouts/{id}`: the record of one bank transfer, which pays all pending settlements. */
export const payoutSchema = z.object({
  id: z.string(),
  sellerId: z.string(),
  settlementIds: z.array(z.string()),
  amountKrw: z.int(),
  /** The user id of the staff member. */
  recordedBy: z.string(),
  recordedAt: timestampSchema,
});

/** What staff need to pay one seller. */
export const duePayoutSchema = z.object({
  sellerId: z.string(),
  sellerName: z.string(),
  handle: z.string().nullable(),
  payoutAccount: sellerDetailsSchema.shape.payoutAccount.nullable(),
  /** The seller's pending settlements, oldest first. */
  settlements: z.array(settlementSchema.pick({ id: true, period: true, netKrw: true })),
  amountKrw: z.int(),
  pendingBalanceKrw: z.int(),
});
export type DuePayout = z.infer<typeof duePayoutSchema>;

/** Returns why `staffId` cannot record `payout`, or `null` if nothing prevents it. */
export function getPayoutRefusal(
  payout: Pick<DuePayout, 'sellerId' | 'amountKrw' | 'pendingBalanceKrw'>,
  staffId: string,
) {
  if (payout.sellerId === staffId) return 'own-payout';
  if (payout.amountKrw <= 0) return 'payout-not-positive';
  if (payout.amountKrw > payout.pendingBalanceKrw) return 'payout-above-balance';
  return null;
}

/** A payout must name exactly the seller's pending settlements, and their sum. */
export function isPayoutStale(
  { settlementIds, amountKrw }: { settlementIds: string[]; amountKrw: number },
  pendingSettlements: Settlement[],
): boolean {
  return (
    settlementIds.length !== pendingSettlements.length ||
    pendingSettlements.some(({ id }) => !settlementIds.includes(id)) ||
    amountKrw !== sumTotals(pendingSettlements).netKrw
  );
}
