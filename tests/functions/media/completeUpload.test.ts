import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  PDF_CONTENT,
  putPart,
  startUpload,
  uploadFile,
} from '@/tests/support/server/uploadFactories';
import { createUser, type TestUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
let user: TestUser;

beforeEach(async () => {
  user = await createUser(context);
});

function completeUpload(uploadId: string, callContext = context) {
  return callAction(callContext, user, 'completeUpload', { uploadId });
}

async function sendParts(content = PDF_CONTENT) {
  const upload = await startUpload(context, user, { content });
  await Promise.all(upload.parts.map((part) => putPart(part, content)));
  return upload;
}

test('a file name from a Mac is stored in NFC', async () => {
  const file = await uploadFile(context, user, { fileName: '악보.PDF'.normalize('NFD') });

  expect(file.fileName).toBe('악보.PDF');
});

test('a file of two parts is assembled in order', async () => {
  const content = Buffer.concat([PDF_CONTENT, Buffer.alloc(8 * BYTES_PER_MEGABYTE, 'score')]);

  const { storageKey } = await uploadFile(context, user, { content });

  expect(content.equals(await context.objectStore.readObject(storageKey))).toBe(true);
});

test('an upload with a missing part is refused', async () => {
  const { uploadId } = await startUpload(context, user);

  await expect(completeUpload(uploadId)).rejects.toMatchObject({ code: 'upload-incomplete' });
});

test('a repeated call returns the same file', async () => {
  const { uploadId } = await sendParts();
  const file = await completeUpload(uploadId);

  expect(await completeUpload(uploadId)).toEqual(file);
});

test('concurrent calls both return the file', async () => {
  const { uploadId, storageKey } = await sendParts();

  const files = await Promise.all([completeUpload(uploadId), completeUpload(uploadId)]);

  expect(files).toMatchObject([{ storageKey }, { storageKey }]);
});

test('a call that failed after the object was assembled can be repeated', async () => {
  const { uploadId, storageKey } = await sendParts();
  const readObject = () => Promise.reject(new Error('Connection reset'));
  const failingContext = { ...context, objectStore: { ...context.objectStore, readObject } };
  await expect(completeUpload(uploadId, failingContext)).rejects.toThrow('Connection reset');

  expect(await completeUpload(uploadId)).toMatchObject({ storageKey });
});

test('a completed upload has no parts to sign', async () => {
  const { uploadId } = await sendParts();
  await completeUpload(uploadId);

  expect(await callAction(context, user, 'signMissingParts', { uploadId })).toEqual({ parts: [] });
});

test('an old part URL cannot replace a completed file', async () => {
  const { uploadId, storageKey, parts } = await sendParts();
  await completeUpload(uploadId);

  await putPart(parts[0]!, Buffer.alloc(PDF_CONTENT.length));
  await completeUpload(uploadId);

  expect(Buffer.from(await context.objectStore.readObject(storageKey))).toEqual(PDF_CONTENT);
});

test('a refused file is deleted', async () => {
  const { uploadId, storageKey } = await sendParts(Buffer.from('<html></html>'));

  await expect(completeUpload(uploadId)).rejects.toMatchObject({ code: 'file-type-unsupported' });

  expect(await context.objectStore.getObjectSize(storageKey)).toBeNull();
});

test('a repeated call for a refused file gives the same cause', async () => {
  const { uploadId } = await sendParts(Buffer.from('<html></html>'));
  await Promise.allSettled([completeUpload(uploadId)]);

  await expect(completeUpload(uploadId)).rejects.toMatchObject({ code: 'file-type-unsupported' });
});
