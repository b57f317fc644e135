import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getBlockCollection } from '@/functions/src/firestore/collections';
import { createProduct } from '@/tests/support/server/productFactories';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createUser } from '@/tests/support/server/userFactories';

import { createTestStorefront } from './createTestStorefront';

const MARKUP = '"><img src=x onerror=alert(1)>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;img src=x onerror=alert(1)&gt;';

/** A storefront with `MARKUP` in every field that a creator writes, and a signed-in buyer. */
async function createStorefrontWithMarkup() {
  const { context, seller, client, publishPage } = await createTestStorefront();
  const product = await createProduct(context, seller, {
    title: MARKUP,
    descriptionHtml: `<p>${MARKUP}</p>`,
    assets: [await uploadFile(context, seller, { fileName: `${MARKUP}.pdf` })],
  });
  await getBlockCollection(context.firestore, seller.userId)
    .doc('link')
    .create({
      id: 'link',
      pageId: seller.userId,
      kind: 'link',
      position: 9,
      visible: true,
      label: MARKUP,
      url: `https://example.com/${MARKUP}`,
    });
  await publishPage({ title: MARKUP, bio: MARKUP });
  const buyer = await createUser(context);
  await client.signIn(buyer);
  return { context, client, purchase: { buyerId: buyer.userId, productId: product.id } };
}

function expectOnlyEscapedMarkup({ html }: { html: string }): void {
  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toMatch(/<img src="?x/);
}

test.each(['/mira', '/mira/p/:id', '/-/sign-in?next=/-/checkout/:id', '/-/checkout/:id'])(
  'markup stays text in %s',
  async (route) => {
    const { client, purchase } = await createStorefrontWithMarkup();

    expectOnlyEscapedMarkup(await client.get(route.replace(':id', purchase.productId)));
  },
);

test('markup stays text in the receipt', async () => {
  const { context, client, purchase } = await createStorefrontWithMarkup();
  const orderId = await purchaseProduct(context, purchase);

  expectOnlyEscapedMarkup(await client.get(`/-/receipts/${orderId}`));
});

test('markup stays text in a refused form', async () => {
  const { client } = await createTestStorefront();

  expectOnlyEscapedMarkup(await client.post('/-/sign-up', { displayName: MARKUP, email: MARKUP }));
});

test('the Content-Security-Policy allows no script and no framing', async () => {
  const { client } = await createTestStorefront();

  const policy = (await client.get('/mira')).headers.get('content-security-policy');

  expect(policy).toMatch(/^default-src 'none';.*frame-ancestors 'none'/);
  expect(policy).not.toMatch(/script-src|unsafe/);
});
