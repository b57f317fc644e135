import type { ActionInput, ActionOutput } from '@/domain/actions';
import { sumTotals } from '@/domain/settlement';
import type { DuePayout } from '@/domain/settlementPayout';

import { getSettlementCollections } from './collections';
import { getPendingBalanceKrw } from './getPendingBalanceKrw';
import { listPendingSettlements } from './listPendingSettlements';
import { findPayoutAccount, getPayee } from './payees';
import { listPendingTransfers } from './pendingTransfers';
import type { ServerContext, UserContext } from '../context';

/** A page holds the sellers of this many pending settlements. */
const PAGE_SIZE = 30;

async function getDuePayout(context: ServerContext, sellerId: string): Promise<DuePayout> {
  const [settlements, pendingBalanceKrw, payee, payoutAccount] = await Promise.all([
    listPendingSettlements(context, sellerId),
    getPendingBalanceKrw(context, sellerId),
    getPayee(context, sellerId),
    findPayoutAccount(context, sellerId),
  ]);
  return {
    ...payee,
    hasPayoutAccount: payoutAccount !== null,
    settlements,
    amountKrw: sumTotals(settlements).netKrw,
    pendingBalanceKrw,
  };
}

export async function listDuePayouts(
  context: UserContext,
  { cursor }: ActionInput<'listDuePayouts'>,
): Promise<ActionOutput<'listDuePayouts'>> {
  const { docs } = await getSettlementCollections(context.firestore)
    .settlements.where('status', '==', 'pending')
    .where('sellerId', '>', cursor ?? '')
    .orderBy('sellerId')
    .limit(PAGE_SIZE)
    .get();
  const sellerIds = docs.map((snapshot) => snapshot.data().sellerId);

  return {
    transfers: cursor === null ? await listPendingTransfers(context) : [],
    payouts: await Promise.all([...new Set(sellerIds)].map((id) => getDuePayout(context, id))),
    nextCursor: sellerIds[PAGE_SIZE - 1] ?? null,
  };
}
