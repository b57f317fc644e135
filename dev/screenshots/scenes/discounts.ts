import { getSeoulIsoDate } from '@/domain/dates';
import { getDiscountCollection } from '@/functions/src/discounts/collections';
import { createTranslator } from '@/i18n/createTranslator';
import { saveDiscount } from '@/tests/support/server/discountFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

import { METRO_URL } from '../../addresses';
import { purchaseProduct } from '../../fakes/payment/purchaseProduct';
import { getTimeInDays } from '../../seed/seedContext';
import type { Scene } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

const SCORE_TITLE = '밤에 배우는 코드 반주, 처음부터 끝까지';

/** Has a code in each status, and an order with one of them. */
async function createDiscountSeller() {
  const context = createSceneContext();
  const [seller, buyer] = await Promise.all([createSeller(context), createUser(context)]);
  const score = await createProduct(context, seller, { title: SCORE_TITLE, priceKrw: 4_500 });
  await createProduct(context, seller, { type: 'membership', title: 'Practice club' });
  const { id: productId } = await createProduct(context, seller, { priceKrw: 49_000 });
  const lastDate = getSeoulIsoDate(getTimeInDays(14));
  const discounts = [
    [
      { code: 'RECITAL', value: 30 },
      { useCount: 1_204, lastDate: '2026-11-30' },
    ],
    [{ code: 'FIRST-FIVE-SUBSCRIBE', maxUseCount: 5 }, { useCount: 5 }],
    [{ code: '봄할인', productId: score.id, value: 15 }, { isPaused: true }],
    [{ code: 'WELCOME20' }, { useCount: 12 }],
    [
      { code: 'ETUDES', kind: 'amount', value: 5_000, productId, lastDate, maxUseCount: 50 },
      { useCount: 17 },
    ],
  ] as const;
  for (const [overrides, state] of discounts) {
    const discountId = await saveDiscount(context, seller, overrides);
    await getDiscountCollection(context.firestore).doc(discountId).update(state);
  }
  const request = { buyerId: buyer.userId, productId, discountCode: 'ETUDES' };
  return { seller, orderId: await purchaseProduct(context, request) };
}

function createScene(name: string, options: Partial<Scene> = {}): Scene {
  const translate = createTranslator(options.language ?? 'en');
  return {
    ...options,
    name,
    async run(tools) {
      const { page, capture, press, fill, waitForText } = tools;
      const { seller, orderId } = await createDiscountSeller();
      await signInToSell(tools, seller, options.language);
      await page.goto(`${METRO_URL}/orders/${orderId}`);
      await waitForText(/ETUDES/);
      await capture(`${name}-order`);
      await page.goto(`${METRO_URL}/discounts`);
      await waitForText(/Spring Etudes/);
      await capture(name);

      await press(/ETUDES/);
      await waitForText(translate('discounts.copyLink'));
      await capture(`${name}-details`);
      await press(new RegExp(translate('discounts.endDetail')));
      await capture(`${name}-end`);
      await press(translate('common.cancel'));
      await press(translate('common.back'));
      await press(/봄할인/);
      await capture(`${name}-paused`);
      await press(translate('common.back'));

      await press(translate('discounts.new'));
      await press(translate('discounts.createCode'));
      await capture(`${name}-form-invalid`);
      await fill(translate('discounts.code'), 'SUMMER');
      await fill(translate('discounts.percentValue'), '90');
      await press(new RegExp(translate('discounts.allProductsDetail')));
      await capture(`${name}-form-products`);
      await page.getByRole('radio', { name: SCORE_TITLE }).click();
      await waitForText('₩4,500');
      await capture(`${name}-form`);
      await page.getByRole('switch').click();
      await page
        .getByLabel(translate('discounts.lastDate'), { exact: true })
        .scrollIntoViewIfNeeded();
      await page.context().setOffline(true);
      await waitForText(translate('discounts.offline'));
      await capture(`${name}-form-offline`);
    },
  };
}

export const discountScenes: Scene[] = [
  createScene('discounts'),
  createScene('discounts-ko', { language: 'ko', colorScheme: 'dark', width: 320 }),
  {
    name: 'discounts-empty',
    async run(tools) {
      await signInToSell(tools, await createSeller(createSceneContext()));
      await tools.page.goto(`${METRO_URL}/discounts`);
      await tools.waitForText('Create a code');
      await tools.capture('discounts-empty');
    },
  },
];
