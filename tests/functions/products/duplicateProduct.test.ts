import { randomUUID } from 'node:crypto';

import { limits } from '@/domain/limits';
import type { Product } from '@/domain/product';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  createProduct,
  editProduct,
  getOwner,
  getProduct,
} from '@/tests/support/server/productFactories';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

async function duplicateProduct(product: Product, copyId: string = randomUUID()) {
  await callAction(context, getOwner(product), 'duplicateProduct', {
    productId: product.id,
    copyId,
  });
  return getProduct(context, copyId);
}

test('the copy is a new draft with the same content', async () => {
  const product = await createProduct(context, seller, { type: 'lecture', status: 'hidden' });
  const { type, descriptionHtml, priceKrw, assets } = product;

  expect(await duplicateProduct(product)).toMatchObject({
    type,
    descriptionHtml,
    priceKrw,
    assets,
    status: 'draft',
    isHidden: false,
    hasPublishedCopy: false,
    submittedAt: null,
  });
});

test.each([
  ['en', 'Etudes', 'Etudes (copy)'],
  ['ko', '연습곡', '연습곡 (사본)'],
  ['en', '', ''],
  ['en', 'a'.repeat(100), `${'a'.repeat(93)} (copy)`],
  ['en', '🎹'.repeat(50), `${'🎹'.repeat(46)} (copy)`],
] as const)('in %s, the copy of %j is titled %j', async (language, title, expectedTitle) => {
  const owner = await createSeller(context, { language });
  const product = await createProduct(context, owner, {
    type: 'membership',
    status: 'draft',
    title,
  });

  expect((await duplicateProduct(product)).title).toBe(expectedTitle);
});

test('the copy of a booking has no slots', async () => {
  const copy = await duplicateProduct(await createProduct(context, seller, { type: 'booking' }));

  expect(await listSlots(context, copy.id)).toEqual([]);
});

test('a replay keeps the edits of the copy', async () => {
  const product = await createProduct(context, seller);
  const copy = await editProduct(context, await duplicateProduct(product), { title: 'Volume 2' });

  expect(await duplicateProduct(product, copy.id)).toEqual(copy);
});

test("copyId cannot name another seller's product", async () => {
  const otherProduct = await createProduct(context, await createSeller(context));
  const product = await createProduct(context, seller);

  await expect(duplicateProduct(product, otherProduct.id)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a copy past the product limit is refused', async () => {
  const product = await createProduct(context, seller);
  const batch = context.firestore.batch();
  for (let index = 1; index < limits.maxProductCount; index += 1) {
    batch.create(context.firestore.collection('products').doc(), { ownerId: seller.userId });
  }
  await batch.commit();

  await expect(duplicateProduct(product)).rejects.toMatchObject({ code: 'too-many-products' });
});
