import { FieldPath, type Query } from 'firebase-admin/firestore';

import type { Promotion } from '@/domain/promotion';

import { getPromotionCollection, getRotationCursorReference } from './collections';
import type { ServerContext } from '../context';

async function readPromotions(query: Query<Promotion, Promotion>): Promise<Promotion[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/**
 * Treats the running promotions as a circular list, and returns the `batchSize` that follow a
 * cursor which all instances share. It advances the cursor without a transaction: a race only
 * gives two instances the same batch.
 */
export async function takeNextPromotions(
  { firestore, clock }: ServerContext,
  batchSize: number,
): Promise<Promotion[]> {
  const now = clock.getCurrentTime();
  const query = getPromotionCollection(firestore)
    .orderBy('endsAt')
    .orderBy(FieldPath.documentId())
    .limit(batchSize);
  const firstPromotions = await readPromotions(query.startAfter(now));
  if (firstPromotions.length < batchSize) return firstPromotions;

  const cursorReference = getRotationCursorReference(firestore);
  const cursor = (await cursorReference.get()).data();
  const nextPromotions =
    cursor && cursor.endsAt > now
      ? await readPromotions(query.startAfter(cursor.endsAt, cursor.promotionId))
      : [];
  const batch = [...nextPromotions, ...firstPromotions]
    .filter(
      ({ id }, index, promotions) => promotions.findIndex((other) => other.id === id) === index,
    )
    .slice(0, batchSize);

  const lastPromotion = batch.at(-1);
  if (lastPromotion) {
    await cursorReference.set({ endsAt: lastPromotion.endsAt, promotionId: lastPromotion.id });
  }
  return batch;
}
