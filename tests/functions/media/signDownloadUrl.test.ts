import { EMPTY_SELECTION, getEntitlementId } from '@/domain/order';
import type { Product } from '@/domain/product';
import { getCollections } from '@/functions/src/firestore/collections';
import { signSampleUrl } from '@/functions/src/media/signSampleUrl';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, editProduct, savePost } from '@/tests/support/server/productFactories';
import {
  createImageContent,
  MP4_CONTENT,
  PDF_CONTENT,
  startUpload,
  uploadFile,
  uploadVideo,
} from '@/tests/support/server/uploadFactories';
import {
  createSeller,
  createStaff,
  createUser,
  type TestSeller,
  type TestUser,
} from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;
let product: Product;

beforeEach(async () => {
  seller = await createSeller(context);
  product = await createProduct(context, seller);
});

async function createBuyer({ productId = product.id, activeUntil = null as Date | null } = {}) {
  const buyer = await createUser(context);
  const id = getEntitlementId(buyer.userId, productId);
  await getCollections(context.firestore)
    .entitlements.doc(id)
    .create({
      ...EMPTY_SELECTION,
      id,
      meetingDetails: '',
      orderId: 'order',
      productId,
      productType: 'pdf',
      productTitle: 'Spring Etudes',
      coverKey: null,
      sellerId: seller.userId,
      sellerName: seller.displayName,
      buyerId: buyer.userId,
      amountKrw: 20_000,
      activeUntil,
      renewal: null,
      progress: {},
      createdAt: new Date(),
    });
  return buyer;
}

async function downloadFile(caller: TestUser, storageKey = product.assetKeys[0]!) {
  const { url } = await callAction(context, caller, 'signDownloadUrl', { storageKey });
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

test.each<[string, () => Promise<TestUser>]>([
  ['the owner', () => Promise.resolve(seller)],
  ['staff', () => createStaff(context)],
  ['a buyer', () => createBuyer()],
])('%s can download the file', async (_name, getCaller) => {
  expect(await downloadFile(await getCaller())).toEqual(PDF_CONTENT);
});

test.each<[string, () => Promise<TestUser>]>([
  ['a user without an entitlement', () => createUser(context)],
  ["another product's buyer", () => createBuyer({ productId: 'other' })],
  ['a buyer whose access has ended', () => createBuyer({ activeUntil: new Date(0) })],
])('%s is refused', async (_name, getCaller) => {
  await expect(downloadFile(await getCaller())).rejects.toMatchObject({ code: 'forbidden' });
});

test('a buyer keeps access to a hidden product', async () => {
  const buyer = await createBuyer();
  await callAction(context, seller, 'setProductVisibility', {
    productId: product.id,
    isVisible: false,
  });

  expect(await downloadFile(buyer)).toEqual(PDF_CONTENT);
});

test('a buyer is refused a file that awaits review', async () => {
  const file = await uploadFile(context, seller);
  await editProduct(context, product, { assets: [file] });

  await expect(downloadFile(await createBuyer(), file.storageKey)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a pending upload cannot be downloaded', async () => {
  const { storageKey } = await startUpload(context, seller);

  await expect(downloadFile(seller, storageKey)).rejects.toMatchObject({ code: 'not-found' });
});

test("a download's extension follows its content", async () => {
  const { storageKey } = await uploadFile(context, seller, {
    content: await createImageContent('png'),
  });

  const { url } = await callAction(context, seller, 'signDownloadUrl', { storageKey });

  expect((await fetch(url)).headers.get('Content-Disposition')).toMatch(/score\.png$/);
});

test("a video's URL lasts six hours", async () => {
  const { storageKey } = await uploadVideo(context, seller);
  const signDownloadUrl = jest.fn(() => Promise.resolve('url'));
  const objectStore = { ...context.objectStore, signDownloadUrl };

  await callAction({ ...context, objectStore }, seller, 'signDownloadUrl', { storageKey });

  expect(signDownloadUrl).toHaveBeenCalledWith(
    storageKey,
    expect.objectContaining({ contentType: 'video/mp4', expiresInSeconds: 21_600 }),
  );
});

describe("a post's attachment", () => {
  async function downloadAsMember(activeUntil: Date) {
    const membership = await createProduct(context, seller, { type: 'membership' });
    const video = await uploadVideo(context, seller);
    await savePost(context, membership, { attachments: [video] });
    const member = await createBuyer({ productId: membership.id, activeUntil });
    return downloadFile(member, video.storageKey);
  }

  test('is signed for an active member', async () => {
    expect(await downloadAsMember(new Date('2100-01-01'))).toEqual(MP4_CONTENT);
  });

  test('is refused to an expired member', async () => {
    await expect(downloadAsMember(new Date(0))).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('signSampleUrl', () => {
  async function getPublishedCopy(productId: string) {
    return (await getCollections(context.firestore).publishedProducts.doc(productId).get()).data()!;
  }

  async function createProductWithSample(status: 'approved' | 'hidden') {
    const content = Buffer.from('%PDF-1.4 sample');
    const sample = { ...(await uploadFile(context, seller, { content })), isSample: true };
    const assets = [await uploadFile(context, seller), sample];
    return getPublishedCopy((await createProduct(context, seller, { status, assets })).id);
  }

  test('signs the sample', async () => {
    const url = await signSampleUrl(context, await createProductWithSample('approved'));

    expect(await (await fetch(url!)).text()).toBe('%PDF-1.4 sample');
  });

  test('signs nothing of a hidden product', async () => {
    expect(await signSampleUrl(context, await createProductWithSample('hidden'))).toBeNull();
  });

  test('signs nothing of a product without a sample', async () => {
    expect(await signSampleUrl(context, await getPublishedCopy(product.id))).toBeNull();
  });
});
