import { randomUUID } from 'node:crypto';

import { getUploadId } from '@/domain/files';
import { runAction } from '@/functions/src/actions/runAction';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { editProduct, getProduct, reviewProduct } from '@/tests/support/server/productFactories';
import { getPublishedProduct } from '@/tests/support/server/storedDocuments';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

/** Stores an approved product with only the fields of version 0.1.0, and `changes` to it. */
async function storeReleasedProduct(changes: object = {}) {
  const id = randomUUID();
  const { storageKey, fileName, bytes } = await uploadFile(context, seller);
  const content = {
    id,
    ownerId: seller.userId,
    type: 'pdf',
    title: 'Etudes',
    descriptionHtml: '<p>Old</p>',
    priceKrw: 20_000,
    coverKey: null,
    assets: [
      { id: getUploadId(storageKey), kind: 'file', storageKey, fileName, bytes, position: 0 },
    ],
    assetKeys: [storageKey],
    revision: 1,
  };
  await context.firestore
    .doc(`publishedProducts/${id}`)
    .create({ ...content, isVisible: true, approvedAt: new Date(0) });
  await context.firestore.doc(`products/${id}`).create({
    ...content,
    status: 'approved',
    reviewState: 'approved',
    rejectReason: null,
    isHidden: false,
    hasPublishedCopy: true,
    sellerHandle: seller.handle,
    salesCount: 0,
    submittedAt: new Date(0),
    createdAt: new Date(0),
    ...changes,
  });
  return getProduct(context, id);
}

const REVISION = { title: 'Etudes II', revision: 2 };
const PENDING = { ...REVISION, status: 'in_review', reviewState: 'pending' };
const REJECTED = { ...REVISION, status: 'rejected', reviewState: 'rejected', rejectReason: 'No' };

test('an identical save does not start a review', async () => {
  const product = await storeReleasedProduct();

  expect(await editProduct(context, product, {})).toEqual(product);
});

test('a product without takedownReason is not taken down', async () => {
  expect(await storeReleasedProduct()).toMatchObject({ status: 'approved', takedownReason: null });
});

test('a product without isStampEnabled has stamps off', async () => {
  const { id } = await storeReleasedProduct();

  expect(await getPublishedProduct(context, id)).toMatchObject({ isStampEnabled: false });
});

test('a new field goes live', async () => {
  const product = await storeReleasedProduct();

  await editProduct(context, product, { videoUrl: 'https://example.com/video' });

  expect(await getPublishedProduct(context, product.id)).toMatchObject({
    videoUrl: 'https://example.com/video',
  });
});

test.each([
  ['submitProduct', REJECTED, {}, 'in_review'],
  ['discardRevision', PENDING, {}, 'approved'],
  ['setProductVisibility', {}, { isVisible: false }, 'hidden'],
  ['deleteProduct', {}, {}, undefined],
] as const)('%s accepts the released shape', async (action, changes, fields, expectedStatus) => {
  const { id: productId } = await storeReleasedProduct(changes);

  await runAction(context, seller, { action, input: { productId, ...fields } });

  const snapshot = await context.firestore.doc(`products/${productId}`).get();
  expect(snapshot.get('status')).toBe(expectedStatus);
});

test.each([
  [undefined, 'Etudes II'],
  ['Misleading title', 'Etudes'],
])('a review with reason %j leaves %s on sale', async (reason, title) => {
  const { id } = await storeReleasedProduct(PENDING);

  await reviewProduct(context, id, reason);

  expect(await getPublishedProduct(context, id)).toMatchObject({ title, isVisible: true });
});

test('a duplicate has the same assets', async () => {
  const { id: productId, assets } = await storeReleasedProduct();
  const copyId = randomUUID();

  await callAction(context, seller, 'duplicateProduct', { productId, copyId });

  expect((await getProduct(context, copyId)).assets).toEqual(assets);
});
