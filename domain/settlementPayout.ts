import * as z from 'zod';

import { timestampSchema } from './documents';
import { sellerDetailsSchema } from './seller';
import { type Settlement, settlementSchema, sumTotals } from './settlement';

/** `payouts/{id}`: pays all pending settlements of a seller. It precedes its bank transfer. */
export const payoutSchema = z.object({
  id: z.string(),
  sellerId: z.string(),
  settlementIds: z.array(z.string()),
  amountKrw: z.int(),
  /** The user id of the staff member. */
  recordedBy: z.string(),
  recordedAt: timestampSchema,
  /** The one staff member who makes the transfer. Initially `recordedBy`. */
  assigneeId: z.string(),
  transferredAt: timestampSchema.nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

const payeeSchema = z.object({
  sellerId: z.string(),
  sellerName: z.string(),
  handle: z.string().nullable(),
});
export type Payee = z.infer<typeof payeeSchema>;

/** A recorded payout whose bank transfer is not complete. */
export const pendingTransferSchema = payeeSchema.extend({
  payoutId: z.string(),
  amountKrw: z.int(),
  assigneeId: z.string(),
  assigneeName: z.string(),
  /** `null` for everyone but the assignee, so that two staff members cannot both transfer. */
  payoutAccount: sellerDetailsSchema.shape.payoutAccount.nullable(),
});
export type PendingTransfer = z.infer<typeof pendingTransferSchema>;

/** A seller's unpaid settlements. It omits the bank account, so no transfer precedes its record. */
export const duePayoutSchema = payeeSchema.extend({
  hasPayoutAccount: z.boolean(),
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
