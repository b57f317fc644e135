import { publishProfile } from '@/tests/support/server/pageFactories';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';

import { createDiscountStorefront } from './createDiscountStorefront';
import { findLinkUrl, listInputValues, readText } from './readHtml';

async function createPageWithProduct(...overrides: Parameters<typeof createDiscountStorefront>) {
  const storefront = await createDiscountStorefront(...overrides);
  const { context, seller } = storefront;
  await publishProfile(context, seller, { title: 'Piano Room' });
  return storefront;
}

test("the page's link shows the discounted price of a product", async () => {
  const { client } = await createPageWithProduct();

  expect((await client.get('/mira/code/spring20')).html).toContain('₩16,000 <small><del>₩20,000');
});

test("the page's link passes the code on to a product", async () => {
  const { client, productPath } = await createPageWithProduct();

  expect((await client.get('/mira/code/SPRING20')).html).toContain(`${productPath}?code=SPRING20"`);
});

test('the link of an expired code says so', async () => {
  const { context, client } = await createPageWithProduct({ lastDate: '2027-01-10' });
  context.clock.setCurrentTime(new Date('2027-01-10T15:00:00Z'));

  const { html } = await client.get('/mira/code/SPRING20');

  expect(readText(html)).toContain('No discount applied This code has expired.');
});

test("a Korean code survives the product's Buy button and sign-in", async () => {
  const storefront = await createDiscountStorefront({ code: '봄할인' });
  const productPage = await storefront.client.get(
    encodeURI(`${storefront.productPath}?code=봄할인`),
  );
  const { location } = await storefront.client.get(findLinkUrl(productPage.html, 'Buy now'));

  expect(readText((await storefront.submitSignIn(location)).html)).toContain('Pay ₩16,000');
});

test('the code survives the slot picker and sign-in', async () => {
  const storefront = await createDiscountStorefront({}, { type: 'booking' });
  const { client, productPath, checkoutPath, submitSignIn } = storefront;
  const { html } = await client.get(`${productPath}?code=SPRING20`);
  const fields = [...listInputValues(html, 'radio'), ...listInputValues(html, 'hidden')];
  const { location } = await client.get(`${checkoutPath}?${new URLSearchParams(fields)}`);

  expect(readText((await submitSignIn(location)).html)).toMatch(/Korea time.*Pay ₩16,000/);
});

test('the code survives the brief and sign-in', async () => {
  const storefront = await createDiscountStorefront({}, { type: 'commission' });
  const { client, productPath, followRedirect, submitSignIn } = storefront;
  const { html } = await client.get(`${productPath}?code=SPRING20`);
  const briefUrl = /method="post" action="([^"]+)"/.exec(html)![1]!;
  const { location } = await followRedirect(
    client.post(briefUrl, [
      ...listInputValues(html, 'hidden'),
      ['answer[]', 'Moon River'],
      ['answer[]', ''],
    ]),
  );

  expect(readText((await submitSignIn(location)).html)).toMatch(/Moon River.*Pay ₩16,000/);
});

test('no page with a code may be stored by a cache', async () => {
  const { client, productPath } = await createDiscountStorefront();

  for (const path of ['/mira/code/SPRING20', `${productPath}?code=SPRING20`]) {
    expect((await client.get(path)).headers.get('cache-control')).toBe('no-store');
  }
});

test('a code does not reach the cached page of another visitor', async () => {
  const { context } = await createPageWithProduct();
  const { baseUrl, close } = await startStorefrontServer(context);
  const readPath = async (path: string) => (await fetch(`${baseUrl}${path}`)).text();
  await readPath('/mira/code/SPRING20');
  await readPath('/mira?code=SPRING20');

  const html = await readPath('/mira').finally(close);

  expect(html).toContain('₩20,000');
  expect(html).not.toMatch(/SPRING20|₩16,000/);
});
