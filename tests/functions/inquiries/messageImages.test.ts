import type { Caller } from '@/functions/src/actions/runAction';
import { cleanUpUpload } from '@/functions/src/media/cleanUpUpload';
import { getUploadReferenceByKey } from '@/functions/src/media/uploads';
import { createTestStorefront } from '@/tests/storefront/createTestStorefront';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext, type TestContext } from '@/tests/support/server/createTestContext';
import {
  createListing,
  createVisitor,
  type Listing,
  sendMessage,
} from '@/tests/support/server/inquiryFactories';
import {
  createImageContent,
  uploadFile,
  uploadImage,
} from '@/tests/support/server/uploadFactories';
import { createStaff, createUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
let listing: Listing;

beforeAll(async () => {
  listing = await createListing(context);
});

async function uploadMessageImage(serverContext: TestContext, owner: Caller) {
  const file = { fileName: 'photo.jpg', content: await createImageContent() };
  return (await uploadFile(serverContext, owner, { purpose: 'message', ...file })).storageKey;
}

async function sendImage() {
  const parties = await createVisitor(context, listing);
  const storageKey = await uploadMessageImage(context, parties.buyer);
  await sendMessage(context, parties.buyer, parties.inquiryId, { text: '', imageKey: storageKey });
  return { ...parties, storageKey };
}

test.each(['buyer', 'seller'] as const)('the %s can download the image', async (role) => {
  const { storageKey, ...parties } = await sendImage();

  const { url } = await callAction(context, parties[role], 'signDownloadUrl', { storageKey });

  expect((await fetch(url)).status).toBe(200);
});

test.each([
  ['a third user', createUser],
  ['staff', createStaff],
])('%s gets no link to the image', async (_name, createCaller) => {
  const { storageKey } = await sendImage();

  const result = callAction(context, await createCaller(context), 'signDownloadUrl', {
    storageKey,
  });

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

test('a user cannot attach the image of another user', async () => {
  const { storageKey } = await sendImage();
  const { buyer, inquiryId } = await createVisitor(context, listing);

  const result = sendMessage(context, buyer, inquiryId, { imageKey: storageKey });

  await expect(result).rejects.toMatchObject({ code: 'upload-incomplete' });
});

test('a public image cannot be attached', async () => {
  const { buyer, inquiryId } = await createVisitor(context, listing);
  const { storageKey } = await uploadImage(context, buyer);

  const result = sendMessage(context, buyer, inquiryId, { imageKey: storageKey });

  await expect(result).rejects.toMatchObject({ code: 'upload-incomplete' });
});

test.each(['message', 'image'])('the storefront does not serve it under %s/', async (prefix) => {
  const { context: storefrontContext, seller, client } = await createTestStorefront();
  const storageKey = await uploadMessageImage(storefrontContext, seller);

  const { status } = await client.get(`/-/media/288/${storageKey.replace('message', prefix)}`);

  expect(status).toBe(404);
});

test('the cleanup keeps a sent image', async () => {
  const { storageKey } = await sendImage();

  for (const time of ['2027-03-01T00:00:00Z', '2027-06-01T00:00:00Z']) {
    context.clock.setCurrentTime(new Date(time));
    await cleanUpUpload(context, getUploadReferenceByKey(context.firestore, storageKey));
  }

  expect(await context.objectStore.getObjectSize(storageKey)).not.toBeNull();
});
