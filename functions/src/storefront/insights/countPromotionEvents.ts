import { error as logError } from 'firebase-functions/logger';

import type { CountedPromotion, PromotionEvent } from '../../insights/createEventRecorder';
import type { RequestContext } from '../StorefrontEnv';

/** Counts `event` once for each of `promotions`. A failed write is logged, and the page is served. */
export async function countPromotionEvents(
  c: RequestContext,
  event: PromotionEvent,
  promotions: CountedPromotion[],
): Promise<void> {
  const { admitRequest, recordPromotionEvent } = c.var.eventCounter;
  const isPrefetch = c.req.header('Sec-Purpose')?.includes('prefetch');
  if (c.req.method !== 'GET' || isPrefetch || !admitRequest(c)) return;

  await Promise.all(
    promotions.map((promotion) =>
      recordPromotionEvent(promotion, event).catch((error: unknown) =>
        logError(`The ${event} of promotion ${promotion.id} was not counted.`, error),
      ),
    ),
  );
}
