import type { Payout, PendingTransfer } from '@/domain/settlementPayout';

import { getSettlementCollections } from './collections';
import { findPayoutAccount, getDisplayName, getPayee } from './payees';
import type { ServerContext, UserContext } from '../context';

function queryUntransferredPayouts({ firestore }: Pick<ServerContext, 'firestore'>) {
  return getSettlementCollections(firestore).payouts.where('transferredAt', '==', null);
}

async function getPendingTransfer(context: UserContext, payout: Payout): Promise<PendingTransfer> {
  const { id, sellerId, amountKrw, assigneeId } = payout;
  const [payee, assigneeName, payoutAccount] = await Promise.all([
    getPayee(context, sellerId),
    getDisplayName(context, assigneeId),
    assigneeId === context.userId ? findPayoutAccount(context, sellerId) : null,
  ]);
  return { ...payee, payoutId: id, amountKrw, assigneeId, assigneeName, payoutAccount };
}

/** The caller's own transfers come first, and each group is oldest first. */
export async function listPendingTransfers(context: UserContext): Promise<PendingTransfer[]> {
  const { docs } = await queryUntransferredPayouts(context).orderBy('recordedAt').get();
  const payouts = docs.map((snapshot) => snapshot.data());
  const sortedPayouts = [
    ...payouts.filter(({ assigneeId }) => assigneeId === context.userId),
    ...payouts.filter(({ assigneeId }) => assigneeId !== context.userId),
  ];
  return Promise.all(sortedPayouts.map((payout) => getPendingTransfer(context, payout)));
}

/** Sums the payouts of `sellerId` that are recorded and not yet transferred. */
export async function getUntransferredKrw(
  context: Pick<ServerContext, 'firestore'>,
  sellerId: string,
): Promise<number> {
  const { docs } = await queryUntransferredPayouts(context).where('sellerId', '==', sellerId).get();
  return docs.reduce((sumKrw, snapshot) => sumKrw + snapshot.data().amountKrw, 0);
}
