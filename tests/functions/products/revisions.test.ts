import type { Product, ProductType } from '@/domain/product';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  addSlots,
  createProduct,
  type DraftOverrides,
  editProduct,
  getProduct,
  reviewProduct,
  savePost,
} from '@/tests/support/server/productFactories';
import { getPublishedProduct } from '@/tests/support/server/storedDocuments';
import { uploadImage, uploadVideo } from '@/tests/support/server/uploadFactories';
import {
  createHandle,
  createSeller,
  createStaff,
  type TestSeller,
} from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

async function approveAsSeen({ id: productId, revision }: Product) {
  return callAction(context, await createStaff(context), 'approveProduct', { productId, revision });
}

async function createLecture() {
  const uploadLesson = async (title: string) => ({
    ...(await uploadVideo(context, seller)),
    title,
  });
  const assets = await Promise.all(['One', 'Two'].map(uploadLesson));
  return createProduct(context, seller, { type: 'lecture', assets });
}

test.each<[string, (assets: Product['assets']) => Product['assets']]>([
  ['titles', (assets) => assets.map((asset) => ({ ...asset, title: 'New' }))],
  ['order', (assets) => [...assets].reverse()],
  ['sample', (assets) => assets.map((asset, index) => ({ ...asset, isSample: index === 0 }))],
])("a change to the lessons' %s awaits review", async (_name, changeAssets) => {
  const product = await createLecture();

  const { status } = await editProduct(context, product, { assets: changeAssets(product.assets) });

  expect(status).toBe('in_review');
  expect((await getPublishedProduct(context, product.id))?.assets).toEqual(product.assets);
});

test("a revision is in review under the seller's current handle", async () => {
  const product = await createProduct(context, seller);
  const handle = createHandle();
  await callAction(context, seller, 'changeHandle', { handle });

  const { sellerHandle } = await editProduct(context, product, { priceKrw: 30_000 });

  expect(sellerHandle).toBe(handle);
});

async function uploadImageKey() {
  return (await uploadImage(context, seller)).storageKey;
}

describe.each<[string, ProductType, () => Promise<DraftOverrides> | DraftOverrides]>([
  ['description', 'pdf', () => ({ descriptionHtml: '<p>New</p>' })],
  ['cover', 'pdf', async () => ({ coverKey: await uploadImageKey() })],
  ['previews', 'pdf', async () => ({ previewKeys: [await uploadImageKey()] })],
  ['video link', 'pdf', () => ({ videoUrl: 'https://example.com/video' })],
  [
    'questions',
    'commission',
    () => ({ questions: [{ id: 'key', prompt: 'Key?', required: true }] }),
  ],
  ['notice', 'booking', () => ({ noticeMinutes: 30 })],
  ['meeting details', 'booking', () => ({ meetingDetails: 'Room 3' })],
])('a change to the %s', (_name, type, createChanges) => {
  test('goes live without a review', async () => {
    const product = await createProduct(context, seller, { type });
    const changes = await createChanges();

    const { status } = await editProduct(context, product, changes);

    expect(status).toBe('approved');
    expect(await getPublishedProduct(context, product.id)).toMatchObject(changes);
  });

  test('makes a review stale', async () => {
    const product = await createProduct(context, seller, { type, status: 'in_review' });

    await editProduct(context, product, await createChanges());

    await expect(approveAsSeen(product)).rejects.toMatchObject({ code: 'revision-stale' });
  });
});

test.each<[string, ProductType, (product: Product) => Promise<unknown>]>([
  ['slot', 'booking', (product) => addSlots(context, product, [{}])],
  ['post', 'membership', (product) => savePost(context, product)],
])('a new %s makes a review stale', async (_name, type, changeProduct) => {
  const product = await createProduct(context, seller, { type, status: 'in_review' });

  await changeProduct(product);

  await expect(approveAsSeen(product)).rejects.toMatchObject({ code: 'revision-stale' });
});

test("an edit between a rejection and a resubmission makes a second reviewer's approval stale", async () => {
  const product = await createProduct(context, seller, { status: 'in_review' });
  await reviewProduct(context, product.id, 'Missing file');

  await editProduct(context, product, { descriptionHtml: '<p>New</p>' });
  await callAction(context, seller, 'submitProduct', { productId: product.id });

  await expect(approveAsSeen(product)).rejects.toMatchObject({ code: 'revision-stale' });
});

test('a replayed save does not make a review stale', async () => {
  const product = await createProduct(context, seller, { type: 'commission', status: 'in_review' });

  expect((await editProduct(context, product, {})).revision).toBe(product.revision);
});

test('a product on sale cannot lose its questions while its revision is rejected', async () => {
  const product = await createProduct(context, seller, { type: 'commission' });
  await editProduct(context, product, { title: 'Etudes II' });
  await reviewProduct(context, product.id, 'Misleading title');

  await expect(editProduct(context, product, { questions: [] })).rejects.toMatchObject({
    code: 'product-incomplete',
  });
});

test.each([undefined, 'Too expensive'])(
  'an edit back to the approved price ends the review (rejection: %s)',
  async (reason) => {
    const product = await createProduct(context, seller, { priceKrw: 20_000 });
    await editProduct(context, product, { priceKrw: 30_000 });
    if (reason) await reviewProduct(context, product.id, reason);

    const editedProduct = await editProduct(context, product, { priceKrw: 20_000 });

    expect(editedProduct).toMatchObject({ status: 'approved', rejectReason: null });
  },
);

test('discarding restores the title, price and assets, and keeps the live edits', async () => {
  const product = await createLecture();
  const { title, priceKrw, assets, assetKeys } = product;
  const descriptionHtml = '<p>New</p>';
  await editProduct(context, product, {
    title: 'New',
    priceKrw: 1_000,
    assets: assets.slice(1),
    descriptionHtml,
  });

  await callAction(context, seller, 'discardRevision', { productId: product.id });

  expect(await getProduct(context, product.id)).toMatchObject({
    title,
    priceKrw,
    assets,
    assetKeys,
    descriptionHtml,
  });
});
