import { limits } from '@/domain/limits';
import { getDiscountCollection } from '@/functions/src/discounts/collections';
import { deleteDiscounts } from '@/functions/src/discounts/deleteDiscounts';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { getDiscount, saveDiscount } from '@/tests/support/server/discountFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
const discounts = getDiscountCollection(context.firestore);

beforeEach(() => context.clock.setCurrentTime(new Date('2027-01-31T15:30:00Z')));

test('a code that differs only in case and spaces is taken', async () => {
  const seller = await createSeller(context);
  await saveDiscount(context, seller);

  await expect(saveDiscount(context, seller, { code: ' spring20 ' })).rejects.toMatchObject({
    code: 'discount-code-taken',
  });
});

test('two concurrent saves of one code store it once', async () => {
  const seller = await createSeller(context);

  await Promise.allSettled([saveDiscount(context, seller), saveDiscount(context, seller)]);

  expect((await discounts.where('ownerId', '==', seller.userId).get()).size).toBe(1);
});

test('another creator can have the same code', async () => {
  const [seller, otherSeller] = await Promise.all([createSeller(context), createSeller(context)]);
  await saveDiscount(context, seller);

  const discountId = await saveDiscount(context, otherSeller);

  expect(await getDiscount(context, discountId)).toMatchObject({ code: 'SPRING20' });
});

test('an edit keeps the uses and the pause', async () => {
  const seller = await createSeller(context);
  const discountId = await saveDiscount(context, seller);
  await discounts.doc(discountId).update({ useCount: 3, isPaused: true });

  await saveDiscount(context, seller, { discountId, value: 30 });

  const expected = { value: 30, useCount: 3, isPaused: true };
  expect(await getDiscount(context, discountId)).toMatchObject(expected);
});

test('a last day that is over in Seoul is refused', async () => {
  const saving = saveDiscount(context, await createSeller(context), { lastDate: '2027-01-31' });

  await expect(saving).rejects.toMatchObject({ code: 'discount-date-past' });
});

test('an expired code can be edited without a new last day', async () => {
  const seller = await createSeller(context);
  const discountId = await saveDiscount(context, seller, { lastDate: '2027-02-01' });
  context.clock.setCurrentTime(new Date('2027-03-01T00:00:00Z'));

  await saveDiscount(context, seller, { discountId, lastDate: '2027-02-01', value: 30 });

  expect(await getDiscount(context, discountId)).toMatchObject({ value: 30 });
});

test('a code past the limit of their number is refused', async () => {
  const seller = await createSeller(context);
  const discount = (await getDiscount(context, await saveDiscount(context, seller)))!;
  const batch = context.firestore.batch();
  for (let index = 1; index < limits.maxDiscountCount; index += 1) {
    const reference = discounts.doc();
    batch.create(reference, { ...discount, id: reference.id, code: `CODE${index}` });
  }
  await batch.commit();

  await expect(saveDiscount(context, seller, { code: 'EXTRA' })).rejects.toMatchObject({
    code: 'too-many-discounts',
  });
});

test('an account without a page cannot create a code', async () => {
  const saving = saveDiscount(context, await createUser(context));

  await expect(saving).rejects.toMatchObject({ code: 'page-required' });
});

test('a code for a product that was never approved is refused', async () => {
  const seller = await createSeller(context);
  const { id: productId } = await createProduct(context, seller, { status: 'draft' });

  await expect(saveDiscount(context, seller, { productId })).rejects.toMatchObject({
    code: 'discount-product-missing',
  });
});

test("a code for another creator's product is refused", async () => {
  const { id: productId } = await createProduct(context, await createSeller(context));

  const saving = saveDiscount(context, await createSeller(context), { productId });

  await expect(saving).rejects.toMatchObject({ code: 'forbidden' });
});

test('only its owner can edit, pause or delete a code', async () => {
  const [seller, otherSeller] = await Promise.all([createSeller(context), createSeller(context)]);
  const discountId = await saveDiscount(context, seller);

  const results = await Promise.allSettled([
    saveDiscount(context, otherSeller, { discountId }),
    callAction(context, otherSeller, 'setDiscountPaused', { discountId, isPaused: true }),
    callAction(context, otherSeller, 'deleteDiscount', { discountId }),
  ]);

  expect(results).toMatchObject(Array(3).fill({ reason: { code: 'forbidden' } }));
});

test('deleting a product deletes its own codes and no others', async () => {
  const seller = await createSeller(context);
  const { id: productId } = await createProduct(context, seller);
  await saveDiscount(context, seller, { code: 'ETUDES', productId });
  await saveDiscount(context, seller, { code: 'EVERYTHING' });

  await callAction(context, seller, 'deleteProduct', { productId });

  const { docs } = await discounts.where('ownerId', '==', seller.userId).get();
  expect(docs.map((snapshot) => snapshot.data().code)).toEqual(['EVERYTHING']);
});

test("deleteDiscounts removes one creator's codes", async () => {
  const [seller, otherSeller] = await Promise.all([createSeller(context), createSeller(context)]);
  const ids = [await saveDiscount(context, seller), await saveDiscount(context, otherSeller)];

  await deleteDiscounts(context.firestore, seller.userId);

  const stored = await Promise.all(ids.map((id) => getDiscount(context, id)));
  expect(stored.map((discount) => discount?.ownerId)).toEqual([undefined, otherSeller.userId]);
});
