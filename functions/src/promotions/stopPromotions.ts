import type { Transaction } from 'firebase-admin/firestore';

import type { ActionInput, ActionOutput } from '@/domain/actions';
import {
  calculateReturn,
  isPromotionRunning,
  type Promotion,
  type StopReason,
} from '@/domain/promotion';

import { getPromotionCollection } from './collections';
import { createSpendEntry } from './createSpendEntry';
import { assertPromotionOwner, lockRunningPromotions, type PromotionScope } from './promotionReads';
import { appendAdCreditEntries } from '../billing/appendAdCreditEntries';
import type { ServerContext, UserContext } from '../context';
import { getDocument } from '../firestore/getDocument';

function applyStop(promotion: Promotion, stopReason: StopReason, now: Date): Promotion {
  const { returnedKrw } = calculateReturn(promotion, now);
  return { ...promotion, returnedKrw, endsAt: now, stopReason };
}

async function saveStops(
  { firestore }: ServerContext,
  transaction: Transaction,
  ownerId: string,
  stoppedPromotions: Promotion[],
): Promise<void> {
  const entries = stoppedPromotions
    .filter(({ returnedKrw }) => returnedKrw > 0)
    .map((promotion) => createSpendEntry(promotion, 'stop'));
  await appendAdCreditEntries(firestore, transaction, ownerId, entries);
  for (const promotion of stoppedPromotions) {
    transaction.set(getPromotionCollection(firestore).doc(promotion.id), promotion);
  }
}

/**
 * Stops the promotions of `scope`, and returns their unused days. It reads and then writes, so
 * call it after the other reads of `transaction` and before its writes.
 */
export async function stopRunningPromotions(
  context: ServerContext,
  transaction: Transaction,
  scope: PromotionScope,
  stopReason: StopReason,
): Promise<void> {
  const promotions = await lockRunningPromotions(context, transaction, scope);
  if (promotions.length === 0) return;
  const now = context.clock.getCurrentTime();
  const stoppedPromotions = promotions.map((promotion) => applyStop(promotion, stopReason, now));
  await saveStops(context, transaction, scope.ownerId, stoppedPromotions);
}

export function stopPromotion(
  context: UserContext,
  { promotionId }: ActionInput<'stopPromotion'>,
): Promise<ActionOutput<'stopPromotion'>> {
  const { firestore, clock, userId } = context;
  const reference = getPromotionCollection(firestore).doc(promotionId);

  return firestore.runTransaction(async (transaction) => {
    const promotion = await getDocument(transaction, reference);
    assertPromotionOwner(promotion, userId);
    const now = clock.getCurrentTime();
    if (!isPromotionRunning(promotion, now)) return { returnedKrw: promotion.returnedKrw };

    const stoppedPromotion = applyStop(promotion, 'owner', now);
    await saveStops(context, transaction, userId, [stoppedPromotion]);
    return { returnedKrw: stoppedPromotion.returnedKrw };
  });
}
