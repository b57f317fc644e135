// The emulator resolves each lock conflict after a timeout, so these tests wait concurrently.
import { randomUUID } from 'node:crypto';

import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import {
  addAdCredit,
  getAdCreditBalanceKrw,
  getPromotion,
  startPromotion,
} from '@/tests/support/server/promotionFactories';
import { createSeller } from '@/tests/support/server/userFactories';

/** A seller with one product and ₩10,000 of credit, in a project of her own. */
async function createShop() {
  const context = createTestContext();
  const seller = await createSeller(context);
  const addProduct = () => createProduct(context, seller, { type: 'commission' });
  const [product] = await Promise.all([addProduct(), addAdCredit(context, seller, 10_000)]);
  const hideInput = { productId: product.id, isVisible: false };
  return {
    context,
    seller,
    product,
    addProduct,
    getBalanceKrw: () => getAdCreditBalanceKrw(context, seller),
    hideProduct: () => callAction(context, seller, 'setProductVisibility', hideInput),
  };
}

test.concurrent('one of two concurrent promotions with credit for one starts', async () => {
  const { context, product, addProduct, getBalanceKrw } = await createShop();
  const products = [product, await addProduct()];

  const results = await Promise.allSettled(products.map((one) => startPromotion(context, one)));

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'ad-credit-insufficient' } },
  ]);
  expect(await getBalanceKrw()).toBe(3_000);
});

test.concurrent('one of two concurrent promotions of one product starts', async () => {
  const { context, product } = await createShop();
  const starts = [1, 2].map((dayCount) => startPromotion(context, product, { dayCount }));

  const results = await Promise.allSettled(starts);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'promotion-running' } },
  ]);
});

test.concurrent('a start concurrent with hiding leaves no promotion running', async () => {
  const { context, product, hideProduct } = await createShop();
  const promotionId = randomUUID();

  await Promise.allSettled([startPromotion(context, product, { promotionId }), hideProduct()]);

  // Either the start was refused, or hiding stopped it.
  expect([undefined, 'hidden']).toContain((await getPromotion(context, promotionId))?.stopReason);
});

test.concurrent('a stop concurrent with hiding returns the unused days once', async () => {
  const { context, seller, product, hideProduct, getBalanceKrw } = await createShop();
  const promotionId = await startPromotion(context, product, { dayCount: 7 });

  await Promise.all([callAction(context, seller, 'stopPromotion', { promotionId }), hideProduct()]);

  expect(await getBalanceKrw()).toBe(9_000);
});
