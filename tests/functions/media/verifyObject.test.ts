import { getCompletedUpload } from '@/functions/src/media/uploads';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  createImageContent,
  PDF_CONTENT,
  uploadFile,
  uploadImage,
} from '@/tests/support/server/uploadFactories';
import { createUser, type TestUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
let user: TestUser;

beforeAll(async () => {
  user = await createUser(context);
});

function prefixPdf(prefix: string): Buffer {
  return Buffer.concat([Buffer.from(prefix), PDF_CONTENT]);
}

test.each([
  ['a byte order mark', '\uFEFF'],
  ['a line break', '\r\n'],
  ['1,019 spaces', ' '.repeat(1_019)],
])('a PDF with %s before its header is accepted', async (_name, prefix) => {
  const { storageKey } = await uploadFile(context, user, { content: prefixPdf(prefix) });

  expect(await getCompletedUpload(context.firestore, storageKey)).toMatchObject({
    contentType: 'application/pdf',
  });
});

test.each([
  ['one byte', Buffer.from('%')],
  ['a PDF header after 1,024 bytes', prefixPdf(' '.repeat(1_024))],
  ['an executable that embeds a PDF', prefixPdf('MZ')],
  ['a truncated ZIP archive', prefixPdf('PK\x03\x04')],
])('a file with %s is refused', async (_name, content) => {
  await expect(uploadFile(context, user, { content })).rejects.toMatchObject({
    code: 'file-type-unsupported',
  });
});

test("an image's type comes from its content and not its name", async () => {
  const content = await createImageContent('png');

  const { storageKey } = await uploadImage(context, user, { fileName: 'cover.JPG', content });

  expect(await getCompletedUpload(context.firestore, storageKey)).toMatchObject({
    contentType: 'image/png',
  });
});

test('an image in an unsupported format is refused', async () => {
  const result = uploadImage(context, user, { content: await createImageContent('webp') });

  await expect(result).rejects.toMatchObject({ code: 'image-type-unsupported' });
});

test.each(['jpeg', 'png'] as const)('a truncated %s is refused', async (format) => {
  const image = await createImageContent(format);

  const result = uploadImage(context, user, { content: image.subarray(0, image.length >> 1) });

  await expect(result).rejects.toMatchObject({ code: 'file-unreadable' });
});

test.each(['', 'image/a', 'image/__a/b__', 'image/a/b/c', 'image/absent/absent'])(
  'the key %j is not a completed upload',
  async (storageKey) => {
    expect(await getCompletedUpload(context.firestore, storageKey)).toBeNull();
  },
);
