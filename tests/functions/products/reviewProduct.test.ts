import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, editProduct, getProduct } from '@/tests/support/server/productFactories';
import { getPage, getPublishedProduct } from '@/tests/support/server/storedDocuments';
import {
  createSeller,
  createStaff,
  type TestSeller,
  type TestUser,
} from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;
let staff: TestUser;

beforeEach(async () => {
  [seller, staff] = await Promise.all([createSeller(context), createStaff(context)]);
});

function approveProduct(productId: string, revision = 1) {
  return callAction(context, staff, 'approveProduct', { productId, revision });
}

function rejectProduct(productId: string, revision = 1, reason = 'Missing file') {
  return callAction(context, staff, 'rejectProduct', { productId, revision, reason });
}

test('approval publishes the reviewed content', async () => {
  const { id, assets } = await createProduct(context, seller, {
    status: 'in_review',
    priceKrw: 15_000,
  });

  await approveProduct(id);

  expect(await getPublishedProduct(context, id)).toMatchObject({
    id,
    assets,
    priceKrw: 15_000,
    isVisible: true,
  });
});

test('approval marks the page as changed', async () => {
  const { id } = await createProduct(context, seller, { status: 'in_review' });
  const { updatedAt } = await getPage(context, seller.userId);

  await approveProduct(id);

  expect((await getPage(context, seller.userId)).updatedAt).not.toEqual(updatedAt);
});

test("approving a hidden product's revision keeps it hidden", async () => {
  const product = await createProduct(context, seller, { status: 'hidden' });
  await editProduct(context, product, { title: 'Etudes II' });

  await approveProduct(product.id, 2);

  expect(await getPublishedProduct(context, product.id)).toMatchObject({
    title: 'Etudes II',
    isVisible: false,
  });
});

test('rejection records the reason', async () => {
  const { id } = await createProduct(context, seller, { status: 'in_review' });

  await rejectProduct(id, 1, 'Missing file');

  expect(await getProduct(context, id)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Missing file',
  });
});

test('rejection requires a reason', async () => {
  const { id } = await createProduct(context, seller, { status: 'in_review' });

  await expect(rejectProduct(id, 1, '  ')).rejects.toMatchObject({ code: 'invalid-input' });
});

test('rejecting a revision leaves the approved version on sale', async () => {
  const product = await createProduct(context, seller, { title: 'Etudes' });
  await editProduct(context, product, { title: 'Etudes II' });

  await rejectProduct(product.id, 2);

  expect(await getPublishedProduct(context, product.id)).toMatchObject({
    title: 'Etudes',
    isVisible: true,
  });
});

test('one of two concurrent decisions is refused', async () => {
  const { id } = await createProduct(context, seller, { status: 'in_review' });

  const results = await Promise.allSettled([approveProduct(id), rejectProduct(id)]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'product-status-conflict' } },
  ]);
});

describe.each([
  ['approval', approveProduct],
  ['rejection', rejectProduct],
])('%s', (_name, reviewProduct) => {
  test('of a stale revision is refused', async () => {
    const product = await createProduct(context, seller, { status: 'in_review' });
    await editProduct(context, product, { priceKrw: 30_000 });

    await expect(reviewProduct(product.id, 1)).rejects.toMatchObject({ code: 'revision-stale' });
  });

  test("of the reviewer's own product is refused", async () => {
    staff = await createSeller(context, { isStaff: true });
    const { id } = await createProduct(context, staff, { status: 'in_review' });

    await expect(reviewProduct(id)).rejects.toMatchObject({ code: 'own-product' });
  });

  test('of a draft is refused', async () => {
    const { id } = await createProduct(context, seller, { status: 'draft' });

    await expect(reviewProduct(id)).rejects.toMatchObject({ code: 'product-status-conflict' });
  });
});
