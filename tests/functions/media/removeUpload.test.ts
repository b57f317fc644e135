import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, editProduct, savePost } from '@/tests/support/server/productFactories';
import {
  PDF_CONTENT,
  putPart,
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

function removeUpload(storageKey: string, caller: TestUser = seller) {
  return callAction(context, caller, 'removeUpload', { storageKey });
}

test('an unreferenced file is deleted', async () => {
  const { storageKey } = await uploadFile(context, seller);

  await removeUpload(storageKey);

  expect(await context.objectStore.getObjectSize(storageKey)).toBeNull();
});

test('a removed pending upload accepts no more parts', async () => {
  const { storageKey, parts } = await startUpload(context, seller);

  await removeUpload(storageKey);

  expect((await putPart(parts[0]!, PDF_CONTENT)).ok).toBe(false);
});

test('a repeated removal succeeds', async () => {
  const { storageKey } = await uploadFile(context, seller);
  await removeUpload(storageKey);

  expect(await removeUpload(storageKey)).toBeNull();
});

test('the key of a removed upload cannot be used again', async () => {
  const { storageKey, uploadId } = await startUpload(context, seller);
  await removeUpload(storageKey);
  const input = {
    uploadId,
    purpose: 'file',
    fileName: 'score.pdf',
    bytes: PDF_CONTENT.length,
  } as const;

  await expect(callAction(context, seller, 'createUpload', input)).rejects.toMatchObject({
    code: 'not-found',
  });
});

test("another user's file is refused", async () => {
  const { storageKey } = await uploadFile(context, seller);

  await expect(removeUpload(storageKey, await createUser(context))).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("a draft's file is in use", async () => {
  const { assetKeys } = await createProduct(context, seller, { status: 'draft' });

  await expect(removeUpload(assetKeys[0]!)).rejects.toMatchObject({ code: 'file-in-use' });
});

test('a file that only the published copy has is in use', async () => {
  const product = await createProduct(context, seller);
  await editProduct(context, product, { assets: [await uploadFile(context, seller)] });

  await expect(removeUpload(product.assetKeys[0]!)).rejects.toMatchObject({ code: 'file-in-use' });
});

test("a post's attachment is in use", async () => {
  const membership = await createProduct(context, seller, { type: 'membership', status: 'draft' });
  const file = await uploadFile(context, seller);
  await savePost(context, membership, { attachments: [file] });

  await expect(removeUpload(file.storageKey)).rejects.toMatchObject({ code: 'file-in-use' });
});

test('a file that one of two products drops is in use', async () => {
  const assets = [await uploadFile(context, seller)];
  const original = await createProduct(context, seller, { status: 'draft', assets });
  await createProduct(context, seller, { status: 'draft', assets });
  await editProduct(context, original, { assets: [] });

  await expect(removeUpload(assets[0]!.storageKey)).rejects.toMatchObject({ code: 'file-in-use' });
});

test.each<[string, (storageKey: string) => Promise<unknown>]>([
  [
    "a product's cover",
    (coverKey) => createProduct(context, seller, { status: 'draft', coverKey }),
  ],
  [
    'a preview image',
    (storageKey) => createProduct(context, seller, { status: 'draft', previewKeys: [storageKey] }),
  ],
  ["an order's cover", (coverKey) => context.firestore.collection('orders').add({ coverKey })],
  [
    "an open checkout's cover",
    (coverKey) => context.firestore.collection('checkouts').add({ coverKey, status: 'pending' }),
  ],
  [
    'an avatar',
    (avatarKey) => context.firestore.doc(`pages/${seller.userId}`).update({ avatarKey }),
  ],
])('%s is in use', async (_name, addReference) => {
  const { storageKey } = await uploadImage(context, seller);
  await addReference(storageKey);

  await expect(removeUpload(storageKey)).rejects.toMatchObject({ code: 'file-in-use' });
});

test('of a concurrent removal and a save that adds the file, one is refused', async () => {
  const file = await uploadFile(context, seller);

  const results = await Promise.allSettled([
    removeUpload(file.storageKey),
    createProduct(context, seller, { status: 'draft', assets: [file] }),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
