import { productTypeSchema } from '@/domain/product';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  createProduct,
  type DraftOverrides,
  editProduct,
} from '@/tests/support/server/productFactories';
import { getPublishedProduct } from '@/tests/support/server/storedDocuments';
import {
  createImageContent,
  EPUB_CONTENT,
  uploadFile,
  uploadImage,
  uploadVideo,
} from '@/tests/support/server/uploadFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

const QUESTION = { id: 'song', prompt: 'Which song?', required: true };

const uploaders = {
  video: () => uploadVideo(context, seller),
  PDF: () => uploadFile(context, seller),
  EPUB: () => uploadFile(context, seller, { fileName: 'book.epub', content: EPUB_CONTENT }),
  'PNG named as a PDF': async () =>
    uploadFile(context, seller, { content: await createImageContent('png') }),
};

function saveDraft(overrides: DraftOverrides) {
  return createProduct(context, seller, { status: 'draft', ...overrides });
}

test.each(productTypeSchema.options)('a complete %s can be published', async (type) => {
  const { id } = await createProduct(context, seller, { type });

  expect(await getPublishedProduct(context, id)).toMatchObject({ type, isVisible: true });
});

test.each([
  ['lecture', 'PDF', 'video-type-unsupported'],
  ['pdf', 'video', 'pdf-type-unsupported'],
  ['pdf', 'PNG named as a PDF', 'pdf-type-unsupported'],
  ['sheet_music', 'EPUB', 'sheet-music-type-unsupported'],
  ['ebook', 'PNG named as a PDF', 'ebook-type-unsupported'],
] as const)('type %s refuses a %s with %s', async (type, format, code) => {
  const assets = [{ ...(await uploaders[format]()), contentType: 'application/pdf' as const }];

  await expect(saveDraft({ type, assets })).rejects.toMatchObject({ code });
});

test("an asset's content type comes from its upload", async () => {
  const file = { ...(await uploaders.EPUB()), contentType: 'application/pdf' as const };

  const { assets } = await saveDraft({ type: 'ebook', assets: [file] });

  expect(assets).toMatchObject([{ contentType: 'application/epub+zip' }]);
});

test('a lesson keeps its title, duration and sample flag', async () => {
  const lesson = { title: '첫 수업', durationSec: 754, isSample: true };

  const { assets } = await saveDraft({
    type: 'lecture',
    assets: [{ ...(await uploaders.video()), ...lesson }],
  });

  expect(assets).toMatchObject([{ ...lesson, kind: 'video' }]);
});

test('the fields of other types are dropped', async () => {
  const assets = [await uploaders.PDF()];

  const product = await saveDraft({
    type: 'membership',
    assets,
    questions: [QUESTION],
    meetingDetails: 'Room 3',
  });

  expect(product).toMatchObject({ assets: [], assetKeys: [], questions: [], meetingDetails: '' });
});

test('two questions cannot have the same id', async () => {
  const result = saveDraft({ type: 'commission', questions: [QUESTION, QUESTION] });

  await expect(result).rejects.toMatchObject({ issues: [{ path: ['questions'] }] });
});

test.each([
  ["another user's image", async () => uploadImage(context, await createSeller(context))],
  ['a private file', uploaders.PDF],
])('%s cannot be a preview', async (_name, createUpload) => {
  const result = saveDraft({ previewKeys: [(await createUpload()).storageKey] });

  await expect(result).rejects.toMatchObject({ code: 'upload-incomplete' });
});

test('the type of a draft can change', async () => {
  const product = await saveDraft({ type: 'pdf' });

  expect((await editProduct(context, product, { type: 'ebook' })).type).toBe('ebook');
});

test.each(['in_review', 'rejected', 'approved'] as const)(
  'the type of a product with status %s cannot change',
  async (status) => {
    const product = await createProduct(context, seller, { status });

    await expect(editProduct(context, product, { type: 'ebook' })).rejects.toMatchObject({
      code: 'product-type-locked',
    });
  },
);
