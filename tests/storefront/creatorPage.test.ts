import { createHash } from 'node:crypto';

import { portrait } from '@/dev/seed/art/portrait';
import { renderJpeg } from '@/dev/seed/art/svg';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { addBlocks } from '@/tests/support/server/storedDocuments';
import { uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { BASE_URL, createTestStorefront } from './createTestStorefront';

const KOREAN = { 'accept-language': 'ko-KR' };

function getFooterText(html: string): string {
  return /<footer>(.*)<\/footer>/s.exec(html)![1]!.replace(/<[^>]+>/g, ' ');
}

test('a text block keeps its line breaks, and a divider follows it', async () => {
  const { context, seller, client, publishPage } = await createTestStorefront();
  await addBlocks(context, seller.userId, [{ body: 'One\nTwo' }, { kind: 'divider' }]);
  await publishPage();

  expect((await client.get('/mira')).html).toContain('One\nTwo</p></li><li><hr/>');
});

test.each(['compact', 'large'] as const)(
  'a %s membership card shows a monthly price',
  async (cardSize) => {
    const { context, seller, client, publishPage } = await createTestStorefront();
    const product = await createProduct(context, seller, { type: 'membership', priceKrw: 9_900 });
    await context.firestore.recursiveDelete(
      context.firestore.collection(`pages/${seller.userId}/blocks`),
    );
    await addBlocks(context, seller.userId, [{ productId: product.id, cardSize }]);
    await publishPage();

    expect((await client.get('/mira')).html).toContain('₩9,900 / month');
  },
);

test.each(['compact', 'large'] as const)(
  'a %s lecture card shows the number of lessons',
  async (cardSize) => {
    const { context, seller, client, publishPage } = await createTestStorefront();
    const product = await createProduct(context, seller, { type: 'lecture' });
    await context.firestore.recursiveDelete(
      context.firestore.collection(`pages/${seller.userId}/blocks`),
    );
    await addBlocks(context, seller.userId, [{ productId: product.id, cardSize }]);
    await publishPage();

    expect((await client.get('/mira')).html).toContain('Lecture · 1 lesson<');
  },
);

test('only the covers below the first view load lazily', async () => {
  const { context, seller, client, publishPage } = await createTestStorefront();
  const { storageKey: coverKey } = await uploadImage(context, seller);
  const { id: productId } = await createProduct(context, seller, { coverKey });
  await addBlocks(context, seller.userId, [
    { productId, position: -9 },
    { position: -8 },
    { position: -7 },
  ]);
  await publishPage();

  const images = (await client.get('/mira')).html.match(/<img[^>]+srcset[^>]+>/g);

  expect(images?.map((image) => image.includes('loading="lazy"'))).toEqual([false, true]);
});

test('a social icon is a named link to the profile', async () => {
  const { client, publishPage } = await createTestStorefront();
  await publishPage({ socialLinks: { instagram: '@mira.piano' } });

  expect((await client.get('/mira')).html).toMatch(
    /<a href="https:\/\/www.instagram.com\/mira.piano"[^>]+aria-label="Instagram"/,
  );
});

test('a page with a photo and 10 links is one document of less than 13 KB', async () => {
  const { context, seller, client, publishPage } = await createTestStorefront();
  const avatar = await uploadImage(context, seller, { content: await renderJpeg(portrait) });
  const hosts = [
    'youtube',
    'instagram',
    'tiktok',
    'x',
    'facebook',
    'soundcloud',
    'discord',
    'github',
    'spotify',
    'example',
  ];
  await addBlocks(
    context,
    seller.userId,
    hosts.map((host) => ({ label: host, url: `${host}.com/mira` })),
  );
  await publishPage({ avatarKey: avatar.storageKey });

  const { html } = await client.get('/mira');
  const { bytes } = await client.get('/mira', { 'accept-encoding': 'br' });

  expect(html.match(/ src(set)?="[^,:]*/g)).toEqual([' src="data']);
  // The response headers take the rest of the 14 KB.
  expect(bytes.length).toBeLessThan(13_000);
});

test('a page that was published without the optional fields renders', async () => {
  const { context, client } = await createTestStorefront();
  await context.firestore.doc('publishedPages/mira').set({
    ownerId: 'mira',
    handle: 'mira',
    title: 'Piano Room',
    bio: '',
    avatarKey: 'image/mira/avatar',
    theme: 'paper',
    updatedAt: new Date(),
    blocks: [
      { id: 'a', kind: 'link', label: 'Shop', url: 'https://example.com/' },
      {
        id: 'b',
        kind: 'product',
        productId: 'score',
        productType: 'pdf',
        title: 'Etudes',
        priceKrw: 20_000,
        coverKey: null,
      },
    ],
  });

  expect((await client.get('/mira')).html).toMatch(
    /\/-\/media\/288\/image\/mira\/avatar.*Shop.*Etudes/,
  );
});

test('Korean text is marked as Korean for an English visitor', async () => {
  const { client, publishPage } = await createTestStorefront();
  await publishPage({ title: '피아노 공방' });

  expect((await client.get('/mira')).html).toMatch(/<html lang="en".*<h1 lang="ko">피아노 공방/s);
});

test('the footer is wholly Korean for a Korean visitor', async () => {
  const { client, publishPage } = await createTestStorefront();
  await publishPage({ title: '피아노 공방' });

  expect(getFooterText((await client.get('/mira', KOREAN)).html)).toMatch(
    /^[\p{Script=Hangul}\s.]+$/u,
  );
});

test('a page with a product links to its seller details', async () => {
  const { client } = await createTestStorefront();

  expect((await client.get('/mira')).html).toContain(`href="${BASE_URL}/mira/seller"`);
});

test('a page without products has the intermediary notice and no seller details', async () => {
  const { context, client } = await createTestStorefront();
  await publishProfile(context, await createSeller(context, { handle: 'hana' }));

  const footerText = getFooterText((await client.get('/hana')).html);

  expect(footerText).toContain('Madang acts only as an intermediary.');
  expect(footerText).not.toContain('Seller details');
});

test("the Content-Security-Policy allows the page's own stylesheet", async () => {
  const { client } = await createTestStorefront();

  const { html, headers } = await client.get('/mira');

  const hash = createHash('sha256')
    .update(/<style>(.*)<\/style>/.exec(html)![1]!)
    .digest('base64');
  expect(headers.get('content-security-policy')).toContain(`style-src 'sha256-${hash}';`);
});
