import type { AdCreditEntry } from '@/domain/adCredit';
import type { Promotion } from '@/domain/promotion';

/** The ledger entry of a promotion's start or stop. Its id is deterministic, so it counts once. */
export function createSpendEntry(
  promotion: Promotion,
  event: 'start' | 'stop',
): Omit<AdCreditEntry, 'userId'> {
  const { id, ownerId, productTitle } = promotion;
  const isStart = event === 'start';
  return {
    // The ledger outlives a deleted account's promotions, whose ids another account can then use.
    id: `${ownerId}_${id}_${event}`,
    reason: 'spend',
    productTitle,
    deltaKrw: isStart ? -promotion.costKrw : promotion.returnedKrw,
    createdAt: isStart ? promotion.startsAt : promotion.endsAt,
  };
}
