import { randomUUID } from 'node:crypto';

import type { Product } from '@/domain/product';
import type { Caller } from '@/functions/src/actions/runAction';
import { appendAdCreditEntries } from '@/functions/src/billing/appendAdCreditEntries';
import { getBillingCollections } from '@/functions/src/billing/collections';
import type { ServerContext } from '@/functions/src/context';
import { getPromotionCollection } from '@/functions/src/promotions/collections';

import { callAction } from './callAction';
import { getOwner } from './productFactories';

export function addAdCredit(context: ServerContext, { userId }: Caller, deltaKrw: number) {
  const { firestore, clock } = context;
  const createdAt = clock.getCurrentTime();
  return firestore.runTransaction((transaction) =>
    appendAdCreditEntries(firestore, transaction, userId, [
      { id: randomUUID(), deltaKrw, reason: 'topup', productTitle: null, createdAt },
    ]),
  );
}

export async function getAdCreditBalanceKrw({ firestore }: ServerContext, { userId }: Caller) {
  const { adCreditBalances } = getBillingCollections(firestore);
  return (await adCreditBalances.doc(userId).get()).data()?.balanceKrw;
}

/** Sorted by `deltaKrw`, so charges precede returns. */
export async function listSpendEntries({ firestore }: ServerContext, { userId }: Caller) {
  const { adCreditLedger } = getBillingCollections(firestore);
  const { docs } = await adCreditLedger.where('userId', '==', userId).get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter(({ reason }) => reason === 'spend')
    .sort((first, second) => first.deltaKrw - second.deltaKrw);
}

/** Starts a promotion as the product's owner, and returns its id. */
export async function startPromotion(
  context: ServerContext,
  product: Pick<Product, 'id' | 'ownerId'>,
  { promotionId = randomUUID(), dayCount = 7 }: { promotionId?: string; dayCount?: number } = {},
): Promise<string> {
  const input = { promotionId, productId: product.id, dayCount };
  await callAction(context, getOwner(product), 'startPromotion', input);
  return promotionId;
}

export async function getPromotion({ firestore }: ServerContext, promotionId: string) {
  return (await getPromotionCollection(firestore).doc(promotionId).get()).data();
}

/** Stores `copyCount` more promotions of the same product, which no action would allow. */
export async function copyPromotion(
  context: ServerContext,
  promotionId: string,
  copyCount: number,
) {
  const promotion = (await getPromotion(context, promotionId))!;
  const batch = context.firestore.batch();
  for (let index = 0; index < copyCount; index++) {
    const reference = getPromotionCollection(context.firestore).doc();
    batch.create(reference, { ...promotion, id: reference.id });
  }
  await batch.commit();
}
