import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { createProduct } from '@/tests/support/server/productFactories';
import { addBlocks } from '@/tests/support/server/storedDocuments';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createUser } from '@/tests/support/server/userFactories';

import { createTestStorefront } from './createTestStorefront';

const MARKUP = '"><img src=x onerror=alert(1)>';
/** A link with a space is not published at all. */
const SPACELESS_MARKUP = '"><img/src=x>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;img src=x onerror=alert(1)&gt;';

/** A storefront with `MARKUP` in every field that a creator writes, and a signed-in buyer. */
async function createStorefrontWithMarkup() {
  const { context, seller, client, publishPage } = await createTestStorefront();
  const product = await createProduct(context, seller, {
    title: MARKUP,
    descriptionHtml: `<p>${MARKUP}</p>`,
    assets: [await uploadFile(context, seller, { fileName: `${MARKUP}.pdf` })],
  });
  await addBlocks(context, seller.userId, [
    { label: MARKUP, url: `https://example.com/${SPACELESS_MARKUP}` },
    { label: '', url: `mailto:${SPACELESS_MARKUP}@example.com` },
    { body: MARKUP },
    { productId: product.id, cardSize: 'large' },
  ]);
  await publishPage({
    title: MARKUP,
    bio: MARKUP,
    socialLinks: {
      x: `x.com/${SPACELESS_MARKUP}`,
      email: `mailto:${SPACELESS_MARKUP}@example.com`,
    },
  });
  const buyer = await createUser(context);
  await client.signIn(buyer);
  return { context, client, purchase: { buyerId: buyer.userId, productId: product.id } };
}

function expectOnlyEscapedMarkup({ html }: { html: string }): void {
  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toMatch(/<img[ /]src="?x/);
}

test.each(['/mira', '/mira/p/:id', '/-/sign-in?next=/-/checkout/:id', '/-/checkout/:id'])(
  'markup stays text in %s',
  async (route) => {
    const { client, purchase } = await createStorefrontWithMarkup();

    expectOnlyEscapedMarkup(await client.get(route.replace(':id', purchase.productId)));
  },
);

test.each([
  ['the title element', `<title>${ESCAPED_MARKUP}</title>`],
  ['og:title', `property="og:title" content="${ESCAPED_MARKUP}"`],
  ['og:description', `property="og:description" content="${ESCAPED_MARKUP}"`],
  ['a text block', `class="text">${ESCAPED_MARKUP}</p>`],
  ['a web link', 'href="https://example.com/%22%3E%3Cimg/src=x%3E"'],
  ['a social link', 'href="mailto:&quot;&gt;&lt;img/src=x&gt;@example.com" rel="me'],
])('%s is published with its markup escaped', async (_field, expectedHtml) => {
  const { client } = await createStorefrontWithMarkup();

  expect((await client.get('/mira')).html).toContain(expectedHtml);
});

test('markup stays text in the receipt', async () => {
  const { context, client, purchase } = await createStorefrontWithMarkup();
  const orderId = await purchaseProduct(context, purchase);

  expectOnlyEscapedMarkup(await client.get(`/-/receipts/${orderId}`));
});

test('markup stays text in a refused form', async () => {
  const { client } = await createTestStorefront();

  expectOnlyEscapedMarkup(await client.post('/-/sign-up', { displayName: MARKUP, email: MARKUP }));
});

test('the Content-Security-Policy allows no unsafe source and no framing', async () => {
  const { client } = await createTestStorefront();

  const policy = (await client.get('/mira')).headers.get('content-security-policy');

  expect(policy).toMatch(/^default-src 'none';.*frame-ancestors 'none'/);
  expect(policy).not.toContain('unsafe');
});
