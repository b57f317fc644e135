import { randomUUID } from 'node:crypto';

import { limits } from '@/domain/limits';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  createDraft,
  type DraftOverrides,
  getProduct,
} from '@/tests/support/server/productFactories';
import {
  PDF_CONTENT,
  startUpload,
  uploadFile,
  uploadImage,
} from '@/tests/support/server/uploadFactories';
import {
  createSeller,
  createUser,
  type TestSeller,
  type TestUser,
} from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

async function saveDraft(overrides: DraftOverrides = {}, owner: TestUser = seller) {
  const productId = randomUUID();
  await callAction(context, owner, 'saveProduct', { productId, draft: createDraft(overrides) });
  return getProduct(context, productId);
}

test('an incomplete product is saved as a draft', async () => {
  expect(await saveDraft({ title: '', priceKrw: null })).toMatchObject({
    ownerId: seller.userId,
    status: 'draft',
    revision: 1,
    salesCount: 0,
  });
});

test('a user without a page cannot create a product', async () => {
  await expect(saveDraft({}, await createUser(context))).rejects.toMatchObject({
    code: 'page-required',
  });
});

test('the description is sanitized', async () => {
  const product = await saveDraft({ descriptionHtml: '<p onclick="alert(1)">악보</p>' });

  expect(product.descriptionHtml).toBe('<p>악보</p>');
});

test("an asset's name and size come from its upload", async () => {
  const file = await uploadFile(context, seller, { fileName: 'score.pdf' });

  const product = await saveDraft({ assets: [{ ...file, fileName: 'setup.exe', bytes: 1 }] });

  expect(product.assets).toMatchObject([{ fileName: 'score.pdf', bytes: PDF_CONTENT.length }]);
});

test('a file that is listed twice is one asset', async () => {
  const file = await uploadFile(context, seller);

  expect((await saveDraft({ assets: [file, file] })).assetKeys).toEqual([file.storageKey]);
});

test.each<[string, () => Promise<{ storageKey: string }>]>([
  ["another user's file", async () => uploadFile(context, await createUser(context))],
  ['a pending file', () => startUpload(context, seller)],
  ['an image', () => uploadImage(context, seller)],
])('%s cannot be an asset', async (_name, createUpload) => {
  const { storageKey } = await createUpload();

  const result = saveDraft({ assets: [{ storageKey, fileName: 'score.pdf', bytes: 1 }] });

  await expect(result).rejects.toMatchObject({ code: 'upload-incomplete' });
});

test.each<[string, () => Promise<{ storageKey: string }>]>([
  ["another user's image", async () => uploadImage(context, await createUser(context))],
  ['a private file', () => uploadFile(context, seller)],
])('%s cannot be a cover', async (_name, createUpload) => {
  const result = saveDraft({ coverKey: (await createUpload()).storageKey });

  await expect(result).rejects.toMatchObject({ code: 'upload-incomplete' });
});

test('one of two concurrent saves creates product 1,000, and the other is refused', async () => {
  const batch = context.firestore.batch();
  for (let index = 1; index < limits.maxProductCount; index += 1) {
    batch.create(context.firestore.collection('products').doc(), { ownerId: seller.userId });
  }
  await batch.commit();

  const results = await Promise.allSettled([saveDraft(), saveDraft()]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'too-many-products' } },
  ]);
});
