import { FieldValue } from 'firebase-admin/firestore';

import type { StoredFile } from '@/domain/files';
import { cleanUpUploads } from '@/functions/src/media/cleanUpUploads';
import { getCompletedUpload, getUploadReferenceByKey } from '@/functions/src/media/uploads';
import { callAction } from '@/tests/support/server/callAction';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import type { TestContext } from '@/tests/support/server/createTestContext';
import { createProduct, editProduct } from '@/tests/support/server/productFactories';
import {
  PDF_CONTENT,
  putPart,
  startUpload,
  uploadFile,
} from '@/tests/support/server/uploadFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

let context: TestContext;
let seller: TestSeller;
let file: StoredFile;

function getDay(dayIndex: number): Date {
  return new Date(Date.UTC(2027, 0, 1 + dayIndex));
}

beforeEach(async () => {
  context = await createEmptyTestContext();
  context.clock.setCurrentTime(getDay(0));
  seller = await createSeller(context);
  file = await uploadFile(context, seller);
});

async function runOnDays(...dayIndexes: number[]) {
  for (const dayIndex of dayIndexes) {
    context.clock.setCurrentTime(getDay(dayIndex));
    await cleanUpUploads(context);
  }
}

async function hasObject({ storageKey } = file) {
  return (await context.objectStore.getObjectSize(storageKey)) !== null;
}

function createDraftProduct() {
  return createProduct(context, seller, { status: 'draft', assets: [file] });
}

test.each([
  [[8, 37], true],
  [[8, 38], false],
  [[8, 38, 38, 39], false],
  [[400], true],
  [[400, 900], false],
])('after runs on the days %j, an unreferenced file exists: %p', async (dayIndexes, exists) => {
  await runOnDays(...dayIndexes);

  expect(await hasObject()).toBe(exists);
});

test('a referenced file is kept', async () => {
  await createDraftProduct();

  await runOnDays(8, 39, 70);

  expect(await hasObject()).toBe(true);
});

test('a referenced upload is not checked again for 30 days', async () => {
  await createDraftProduct();
  await runOnDays(8);
  const runTransaction = jest.spyOn(context.firestore, 'runTransaction');

  await runOnDays(9, 37);

  expect(runTransaction).not.toHaveBeenCalled();
});

test('a file is deleted after its product has dropped it', async () => {
  const product = await createDraftProduct();
  await runOnDays(8);
  await editProduct(context, product, { assets: [] });

  await runOnDays(39, 69);

  expect(await hasObject()).toBe(false);
});

test('a reference in between restarts the 30 days', async () => {
  await runOnDays(8);
  const product = await createDraftProduct();
  await runOnDays(9);
  await editProduct(context, product, { assets: [] });

  await runOnDays(40, 69);

  expect(await hasObject()).toBe(true);
});

test('a save during the deletion is refused or keeps its file', async () => {
  await runOnDays(8);

  const [, save] = await Promise.allSettled([runOnDays(38), createDraftProduct()]);

  expect(await hasObject()).toBe(save.status === 'fulfilled');
});

test('a record without the cleanup fields is cleaned up', async () => {
  await getUploadReferenceByKey(context.firestore, file.storageKey).update({
    nextCheckAt: FieldValue.delete(),
    unreferencedSince: FieldValue.delete(),
  });

  await runOnDays(8, 38);

  expect(await hasObject()).toBe(false);
});

test('a deletion that failed is repeated by the next run', async () => {
  await runOnDays(8);
  jest.spyOn(context.objectStore, 'deleteObject').mockRejectedValueOnce(new Error('Timeout'));
  await expect(runOnDays(38)).rejects.toThrow('failed for 1 uploads');

  await runOnDays(39);

  expect(await hasObject()).toBe(false);
});

test('every page of uploads is checked', async () => {
  const upload = await getCompletedUpload(context.firestore, file.storageKey);
  const batch = context.firestore.batch();
  for (let index = 0; index < 60; index += 1) {
    const storageKey = `file/${seller.userId}/-${index}`;
    batch.set(getUploadReferenceByKey(context.firestore, storageKey), { ...upload!, storageKey });
  }
  await batch.commit();

  await runOnDays(8);

  const query = context.firestore.collection('uploads').where('unreferencedSince', '==', getDay(8));
  expect((await query.count().get()).data().count).toBe(61);
});

test.each([
  [6, true],
  [8, false],
])('on day %i, a pending upload accepts a part: %p', async (dayIndex, isAccepted) => {
  const { parts } = await startUpload(context, seller);

  await runOnDays(dayIndex);

  expect((await putPart(parts[0]!, PDF_CONTENT)).ok).toBe(isAccepted);
});

test('an abandoned upload can start again with the same key', async () => {
  const { uploadId } = await startUpload(context, seller);
  await runOnDays(8);

  await callAction(context, seller, 'createUpload', {
    uploadId,
    purpose: 'file',
    fileName: 'score.pdf',
    bytes: PDF_CONTENT.length,
  });

  const { parts } = await callAction(context, seller, 'signMissingParts', { uploadId });
  expect(parts).toHaveLength(1);
});
