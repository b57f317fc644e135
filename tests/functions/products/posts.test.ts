import type { Product } from '@/domain/product';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, savePost } from '@/tests/support/server/productFactories';
import { getPostBody, listPosts } from '@/tests/support/server/storedDocuments';
import { uploadFile, uploadImage, uploadVideo } from '@/tests/support/server/uploadFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;
let product: Product;

beforeEach(async () => {
  seller = await createSeller(context);
  product = await createProduct(context, seller, { type: 'membership' });
});

function deletePost(postId: string) {
  return callAction(context, seller, 'deletePost', { productId: product.id, postId });
}

test('the body is stored as sanitized HTML and as Markdown', async () => {
  const bodyHtml = '<p onclick="alert(1)"><strong>새 악보</strong></p><img src="x">';

  const postId = await savePost(context, product, { bodyHtml });

  expect(await getPostBody(context, product.id, postId)).toMatchObject({
    bodyHtml: '<p><strong>새 악보</strong></p>',
    bodyMarkdown: '**새 악보**',
  });
});

test("a post's attachments are described by their uploads", async () => {
  const files = await Promise.all([uploadFile(context, seller), uploadVideo(context, seller)]);
  const attachments = files.map((file) => ({ ...file, fileName: 'setup.exe', bytes: 1 }));

  const postId = await savePost(context, product, { bodyHtml: '', attachments });

  expect(await getPostBody(context, product.id, postId)).toMatchObject({
    attachments: files,
    assetKeys: files.map(({ storageKey }) => storageKey),
  });
});

test.each([
  ["another user's file", async () => uploadFile(context, await createSeller(context))],
  ['a public image', () => uploadImage(context, seller)],
])('%s cannot be attached', async (_name, createUpload) => {
  const result = savePost(context, product, { attachments: [await createUpload()] });

  await expect(result).rejects.toMatchObject({ code: 'upload-incomplete' });
});

test('an edit keeps the time of publication', async () => {
  const publishedAt = new Date('2030-01-01T00:00:00Z');
  context.clock.setCurrentTime(publishedAt);
  const postId = await savePost(context, product);
  context.clock.setCurrentTime(new Date('2030-02-01T00:00:00Z'));

  await savePost(context, product, { postId, title: 'Edited' });

  expect(await listPosts(context, product.id)).toMatchObject([{ title: 'Edited', publishedAt }]);
});

test.each(['', '<p></p>', '<p>&nbsp; <br></p>', '<script>alert(1)</script>'])(
  'the body %j without attachments is refused',
  async (bodyHtml) => {
    await expect(savePost(context, product, { bodyHtml })).rejects.toMatchObject({
      code: 'post-empty',
    });
  },
);

test('nesting that expands the Markdown past its limit is refused', async () => {
  const bodyHtml = '<blockquote>'.repeat(19) + 'a<br>'.repeat(12_000);

  await expect(savePost(context, product, { bodyHtml })).rejects.toMatchObject({
    code: 'description-too-deep',
  });
});

test('a product of another type is refused', async () => {
  const commission = await createProduct(context, seller, { type: 'commission' });

  await expect(savePost(context, commission)).rejects.toMatchObject({ code: 'invalid-input' });
});

test('deletion removes the post and its body', async () => {
  const postId = await savePost(context, product);

  await deletePost(postId);

  expect(await listPosts(context, product.id)).toEqual([]);
  expect(await getPostBody(context, product.id, postId)).toBeUndefined();
});

test('deleting an absent post succeeds', async () => {
  await expect(deletePost('absent')).resolves.toBeNull();
});
