import { getEntitlementId } from '@/domain/order';
import type { Product } from '@/domain/product';
import { getCollections } from '@/functions/src/firestore/collections';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, editProduct } from '@/tests/support/server/productFactories';
import { PDF_CONTENT, startUpload, uploadFile } from '@/tests/support/server/uploadFactories';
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
  await getCollections(context.firestore).entitlements.doc(id).create({
    id,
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
