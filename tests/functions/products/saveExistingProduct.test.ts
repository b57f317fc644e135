import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createDraft, createProduct, editProduct } from '@/tests/support/server/productFactories';
import { getPage, getPublishedProduct } from '@/tests/support/server/storedDocuments';
import { uploadFile, uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

test("another seller's product cannot be overwritten", async () => {
  const { id: productId } = await createProduct(context, seller, { status: 'draft' });
  const input = { productId, draft: createDraft() };

  const result = callAction(context, await createSeller(context), 'saveProduct', input);

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

test('an identical save changes nothing', async () => {
  const descriptionHtml = '<p><a href="https://example.com">a & b</a><br></p>';
  const product = await createProduct(context, seller, { descriptionHtml });

  expect(await editProduct(context, product, { descriptionHtml })).toEqual(product);
});

test.each([{ title: 'Etudes II' }, { priceKrw: 30_000 }])(
  'the edit %j sends an approved product back to review',
  async (changes) => {
    const product = await createProduct(context, seller);

    const editedProduct = await editProduct(context, product, changes);

    expect(editedProduct).toMatchObject({ ...changes, status: 'in_review', revision: 2 });
  },
);

test('a replaced file sends an approved product back to review', async () => {
  const product = await createProduct(context, seller);
  const assets = [await uploadFile(context, seller)];

  expect(await editProduct(context, product, { assets })).toMatchObject({
    status: 'in_review',
    revision: 2,
  });
});

test('a revision joins the end of the review queue', async () => {
  const laterContext = createTestContext({ firestore: context.firestore });
  laterContext.clock.setCurrentTime(new Date('2030-01-01T00:00:00Z'));
  const product = await createProduct(context, seller);

  const { submittedAt } = await editProduct(laterContext, product, { title: 'Etudes II' });

  expect(submittedAt?.toISOString()).toBe('2030-01-01T00:00:00.000Z');
});

test('a revision leaves the published copy unchanged', async () => {
  const product = await createProduct(context, seller);
  const publishedProduct = await getPublishedProduct(context, product.id);

  await editProduct(context, product, {
    priceKrw: 30_000,
    assets: [await uploadFile(context, seller)],
  });

  expect(await getPublishedProduct(context, product.id)).toEqual(publishedProduct);
});

test('the description and the cover go live at once, even beside a revision', async () => {
  const product = await createProduct(context, seller, { title: 'Etudes' });
  const { storageKey: coverKey } = await uploadImage(context, seller);

  await editProduct(context, product, {
    title: 'Etudes II',
    descriptionHtml: '<p>New</p>',
    coverKey,
  });

  expect(await getPublishedProduct(context, product.id)).toMatchObject({
    title: 'Etudes',
    descriptionHtml: '<p>New</p>',
    coverKey,
  });
});

test('a description edit needs no review', async () => {
  const product = await createProduct(context, seller);

  const editedProduct = await editProduct(context, product, { descriptionHtml: '<p>New</p>' });

  expect(editedProduct).toMatchObject({ status: 'approved', revision: 1 });
});

test('a new cover marks the page as changed', async () => {
  const product = await createProduct(context, seller);
  const { updatedAt } = await getPage(context, seller.userId);

  await editProduct(context, product, {
    coverKey: (await uploadImage(context, seller)).storageKey,
  });

  expect((await getPage(context, seller.userId)).updatedAt).not.toEqual(updatedAt);
});

test.each(['in_review', 'approved', 'hidden'] as const)(
  'a product with status %s cannot lose its files',
  async (status) => {
    const product = await createProduct(context, seller, { status });

    const result = editProduct(context, product, { assets: [] });

    await expect(result).rejects.toMatchObject({ code: 'product-incomplete' });
  },
);

test('an edited rejected product stays rejected until it is resubmitted', async () => {
  const product = await createProduct(context, seller, { status: 'rejected' });

  expect((await editProduct(context, product, { title: 'Etudes II' })).status).toBe('rejected');
});

test('an asset keeps its id when it moves', async () => {
  const product = await createProduct(context, seller, { status: 'draft' });
  const asset = product.assets[0]!;

  const { assets } = await editProduct(context, product, {
    assets: [await uploadFile(context, seller), asset],
  });

  expect(assets[1]).toEqual({ ...asset, position: 1 });
});
