import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import { getPromotionCollection } from './collections';
import { assertPromotionOwner } from './promotionReads';
import type { UserContext } from '../context';
import { getPromotionCounts } from '../insights/getPromotionCounts';

export async function getPromotionResults(
  { firestore, userId }: UserContext,
  { promotionId }: ActionInput<'getPromotionResults'>,
): Promise<ActionOutput<'getPromotionResults'>> {
  const promotion = (await getPromotionCollection(firestore).doc(promotionId).get()).data();
  if (!promotion) throw new ActionError('not-found', `Promotion ${promotionId} does not exist.`);
  assertPromotionOwner(promotion, userId);
  return getPromotionCounts(firestore, promotionId);
}
