import { randomUUID } from 'node:crypto';

import { BASE_URL, createTestStorefront } from './createTestStorefront';
import { findFormUrl, findLinkUrl } from './readHtml';
import { getPasswordChangeUrl, listResetLinks } from './resetEmails';

const RESET_PATH = '/-/reset-password';

test('a buyer resets her password and returns to the checkout', async () => {
  const { seller, client, checkoutPath } = await createTestStorefront();
  const { email } = seller;
  const signInPage = await client.get((await client.get(checkoutPath)).location);
  const resetPage = await client.get(findLinkUrl(signInPage.html, 'Forgot password\\?'));

  await client.post(findFormUrl(resetPage.html, 'Send link'), { email });
  const changeUrl = await getPasswordChangeUrl(email, 'new-password');
  const { headers } = await fetch(changeUrl, { redirect: 'manual' });
  const { location } = await client.post(headers.get('location')!, {
    email,
    password: 'new-password',
  });

  expect(location).toBe(`${BASE_URL}${checkoutPath}`);
});

test('an unknown email gets the same page as an account', async () => {
  const { seller, client } = await createTestStorefront();
  const unknownEmail = `${randomUUID()}@example.com`;

  const known = await client.post(RESET_PATH, { email: seller.email });
  const unknown = await client.post(RESET_PATH, { email: unknownEmail });

  expect([known.status, unknown.status]).toEqual([200, 200]);
  expect(unknown.html.replace(unknownEmail, seller.email)).toBe(known.html);
});

test('an email in upper case with spaces reaches the account', async () => {
  const { seller, client } = await createTestStorefront();

  await client.post(RESET_PATH, { email: ` ${seller.email.toUpperCase()} ` });

  expect(await listResetLinks(seller.email)).toHaveLength(1);
});

test('the request names the language of the browser', async () => {
  const { seller, client } = await createTestStorefront();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await client.post(RESET_PATH, { email: seller.email }, { 'accept-language': 'ko' });

  expect(fetchSpy.mock.lastCall?.[1]?.headers).toMatchObject({ 'X-Firebase-Locale': 'ko' });
  fetchSpy.mockRestore();
});

test('an invalid email is refused and kept', async () => {
  const { client } = await createTestStorefront();

  const { html } = await client.post(RESET_PATH, { email: 'jun@' });

  expect(html).toMatch(/value="jun@".*Enter an email address like/);
});

test('a failure of the Auth API does not read as a sent email', async () => {
  const { context, seller, client } = await createTestStorefront();
  context.storefront.authApiUrl += '/unknown';

  const { html } = await client.post(RESET_PATH, { email: seller.email });

  expect(html).toContain('We can’t send the email right now.');
});

test('an address gets three emails a minute from all clients together', async () => {
  const { seller, client } = await createTestStorefront();

  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4']) {
    await client.post(RESET_PATH, { email: seller.email }, { 'x-forwarded-for': address });
  }

  expect(await listResetLinks(seller.email)).toHaveLength(3);
});

test('the eleventh request of one client in a minute is refused', async () => {
  const { seller, client } = await createTestStorefront();
  for (let index = 0; index < 10; index += 1) {
    await client.post(RESET_PATH, { email: `nobody${index}@example.com` });
  }

  expect((await client.post(RESET_PATH, { email: seller.email })).status).toBe(429);
});
