import { stopRunningPromotions } from './stopPromotions';
import { getBillingCollections } from '../billing/collections';
import type { ServerContext } from '../context';

/** Stops the promotions of `ownerId` if the balance is below `owedKrw`, which returns their unused days. */
export async function stopUnfundedPromotions(
  context: ServerContext,
  ownerId: string,
  owedKrw: number,
): Promise<void> {
  if (owedKrw <= 0) return;
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const reference = getBillingCollections(firestore).adCreditBalances.doc(ownerId);
    const balanceKrw = (await transaction.get(reference)).data()?.balanceKrw ?? 0;
    if (balanceKrw >= owedKrw) return;
    const scope = { ownerId, productId: null };
    await stopRunningPromotions(context, transaction, scope, 'credit_refunded');
  });
}
