import { Timestamp } from 'firebase-admin/firestore';

import { getCollections } from '@/functions/src/firestore/collections';
import { republishPage } from '@/functions/src/pages/republishPage';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct, editProduct } from '@/tests/support/server/productFactories';
import { addBlocks } from '@/tests/support/server/storedDocuments';
import { startUpload, uploadFile, uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller, createUser, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

function publishPage() {
  return publishProfile(context, seller);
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

  test('a Korean host is readable as the default label', async () => {
    await addBlocks(context, seller.userId, [{ label: '', url: 'www.하나피아노.한국/악보' }]);

    expect((await publishPage()).blocks).toMatchObject([{ label: '하나피아노.한국' }]);
  });
});

describe('limits', () => {
  test.each([
    ['web links', { label: '가'.repeat(100), url: 'https://example.com/'.padEnd(2_048, 'a') }],
    ['Korean text blocks', { body: '가'.repeat(1_000) }],
  ] as const)(
    'the first 200 %s at their longest are published within 1 MiB',
    async (_kind, block) => {
      await addBlocks(
        context,
        seller.userId,
        Array.from({ length: 201 }, () => block),
      );

      const page = await publishPage();

      expect(page.blocks).toHaveLength(200);
      // JSON takes more bytes than Firestore for the same fields.
      expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(1024 ** 2);
    },
  );

  test.each([
    ['earliest', new Timestamp(-62_135_596_800, 0)],
    ['latest', new Timestamp(253_402_300_799, 999_999_000)],
  ])("a block with Firestore's %s time is published", async (_name, time) => {
    await addBlocks(context, seller.userId, [{}]);
    const { docs } = await context.firestore.collection(`pages/${seller.userId}/blocks`).get();
    await docs[0]!.ref.update({ startsAt: time, endsAt: time });

    expect((await publishPage()).blocks).toHaveLength(1);
  });
});

test('a blank text block is omitted', async () => {
  await addBlocks(context, seller.userId, [{ body: ' \n ' }]);

  expect((await publishPage()).blocks).toEqual([]);
});

test('only valid social links are published', async () => {
  const socialLinks = { instagram: '@mira', x: 'javascript:alert(1)', youtube: 'example.com/mira' };

  const page = await publishProfile(context, seller, { socialLinks });

  expect(page.socialLinks).toEqual({ instagram: 'https://www.instagram.com/mira' });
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

    expect(await publishPage()).toMatchObject({ avatarKey: null, inlineAvatar: null });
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

  await republishPage(context, seller.userId);

  const snapshot = await getCollections(context.firestore).publishedPages.doc(seller.handle).get();
  expect(snapshot.data()).toEqual(publishedPage);
});
