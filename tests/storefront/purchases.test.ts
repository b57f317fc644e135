import { getCollections } from '@/functions/src/firestore/collections';
import { createUser } from '@/tests/support/server/userFactories';

import { createBrowserClient } from './createBrowserClient';
import { createPurchasesStorefront } from './createPurchasesStorefront';
import { BASE_URL } from './createTestStorefront';
import { findFormUrl, findLinkUrl, readText } from './readHtml';

describe('a bought PDF', () => {
  let storefront: Awaited<ReturnType<typeof createPurchasesStorefront>>;

  beforeAll(async () => {
    storefront = await createPurchasesStorefront({ title: '<b>Etudes</b>' });
  });

  async function createSignedInClient(user = storefront.buyer) {
    const client = createBrowserClient(storefront.context);
    await client.signIn(user);
    return client;
  }

  test('is listed as text, with the account and a link to its page', async () => {
    const { html } = await storefront.client.get('/-/purchases');

    expect(readText(html)).toContain(
      `${storefront.buyer.email} Change PDF · Piano Room &lt;b&gt;Etudes&lt;/b&gt; 10 Jan 2027 · ₩20,000`,
    );
    expect(html).toContain(`href="${BASE_URL}${storefront.purchasePath}"`);
  });

  test('has a page with its receipt and a link to the app', async () => {
    const { html } = await storefront.client.get(storefront.purchasePath);

    expect(html).toContain(`href="${BASE_URL}/-/receipts/${storefront.orderId}"`);
    expect(findLinkUrl(html, 'Open in the app')).toBe(
      `madang://purchases/${storefront.entitlementId}`,
    );
  });

  test('has a receipt that links to its files and to the list', async () => {
    const { html } = await storefront.client.get(`/-/receipts/${storefront.orderId}`);

    expect(findLinkUrl(html, 'Download the files')).toBe(`${BASE_URL}${storefront.purchasePath}`);
    expect(findLinkUrl(html, 'See all my purchases')).toBe(`${BASE_URL}/-/purchases`);
  });

  test('is on pages that are never cached', async () => {
    for (const path of ['/-/purchases', storefront.purchasePath]) {
      expect((await storefront.client.get(path)).headers.get('Cache-Control')).toBe('no-store');
    }
  });

  test('is reached through sign-in', async () => {
    const { context, buyer, purchasePath } = storefront;
    const client = createBrowserClient(context);
    const { location: signInUrl } = await client.get(purchasePath);

    const response = await client.post(signInUrl, { email: buyer.email, password: buyer.password });

    expect(response.location).toBe(`${BASE_URL}${purchasePath}`);
  });

  test('is no longer shown after Sign out', async () => {
    const client = await createSignedInClient();
    const { html } = await client.get('/-/purchases');

    await client.post(findFormUrl(html, 'Sign out'));

    expect((await client.get('/-/purchases')).location).toContain('/-/sign-in');
  });

  test("is not in another account's list", async () => {
    const client = await createSignedInClient(await createUser(storefront.context));

    expect((await client.get('/-/purchases')).html).toContain('No purchases yet');
  });

  test('has no page for another account', async () => {
    const client = await createSignedInClient(await createUser(storefront.context));

    const { status, html } = await client.get(storefront.purchasePath);

    expect(status).toBe(404);
    expect(html).not.toContain('Etudes');
  });

  test.each(['text', '1.a/b', '99999999999999999999.a'])(
    'is listed after the invalid cursor %s',
    async (cursor) => {
      expect((await storefront.client.get(`/-/purchases?after=${cursor}`)).html).toContain(
        'Etudes',
      );
    },
  );
});

test('purchases of the same instant are each listed once across pages', async () => {
  const { context, client, entitlementId } = await createPurchasesStorefront();
  const { entitlements } = getCollections(context.firestore);
  const entitlement = (await entitlements.doc(entitlementId).get()).data()!;
  const ids = Array.from({ length: 24 }, (_, index) => `copy-${index}`);
  await Promise.all(ids.map((id) => entitlements.doc(id).create({ ...entitlement, id })));

  const firstPage = await client.get('/-/purchases');
  const secondPage = await client.get(findLinkUrl(firstPage.html, 'Older'));

  const listedIds = `${firstPage.html}${secondPage.html}`.match(/(?<=\/-\/purchases\/)[\w-]+/g);
  expect(listedIds?.sort()).toEqual([...ids, entitlementId].sort());
});

test('a booking shows its time and meeting details', async () => {
  const { client, purchasePath } = await createPurchasesStorefront({ type: 'booking' });

  const { html } = await client.get(purchasePath);

  expect(readText(html)).toContain('Tuesday 12 January 12:00–13:00');
  expect(findLinkUrl(html, 'Open meet.example.com')).toBe('https://meet.example.com/mira');
});
