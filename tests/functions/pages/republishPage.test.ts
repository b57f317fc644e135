import { getCollections } from '@/functions/src/firestore/collections';
import { republishPage } from '@/functions/src/pages/republishPage';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, editProduct } from '@/tests/support/server/productFactories';
import { addBlocks } from '@/tests/support/server/storedDocuments';
import { startUpload, uploadFile, uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller, createUser, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

async function publishPage() {
  await republishPage(context, seller.userId);
  return (await getCollections(context.firestore).publishedPages.doc(seller.handle).get()).data()!;
}

function setAvatar(avatarKey: string) {
  return context.firestore.doc(`pages/${seller.userId}`).update({ avatarKey });
}

describe('links', () => {
  test('a link is normalized, and takes its host as the default label', async () => {
    await addBlocks(context, seller.userId, [{ label: '', url: ' www.example.com/악보 ' }]);

    expect((await publishPage()).blocks).toMatchObject([
      { label: 'example.com', url: 'https://www.example.com/%EC%95%85%EB%B3%B4' },
    ]);
  });

  test.each([{ url: '' }, { url: 'javascript:alert(1)' }, { visible: false }])(
    'a link with %j is omitted',
    async (block) => {
      await addBlocks(context, seller.userId, [block]);

      expect((await publishPage()).blocks).toEqual([]);
    },
  );

  test('blocks are in the order of their positions', async () => {
    await addBlocks(context, seller.userId, [
      { label: 'Second', position: 10 },
      { label: 'First', position: 9 },
    ]);

    expect((await publishPage()).blocks).toMatchObject([{ label: 'First' }, { label: 'Second' }]);
  });

  test('a page publishes its first 200 blocks at their longest', async () => {
    const block = { label: '가'.repeat(100), url: 'https://example.com/'.padEnd(2_048, 'a') };
    await addBlocks(
      context,
      seller.userId,
      Array.from({ length: 201 }, () => block),
    );

    expect((await publishPage()).blocks).toHaveLength(200);
  });
});

describe('products', () => {
  test.each(['draft', 'in_review', 'rejected', 'hidden'] as const)(
    'a product with status %s is omitted',
    async (status) => {
      const product = await createProduct(context, seller, { status });
      await addBlocks(context, seller.userId, [{ productId: product.id }]);

      expect((await publishPage()).blocks).toEqual([]);
    },
  );

  test('the approved version stays public while a revision is in review', async () => {
    const product = await createProduct(context, seller, { title: 'Etudes', priceKrw: 20_000 });
    await editProduct(context, product, { title: 'Etudes II', priceKrw: 30_000 });

    expect((await publishPage()).blocks).toMatchObject([
      { kind: 'product', productId: product.id, title: 'Etudes', priceKrw: 20_000 },
    ]);
  });

  test("another seller's product is omitted", async () => {
    const product = await createProduct(context, await createSeller(context));
    await addBlocks(context, seller.userId, [{ productId: product.id }]);

    expect((await publishPage()).blocks).toEqual([]);
  });
});

describe('avatar', () => {
  test("the owner's completed image is published", async () => {
    const { storageKey } = await uploadImage(context, seller);
    await setAvatar(storageKey);

    expect((await publishPage()).avatarKey).toBe(storageKey);
  });

  test("another user's image is omitted", async () => {
    await setAvatar((await uploadImage(context, await createUser(context))).storageKey);

    expect((await publishPage()).avatarKey).toBeNull();
  });

  test('a pending image is omitted', async () => {
    const upload = await startUpload(context, seller, { purpose: 'image', fileName: 'a.jpg' });
    await setAvatar(upload.storageKey);

    expect((await publishPage()).avatarKey).toBeNull();
  });

  test("an image key with a private file's id is omitted", async () => {
    await setAvatar((await uploadFile(context, seller)).storageKey.replace('file/', 'image/'));

    expect((await publishPage()).avatarKey).toBeNull();
  });
});

test('a repeated trigger publishes the same page', async () => {
  await addBlocks(context, seller.userId, [{}]);
  const publishedPage = await publishPage();

  expect(await publishPage()).toEqual(publishedPage);
});
