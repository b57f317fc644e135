import { setTimeout } from 'node:timers/promises';

import { error as logError } from 'firebase-functions/logger';

import type { CountedPromotion, PromotionEvent } from '../../insights/createEventRecorder';
import type { RequestContext } from '../StorefrontEnv';

/** A slower write continues after the response, while the instance has CPU time. */
const WRITE_TIMEOUT_MS = 2_000;

/** Counts `event` once for each of `promotions`. A failed or slow write does not fail the page. */
export async function countPromotionEvents(
  c: RequestContext,
  event: PromotionEvent,
  promotions: CountedPromotion[],
): Promise<void> {
  const { admitRequest, recordPromotionEvent } = c.var.eventCounter;
  const isPrefetch = c.req.header('Sec-Purpose')?.includes('prefetch');
  if (c.req.method !== 'GET' || isPrefetch || !admitRequest(c)) return;

  const writes = promotions.map((promotion) =>
    recordPromotionEvent(promotion, event).catch((error: unknown) =>
      logError(`The ${event} of promotion ${promotion.id} was not counted.`, error),
    ),
  );
  await Promise.race([Promise.all(writes), setTimeout(WRITE_TIMEOUT_MS, null, { ref: false })]);
}
