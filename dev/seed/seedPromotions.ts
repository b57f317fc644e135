import type { ServerContext } from '@/functions/src/context';
import { createEventRecorder } from '@/functions/src/insights/createEventRecorder';

import { accounts } from './accounts';
import { miraProducts } from './miraProducts';
import { backdateContext, runActionAs } from './seedContext';

const PROMOTION_ID = 'jazz-piano-promotion';
const PROMOTION_AGE_DAYS = 3.5;
const VIEW_COUNT = 1_284;
const TAP_COUNT = 47;

/** Must follow the top-up of `seedBilling`. */
export async function seedPromotions(context: ServerContext): Promise<void> {
  const { mira } = accounts;
  await runActionAs(backdateContext(context, PROMOTION_AGE_DAYS), mira, 'startPromotion', {
    promotionId: PROMOTION_ID,
    productId: miraProducts.jazzPiano.productId,
    dayCount: 14,
  });

  const { recordPromotionEvent } = createEventRecorder(context);
  const promotion = { id: PROMOTION_ID, ownerId: mira.userId };
  await Promise.all([
    ...Array.from({ length: VIEW_COUNT }, () => recordPromotionEvent(promotion, 'view')),
    ...Array.from({ length: TAP_COUNT }, () => recordPromotionEvent(promotion, 'tap')),
  ]);
}
