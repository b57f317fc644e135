import { BYTES_PER_MEGABYTE, limits } from '@/domain/limits';
import { getUploadReference } from '@/functions/src/media/uploads';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { PDF_CONTENT, putPart, startUpload } from '@/tests/support/server/uploadFactories';
import { createUser, type TestUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
const request = { uploadId: 'score', purpose: 'file', fileName: 'score.pdf', bytes: 100 } as const;
let user: TestUser;

beforeEach(async () => {
  user = await createUser(context);
});

async function listMissingParts(uploadId: string, caller = user) {
  return (await callAction(context, caller, 'signMissingParts', { uploadId })).parts;
}

test.each([
  [{ bytes: 0 }, 'file-empty'],
  [{ bytes: limits.maxFileBytes + 1 }, 'file-too-large'],
  [{ fileName: 'setup.exe' }, 'file-type-unsupported'],
  [{ uploadId: 'a'.repeat(129) }, 'invalid-input'],
])('an upload with %j is refused as %s', async (overrides, code) => {
  const result = callAction(context, user, 'createUpload', { ...request, ...overrides });

  await expect(result).rejects.toMatchObject({ code });
});

test('a 500 MB file has 62 parts of 8 MiB and one of 4 MiB', async () => {
  await callAction(context, user, 'createUpload', { ...request, bytes: limits.maxFileBytes });

  const parts = await listMissingParts('score');

  expect(parts.map(({ bytes }) => bytes / BYTES_PER_MEGABYTE)).toEqual([
    ...Array<number>(62).fill(8),
    4,
  ]);
});

test('a resumed upload needs only its missing parts', async () => {
  const content = Buffer.alloc(8 * BYTES_PER_MEGABYTE + 10);
  const { uploadId, parts } = await startUpload(context, user, { content });

  await putPart(parts[1]!, content);

  expect(await listMissingParts(uploadId)).toMatchObject([
    { offset: 0, bytes: 8 * BYTES_PER_MEGABYTE },
  ]);
});

test('a repeated call keeps the parts that were sent', async () => {
  await callAction(context, user, 'createUpload', request);
  await putPart((await listMissingParts('score'))[0]!, PDF_CONTENT);

  await callAction(context, user, 'createUpload', request);

  expect(await listMissingParts('score')).toEqual([]);
});

test('concurrent calls create one usable upload', async () => {
  await Promise.all([
    callAction(context, user, 'createUpload', request),
    callAction(context, user, 'createUpload', request),
  ]);

  expect(await listMissingParts('score')).toHaveLength(1);
});

test('an upload id cannot be reused for a different file', async () => {
  await callAction(context, user, 'createUpload', request);

  const result = callAction(context, user, 'createUpload', { ...request, bytes: 200 });

  await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
});

test("another user's upload has no parts to sign", async () => {
  const { uploadId } = await startUpload(context, user);

  const result = listMissingParts(uploadId, await createUser(context));

  await expect(result).rejects.toMatchObject({ code: 'not-found' });
});

test('an upload that the bucket has aborted starts again', async () => {
  await callAction(context, user, 'createUpload', request);
  const snapshot = await getUploadReference(context.firestore, user.userId, 'score').get();
  await context.objectStore.abortMultipartUpload(snapshot.data()!);

  await callAction(context, user, 'createUpload', request);

  expect((await putPart((await listMissingParts('score'))[0]!, PDF_CONTENT)).ok).toBe(true);
});

describe('with the most pending uploads', () => {
  function createUpload(uploadId: string) {
    return callAction(context, user, 'createUpload', { ...request, uploadId });
  }

  beforeEach(() =>
    Promise.all(
      Array.from({ length: limits.maxPendingUploadCount }, (_, index) => createUpload(`${index}`)),
    ),
  );

  test('a further one is refused', async () => {
    await expect(createUpload('further')).rejects.toMatchObject({ code: 'too-many-uploads' });
  });

  test('one of them can be resumed', async () => {
    expect(await createUpload('0')).toBeNull();
  });
});
