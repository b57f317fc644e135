import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import type { Payout } from '@/domain/settlementPayout';

import { getSettlementCollections } from './collections';
import type { UserContext } from '../context';

/** Leaves a transferred payout unchanged, so a replay is harmless. */
async function updatePendingTransfer(
  { firestore, userId }: UserContext,
  payoutId: string,
  changes: Partial<Payout>,
): Promise<void> {
  const reference = getSettlementCollections(firestore).payouts.doc(payoutId);
  await firestore.runTransaction(async (transaction) => {
    const payout = (await transaction.get(reference)).data();
    if (!payout) throw new ActionError('not-found', `Payout ${payoutId} does not exist.`);
    if (payout.sellerId === userId) {
      throw new ActionError('own-payout', `User ${userId} is the seller of payout ${payoutId}.`);
    }
    if (payout.transferredAt === null) transaction.update(reference, changes);
  });
}

export function takeOverTransfer(
  context: UserContext,
  { payoutId }: ActionInput<'takeOverTransfer'>,
): Promise<void> {
  return updatePendingTransfer(context, payoutId, { assigneeId: context.userId });
}

/** Accepts a caller who is no longer the assignee, because the money has already been sent. */
export function completeTransfer(
  context: UserContext,
  { payoutId }: ActionInput<'completeTransfer'>,
): Promise<void> {
  const transferredAt = context.clock.getCurrentTime();
  return updatePendingTransfer(context, payoutId, { assigneeId: context.userId, transferredAt });
}
