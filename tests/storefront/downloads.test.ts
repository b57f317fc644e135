import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { callAction } from '@/tests/support/server/callAction';
import { extractPdfText } from '@/tests/support/server/extractPdfText';
import {
  createProduct,
  editProduct,
  reviewProduct,
  savePost,
} from '@/tests/support/server/productFactories';
import { PDF_CONTENT, uploadFile } from '@/tests/support/server/uploadFactories';
import { createUser, type TestUser } from '@/tests/support/server/userFactories';

import { createBrowserClient } from './createBrowserClient';
import { createPurchasesStorefront } from './createPurchasesStorefront';
import { BASE_URL } from './createTestStorefront';

type Storefront = Awaited<ReturnType<typeof createPurchasesStorefront>>;
/** The user and the file of a download. They default to the buyer and the file that she bought. */
interface Download {
  user?: TestUser;
  storageKey?: string;
}

async function hideProduct({ context, seller, product }: Storefront): Promise<Download> {
  const input = { productId: product.id, isVisible: false };
  await callAction(context, seller, 'setProductVisibility', input);
  return {};
}

async function createStranger({ context }: Storefront) {
  return { user: await createUser(context) };
}

async function buyOtherProduct({ context, seller }: Storefront) {
  const [user, { id }] = await Promise.all([createUser(context), createProduct(context, seller)]);
  await purchaseProduct(context, { buyerId: user.userId, productId: id });
  return { user };
}

async function joinMembership({ context, seller, buyer }: Storefront) {
  const membership = await createProduct(context, seller, { type: 'membership' });
  const file = await uploadFile(context, seller);
  await savePost(context, membership, { attachments: [file] });
  await purchaseProduct(context, { buyerId: buyer.userId, productId: membership.id });
  return { storageKey: file.storageKey };
}

async function expireMembership(storefront: Storefront) {
  const download = await joinMembership(storefront);
  storefront.context.clock.setCurrentTime(new Date('2027-02-13T03:00:00Z'));
  return download;
}

async function reviseFile({ context, seller, product }: Storefront, fileName = 'revised.pdf') {
  const file = await uploadFile(context, seller, { fileName });
  await editProduct(context, product, { assets: [file] });
  return { storageKey: file.storageKey };
}

async function replaceFile(storefront: Storefront, fileName?: string): Promise<Download> {
  await reviseFile(storefront, fileName);
  await reviewProduct(storefront.context, storefront.product.id);
  return {};
}

test.each<[string, 'signed' | 'refused', (storefront: Storefront) => Promise<Download>]>([
  ["a hidden product's file", 'signed', hideProduct],
  ["an active member's attachment", 'signed', joinMembership],
  ["a stranger's download", 'refused', createStranger],
  ["the download of another product's buyer", 'refused', buyOtherProduct],
  ["an expired member's attachment", 'refused', expireMembership],
  ["a pending revision's file", 'refused', reviseFile],
  ['a file that a later approval removed', 'refused', replaceFile],
])('%s is %s in the app and on the web', async (_name, expectedResult, arrangeDownload) => {
  const storefront = await createPurchasesStorefront();
  const { context, client, buyer, product } = storefront;
  const { user = buyer, storageKey = product.assetKeys[0]! } = await arrangeDownload(storefront);
  await client.signIn(user);

  const appResult = await callAction(context, user, 'signDownloadUrl', { storageKey }).then(
    () => 'signed',
    (error: unknown) => error,
  );
  const { status } = await client.get(`/-/purchases/downloads/${storageKey}`);

  expect({ appResult, status }).toMatchObject(
    expectedResult === 'signed'
      ? { appResult: 'signed', status: 302 }
      : { appResult: { code: 'forbidden' }, status: 403 },
  );
});

test('a link downloads the latest approved file under its Korean name in NFC', async () => {
  const storefront = await createPurchasesStorefront();
  const { client, purchasePath } = storefront;
  await replaceFile(storefront, '악보.pdf'.normalize('NFD'));
  const [linkUrl] = /[^"]+\/downloads\/[^"]+/.exec((await client.get(purchasePath)).html)!;

  const response = await fetch((await client.get(linkUrl)).location);

  expect(response.headers.get('Content-Disposition')).toBe(
    "attachment; filename*=UTF-8''%EC%95%85%EB%B3%B4.pdf",
  );
  expect(Buffer.from(await response.arrayBuffer())).toEqual(PDF_CONTENT);
});

test('a download of a product with stamps has the order number', async () => {
  const { client, product, orderId } = await createPurchasesStorefront({ isStampEnabled: true });

  const { location } = await client.get(`/-/purchases/downloads/${product.assetKeys[0]}`);

  const [page] = await extractPdfText(new Uint8Array(await (await fetch(location)).arrayBuffer()));
  expect(page?.text).toContain(orderId);
});

test('a download without a session leads through sign-in to the list', async () => {
  const { context, product } = await createPurchasesStorefront();

  const response = await createBrowserClient(context).get(
    `/-/purchases/downloads/${product.assetKeys[0]}`,
  );

  expect(response.location).toBe(`${BASE_URL}/-/sign-in?next=%2F-%2Fpurchases`);
});
