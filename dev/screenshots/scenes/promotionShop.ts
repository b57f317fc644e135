import type { ServerContext } from '@/functions/src/context';
import { createEventRecorder } from '@/functions/src/insights/createEventRecorder';
import { callAction } from '@/tests/support/server/callAction';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { addAdCredit, startPromotion } from '@/tests/support/server/promotionFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { miraProducts } from '../../seed/miraProducts';
import { backdateContext } from '../../seed/seedContext';
import type { SeedProduct } from '../../seed/SeedCreator';
import { uploadDraft } from '../../seed/seedProduct';
import type { Scene } from '../Scene';

export const LONG_KOREAN_TITLE =
  '처음 시작하는 어른을 위한 재즈 피아노 왼손 보이싱 완전 정복 워크북';

interface PromotionOptions {
  daysAgo: number;
  dayCount: number;
  viewCount: number;
}

/** A creator with ad credit, whose products have the covers of the seed. */
export async function createPromotionShop(
  context: ServerContext,
  creditKrw: number,
  language: Scene['language'] = 'en',
) {
  const seller = await createSeller(context, { language });
  await publishProfile(context, seller, { title: 'Mira’s Piano Room' });
  await addAdCredit(backdateContext(context, 40), seller, creditKrw);

  async function addProduct(name: keyof typeof miraProducts, changes: Partial<SeedProduct> = {}) {
    const draft = await uploadDraft(context, seller, { ...miraProducts[name], ...changes });
    return createProduct(context, seller, draft);
  }

  async function promoteProduct(productId: string, options: PromotionOptions) {
    const { daysAgo, dayCount, viewCount } = options;
    const ownerId = seller.userId;
    const product = { id: productId, ownerId };
    const id = await startPromotion(backdateContext(context, daysAgo), product, { dayCount });
    const { recordPromotionEvent } = createEventRecorder(context);
    const recordEvents = (event: 'view' | 'tap', length: number) =>
      Promise.all(Array.from({ length }, () => recordPromotionEvent({ id, ownerId }, event)));
    await recordEvents('view', viewCount);
    await recordEvents('tap', Math.round(Math.sqrt(viewCount)));
  }

  function hideProduct(productId: string, daysAgo: number) {
    const input = { productId, isVisible: false };
    return callAction(backdateContext(context, daysAgo), seller, 'setProductVisibility', input);
  }

  return { seller, addProduct, promoteProduct, hideProduct };
}
