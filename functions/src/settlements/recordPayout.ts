import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { getPayoutRefusal, isPayoutStale } from '@/domain/settlementPayout';

import { getSettlementCollections } from './collections';
import { getPendingBalanceKrw } from './getPendingBalanceKrw';
import { listPendingSettlements } from './listPendingSettlements';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { findDocuments } from '../firestore/findDocuments';

/**
 * The queries run before the transaction, without locks. A settlement or a refund that commits in
 * between has the same result as one that follows the payout.
 */
export async function recordPayout(
  context: UserContext,
  { payoutId, sellerId, settlementIds, amountKrw }: ActionInput<'recordPayout'>,
): Promise<void> {
  const { firestore, clock, userId } = context;
  const { settlements, payouts } = getSettlementCollections(firestore);
  const [listedSettlements, pendingBalanceKrw] = await Promise.all([
    listPendingSettlements(context, sellerId),
    getPendingBalanceKrw(context, sellerId),
  ]);
  const references = listedSettlements.map(({ id }) => settlements.doc(id));

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(payouts.doc(payoutId))).exists) return;
    const lockedSettlements = await findDocuments(transaction, references);
    const pendingSettlements = lockedSettlements.filter(({ status }) => status === 'pending');

    const refusal = isPayoutStale({ settlementIds, amountKrw }, pendingSettlements)
      ? 'payout-stale'
      : getPayoutRefusal({ sellerId, amountKrw, pendingBalanceKrw }, userId);
    if (refusal) {
      throw new ActionError(
        refusal,
        `Payout of ${amountKrw} KRW to seller ${sellerId} by ${userId} was refused as ${refusal}; ` +
          `pendingBalanceKrw is ${pendingBalanceKrw}.`,
      );
    }

    const recordedAt = clock.getCurrentTime();
    for (const { id } of pendingSettlements) {
      transaction.update(settlements.doc(id), { status: 'paid', paidAt: recordedAt });
    }
    transaction.create(payouts.doc(payoutId), {
      id: payoutId,
      sellerId,
      settlementIds,
      amountKrw,
      recordedBy: userId,
      recordedAt,
      assigneeId: userId,
      transferredAt: null,
    });

    const notificationId = `${payoutId}_payout-recorded`;
    transaction.create(getCollections(firestore).notifications.doc(notificationId), {
      id: notificationId,
      kind: 'payout-recorded',
      recipientId: sellerId,
      amountKrw,
      isRead: false,
      createdAt: recordedAt,
    });
  });
}
