import { randomUUID } from 'node:crypto';

import type { Product } from '@/domain/product';
import { deletePromotions } from '@/functions/src/promotions/deletePromotions';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  getPageTarget,
  TAKEDOWN_KINDS,
  takeDownContent,
} from '@/tests/support/server/moderationFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import {
  addAdCredit,
  getAdCreditBalanceKrw,
  getPromotion,
  listSpendEntries,
  startPromotion,
} from '@/tests/support/server/promotionFactories';
import { createSeller, createUser, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;
let product: Product;

const setTime = (isoTime: string) => context.clock.setCurrentTime(new Date(isoTime));
const addProduct = () => createProduct(context, seller, { type: 'commission' });
const getBalanceKrw = () => getAdCreditBalanceKrw(context, seller);
const hideProduct = () =>
  callAction(context, seller, 'setProductVisibility', { productId: product.id, isVisible: false });

beforeEach(async () => {
  setTime('2027-01-10T03:00:00Z');
  seller = await createSeller(context);
  [product] = await Promise.all([addProduct(), addAdCredit(context, seller, 10_000)]);
});

describe('a start', () => {
  test('writes one spend entry of ₩1,000 a day, with the product', async () => {
    await startPromotion(context, product, { dayCount: 7 });

    expect(await listSpendEntries(context, seller)).toMatchObject([
      { deltaKrw: -7_000, productTitle: 'Spring Etudes' },
    ]);
  });

  test('is charged once when it is repeated with its id', async () => {
    const promotionId = await startPromotion(context, product, { dayCount: 3 });

    await startPromotion(context, product, { promotionId, dayCount: 3 });

    expect(await getBalanceKrw()).toBe(7_000);
  });

  test('is allowed again once the earlier promotion has ended', async () => {
    await startPromotion(context, product, { dayCount: 1 });
    setTime('2027-01-11T03:00:00Z');

    await startPromotion(context, product, { dayCount: 9 });

    expect(await getBalanceKrw()).toBe(0);
  });

  test.each([
    ['product is hidden', hideProduct],
    ['page is taken down', () => takeDownContent(context, getPageTarget(product))],
  ])('is refused when the %s', async (_cause, withdrawProduct) => {
    await withdrawProduct();

    await expect(startPromotion(context, product)).rejects.toMatchObject({
      code: 'product-not-public',
    });
  });

  test('is refused for the product of another creator', async () => {
    const input = { promotionId: randomUUID(), productId: product.id, dayCount: 1 };

    const start = callAction(context, await createSeller(context), 'startPromotion', input);

    await expect(start).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('on the third of seven days', () => {
  let promotionId: string;
  const stopPromotion = () => callAction(context, seller, 'stopPromotion', { promotionId });

  beforeEach(async () => {
    promotionId = await startPromotion(context, product, { dayCount: 7 });
    setTime('2027-01-12T15:00:00Z');
  });

  test('a stop returns four days as one spend entry, however often it is sent', async () => {
    await stopPromotion();
    await stopPromotion();

    expect(await listSpendEntries(context, seller)).toMatchObject([
      { deltaKrw: -7_000 },
      { deltaKrw: 4_000, productTitle: 'Spring Etudes' },
    ]);
  });

  test('a stop that arrives after the end returns nothing', async () => {
    setTime('2027-01-17T03:00:00Z');

    expect(await stopPromotion()).toEqual({ returnedKrw: 0 });
  });

  test.each(['stopPromotion', 'getPromotionResults'] as const)(
    'another user is refused %s',
    async (action) => {
      const call = callAction(context, await createUser(context), action, { promotionId });

      await expect(call).rejects.toMatchObject({ code: 'forbidden' });
    },
  );

  test.each([
    ['hiding', hideProduct],
    ['deleting', () => callAction(context, seller, 'deleteProduct', { productId: product.id })],
  ])('%s the product stops it, and returns four days', async (_cause, withdrawProduct) => {
    await withdrawProduct();

    expect(await getPromotion(context, promotionId)).toMatchObject({ stopReason: 'hidden' });
    expect(await getBalanceKrw()).toBe(7_000);
  });

  test.each(TAKEDOWN_KINDS)('a takedown of the %s stops it', async (_kind, getTarget) => {
    await takeDownContent(context, getTarget(product));

    expect(await getPromotion(context, promotionId)).toMatchObject({ stopReason: 'takedown' });
  });

  test('a takedown of the page returns the unused days of every promotion', async () => {
    await startPromotion(context, await addProduct(), { dayCount: 3 });

    await takeDownContent(context, getPageTarget(product));

    expect(await getBalanceKrw()).toBe(6_000);
  });

  test('the deletion of the account returns four days, and deletes the promotion', async () => {
    await deletePromotions({ ...context, userId: seller.userId });

    expect(await getPromotion(context, promotionId)).toBeUndefined();
    expect(await getBalanceKrw()).toBe(7_000);
  });
});
