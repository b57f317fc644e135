import type { ActionInput, ActionOutput } from '@/domain/actions';
import { sumTotals } from '@/domain/settlement';
import type { DuePayout } from '@/domain/settlementPayout';

import { getSettlementCollections } from './collections';
import { getPendingBalanceKrw } from './getPendingBalanceKrw';
import { listPendingSettlements } from './listPendingSettlements';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getSellerDetailsCollection } from '../products/collections';

/** A page holds the sellers of this many pending settlements. */
const PAGE_SIZE = 30;

async function getDuePayout(context: ServerContext, sellerId: string): Promise<DuePayout> {
  const { users, pages } = getCollections(context.firestore);
  const [settlements, pendingBalanceKrw, user, page, details] = await Promise.all([
    listPendingSettlements(context, sellerId),
    getPendingBalanceKrw(context, sellerId),
    users.doc(sellerId).get(),
    pages.doc(sellerId).get(),
    getSellerDetailsCollection(context.firestore).doc(sellerId).get(),
  ]);
  return {
    sellerId,
    sellerName: user.data()?.displayName || sellerId,
    handle: page.data()?.handle ?? null,
    payoutAccount: details.data()?.payoutAccount ?? null,
    settlements,
    amountKrw: sumTotals(settlements).netKrw,
    pendingBalanceKrw,
  };
}

export async function listDuePayouts(
  context: ServerContext,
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
    payouts: await Promise.all([...new Set(sellerIds)].map((id) => getDuePayout(context, id))),
    nextCursor: sellerIds[PAGE_SIZE - 1] ?? null,
  };
}
