import { getCompletedUpload } from '@/functions/src/media/uploads';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  createImageContent,
  createVideoContent,
  createZipContent,
  EPUB_CONTENT,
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

function uploadLesson(content: Buffer) {
  return uploadFile(context, user, { purpose: 'video', fileName: 'IMG_0001.MOV', content });
}

test.each([
  ['an iPhone', createVideoContent('qt  ', 'qt  '), 'video/quicktime'],
  ['an old QuickTime', Buffer.from('\0\0\0\x08wide\0\0\0\x08mdat'), 'video/quicktime'],
  ['an Android phone', createVideoContent('mp42', 'isom', 'mp42'), 'video/mp4'],
  ['an old Android phone', createVideoContent('3gp4', 'isom', '3gp4'), 'video/mp4'],
  ['FFmpeg', createVideoContent('isom', 'isom', 'iso2', 'avc1', 'mp41'), 'video/mp4'],
  ['Compressor', createVideoContent('M4V ', 'M4V ', 'M4A ', 'mp42', 'isom'), 'video/mp4'],
  ['a Sony camera', createVideoContent('XAVC', 'XAVC', 'mp42', 'iso2'), 'video/mp4'],
])('a video from %s is accepted', async (_name, content, contentType) => {
  expect(await uploadLesson(content)).toMatchObject({ contentType });
});

test.each([
  ['a HEIC photo', createVideoContent('heic', 'mif1', 'heic')],
  ['an audio file', createVideoContent('M4A ', 'M4A ', 'mp42', 'isom')],
  ['a PDF', PDF_CONTENT],
])('%s is refused as a video', async (_name, content) => {
  await expect(uploadLesson(content)).rejects.toMatchObject({ code: 'video-type-unsupported' });
});

function createArchive(entryNames: string[]): Buffer {
  const largeEntry = createZipContent('cover.jpg', 'a'.repeat(2 * 1024 ** 2));
  return Buffer.concat([largeEntry, ...entryNames.map((name) => createZipContent(name, ''))]);
}

test.each([
  ['starts with its mimetype entry', EPUB_CONTENT],
  ['was zipped by hand', createArchive(['META-INF/container.xml', 'OEBPS/content.opf'])],
])('an EPUB that %s is accepted', async (_name, content) => {
  const file = await uploadFile(context, user, { fileName: 'book.epub', content });

  expect(file.contentType).toBe('application/epub+zip');
});

test('a MusicXML archive is not an EPUB', async () => {
  const content = createArchive(['META-INF/container.xml', 'score.xml']);

  await expect(uploadFile(context, user, { fileName: 'a.epub', content })).rejects.toMatchObject({
    code: 'file-type-unsupported',
  });
});

test('a PNG named as a PDF has the type of its content', async () => {
  const file = await uploadFile(context, user, { content: await createImageContent('png') });

  expect(file.contentType).toBe('image/png');
});
