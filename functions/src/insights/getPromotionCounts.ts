import { AggregateField, type Firestore } from 'firebase-admin/firestore';

import { getInsightCollections } from './collections';

export async function getPromotionCounts(
  firestore: Firestore,
  promotionId: string,
): Promise<{ viewCount: number; tapCount: number }> {
  const snapshot = await getInsightCollections(firestore)
    .promotionShards.where('promotionId', '==', promotionId)
    .aggregate({
      viewCount: AggregateField.sum('viewCount'),
      tapCount: AggregateField.sum('tapCount'),
    })
    .get();
  return snapshot.data();
}
