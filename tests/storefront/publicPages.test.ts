import { republishPage } from '@/functions/src/pages/republishPage';
import { createProduct, editProduct } from '@/tests/support/server/productFactories';
import { uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { BASE_URL, createTestStorefront } from './createTestStorefront';

test.each(['/mira', '/MIRA', '/mira/', '/@mira', '/%40Mira/'])('%s is the page', async (path) => {
  const { client } = await createTestStorefront();

  expect((await client.get(path)).html).toContain('<h1>Piano Room</h1>');
});

test('a handle with a dot has its own page', async () => {
  const { context, client } = await createTestStorefront();
  await republishPage(context, (await createSeller(context, { handle: 'mira.piano' })).userId);

  expect((await client.get('/mira.piano')).html).toContain('<h1>Mira Kim</h1>');
});

test.each(['/nobody', '/a%2Fb', '/__x__', '/%E0%A4%A', '/-/unknown', '/nobody/p/product'])(
  '%s is not found',
  async (path) => {
    const { client } = await createTestStorefront();

    const response = await client.get(path);

    expect(response).toMatchObject({
      status: 404,
      html: expect.stringContaining('Page not found'),
    });
  },
);

test('the page links to its product under the path prefix', async () => {
  const { client, product } = await createTestStorefront();

  expect((await client.get('/mira')).html).toContain(`href="${BASE_URL}/mira/p/${product.id}"`);
});

test('the footer names the creator as the seller', async () => {
  const { client } = await createTestStorefront();

  expect((await client.get('/mira')).html).toContain('Piano Room is the seller of these products.');
});

test('a link preview shows the avatar', async () => {
  const { context, seller, client, publishPage } = await createTestStorefront();
  const { storageKey } = await uploadImage(context, seller);
  await publishPage({ avatarKey: storageKey });

  expect((await client.get('/mira')).html).toContain(
    `<meta property="og:image" content="${BASE_URL}/-/media/1200/${storageKey}"/>`,
  );
});

test('the product page lists its files without their storage keys', async () => {
  const { client, product } = await createTestStorefront();

  const { html } = await client.get(`/mira/p/${product.id}`);

  expect(html).toMatch(/score\.pdf.*1 KB/);
  expect(html).not.toContain(product.assetKeys[0]);
});

test.each(['draft', 'in_review', 'rejected', 'hidden'] as const)(
  'a product with status %s is not public',
  async (status) => {
    const { context, seller, client, publishPage } = await createTestStorefront();
    const product = await createProduct(context, seller, { status, title: 'Unreleased' });
    await publishPage();

    const responses = [await client.get('/mira'), await client.get(`/mira/p/${product.id}`)];

    expect(responses).toMatchObject([
      { status: 200, html: expect.not.stringContaining('Unreleased') },
      { status: 404, html: expect.not.stringContaining('Unreleased') },
    ]);
  },
);

test('the approved title stays public while a new one is in review', async () => {
  const { context, client, product } = await createTestStorefront();
  await editProduct(context, product, { title: 'Unreviewed' });

  expect((await client.get(`/mira/p/${product.id}`)).html).toContain('<h1>Spring Etudes</h1>');
});

test('a product is not found under the handle of another creator', async () => {
  const { context, client } = await createTestStorefront();
  const otherProduct = await createProduct(context, await createSeller(context));

  expect((await client.get(`/mira/p/${otherProduct.id}`)).status).toBe(404);
});

test.each([
  ['ko-KR,ko;q=0.9,en;q=0.8', '구매하기'],
  ['en-US,ko;q=0.5', 'Buy now'],
  ['fr-FR', 'Buy now'],
])('Accept-Language %s shows %s', async (acceptLanguage, expectedText) => {
  const { client, product } = await createTestStorefront();

  const { html } = await client.get(`/mira/p/${product.id}`, { 'accept-language': acceptLanguage });

  expect(html).toContain(expectedText);
});

test.each([
  ['/', 'One link for all'],
  ['/-/terms', 'Terms of service'],
  ['/-/privacy', 'help@madang.example'],
])('%s shows %s', async (path, expectedText) => {
  const { client } = await createTestStorefront();

  expect((await client.get(path)).html).toContain(expectedText);
});

test('an unreadable page shows the error page', async () => {
  const { context, client } = await createTestStorefront();
  await context.firestore.doc('publishedPages/mira').update({ theme: 'unknown' });

  const response = await client.get('/mira');

  expect(response).toMatchObject({ status: 500, html: expect.stringContaining('Try again') });
});
