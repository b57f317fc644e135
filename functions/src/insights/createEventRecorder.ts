import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { getSeoulIsoDate } from '@/domain/dates';

import { getInsightCollections, getRandomShardId, type Traffic } from './collections';
import { createWriteCoalescer } from './createWriteCoalescer';
import { incrementTraffic } from './traffic';
import type { ServerContext } from '../context';

export type PromotionEvent = 'view' | 'tap';

export interface CountedPromotion {
  id: string;
  ownerId: string;
}

async function incrementPromotionCounts(
  firestore: Firestore,
  { id: promotionId, ownerId }: CountedPromotion,
  events: PromotionEvent[],
): Promise<void> {
  const getIncrement = (kind: PromotionEvent) =>
    FieldValue.increment(events.filter((event) => event === kind).length);
  await getInsightCollections(firestore)
    .promotionShards.doc(getRandomShardId(promotionId))
    .set(
      { ownerId, promotionId, viewCount: getIncrement('view'), tapCount: getIncrement('tap') },
      { merge: true },
    );
}

/** A caller must await each result, because an instance gets no CPU time after its response. */
export function createEventRecorder({ firestore, clock }: ServerContext) {
  const enqueueTraffic = createWriteCoalescer<Partial<Traffic>>();
  const enqueuePromotionEvent = createWriteCoalescer<PromotionEvent>();

  function recordTraffic(ownerId: string, traffic: Partial<Traffic>): Promise<void> {
    const isoDate = getSeoulIsoDate(clock.getCurrentTime());
    return enqueueTraffic(`${ownerId}_${isoDate}`, traffic, (addends) =>
      incrementTraffic(firestore, { ownerId, isoDate }, addends),
    );
  }

  function recordPromotionEvent(promotion: CountedPromotion, event: PromotionEvent): Promise<void> {
    return enqueuePromotionEvent(promotion.id, event, (events) =>
      incrementPromotionCounts(firestore, promotion, events),
    );
  }

  return { recordTraffic, recordPromotionEvent };
}
