import { createAccount, createUser } from '@/tests/support/server/userFactories';

import { createBrowserClient } from './createBrowserClient';
import { BASE_URL, createTestStorefront } from './createTestStorefront';

test('sign-in returns to the checkout', async () => {
  const { context, client, checkoutPath } = await createTestStorefront();
  const { email, password } = await createUser(context);
  const { location: signInUrl } = await client.get(checkoutPath);

  const { location } = await client.post(signInUrl, { email, password });

  expect(location).toBe(`${BASE_URL}${checkoutPath}`);
});

test.each(['https://other.example', '//other.example', '.other.example', '/-/checkout/../../..'])(
  'the return path %s is replaced by the home page',
  async (returnPath) => {
    const { seller, client } = await createTestStorefront();
    const url = `/-/sign-in?next=${encodeURIComponent(returnPath)}`;

    const { location } = await client.post(url, { email: seller.email, password: seller.password });

    expect(location).toBe(`${BASE_URL}/`);
  },
);

test('the session cookie is limited to the platform routes', async () => {
  const { seller, client } = await createTestStorefront();

  const { headers } = await client.signIn(seller);

  expect(headers.get('set-cookie')).toMatch(/; Path=\/shop\/-\/; HttpOnly; Secure; SameSite=Lax$/);
});

test('a wrong password keeps the email and not the password', async () => {
  const { seller, client } = await createTestStorefront();

  const { html } = await client.signIn({ ...seller, password: 'wrong-password' });

  expect(html).toContain('Wrong email or password.');
  expect(html).toContain(`value="${seller.email}"`);
  expect(html).not.toContain('wrong-password');
});

test('an unknown email reads as a wrong password', async () => {
  const { seller, client } = await createTestStorefront();

  const { html } = await client.signIn({ ...seller, email: 'nobody@example.com' });

  expect(html).toContain('Wrong email or password.');
});

test('a disabled account is told so', async () => {
  const { context, seller, client } = await createTestStorefront();
  await context.auth.updateUser(seller.userId, { disabled: true });

  expect((await client.signIn(seller)).html).toContain('This account has been suspended.');
});

test('a failure of the Auth API does not read as a wrong password', async () => {
  const { context, seller, client } = await createTestStorefront();
  context.storefront.authApiUrl += '/unknown';

  expect((await client.signIn(seller)).html).toContain('We can’t sign you in right now.');
});

test('sign-in creates a missing profile', async () => {
  const { context, client } = await createTestStorefront();
  const account = await createAccount(context);

  await client.signIn(account);

  expect((await context.firestore.doc(`users/${account.userId}`).get()).exists).toBe(true);
});

test.each([
  ['03:00:59', 429],
  ['03:01:00', 303],
])('after ten attempts at 03:00, another instance at %s returns %d', async (time, status) => {
  const { context, seller, client } = await createTestStorefront();
  for (let index = 0; index < 10; index += 1) await client.signIn({ ...seller, password: 'wrong' });

  context.clock.setCurrentTime(new Date(`2027-01-10T${time}Z`));

  expect((await createBrowserClient(context).signIn(seller)).status).toBe(status);
});

test("another client's ten attempts do not lock the owner out", async () => {
  const { seller, client } = await createTestStorefront();
  const wrongForm = { email: seller.email, password: 'wrong' };
  for (let index = 0; index < 10; index += 1) {
    await client.post('/-/sign-in', wrongForm, { 'x-forwarded-for': '192.0.2.1' });
  }

  expect((await client.signIn(seller)).status).toBe(303);
});

test('after ten attempts on an account, a second client has three', async () => {
  const { seller, client } = await createTestStorefront();
  const wrongForm = { email: seller.email, password: 'wrong' };
  for (let index = 0; index < 10; index += 1) await client.post('/-/sign-in', wrongForm);

  const statuses = [];
  while (statuses.length < 4) {
    const response = await client.post('/-/sign-in', wrongForm, { 'x-forwarded-for': '192.0.2.1' });
    statuses.push(response.status);
  }

  expect(statuses).toEqual([422, 422, 422, 429]);
});

test('one client is refused after thirty attempts on different accounts', async () => {
  const { seller, client } = await createTestStorefront();
  for (let index = 0; index < 30; index += 1) {
    await client.signIn({ ...seller, email: `nobody${index}@example.com` });
  }

  expect((await client.signIn(seller)).status).toBe(429);
});

test('sign-in returns to the purchases', async () => {
  const { seller, client } = await createTestStorefront();
  const { email, password } = seller;

  const { location } = await client.post('/-/sign-in?next=/-/purchases', { email, password });

  expect(location).toBe(`${BASE_URL}/-/purchases`);
});

test('an unknown notice is not shown', async () => {
  const { client } = await createTestStorefront();

  const { status, html } = await client.get('/-/sign-in?notice=constructor');

  expect(status).toBe(200);
  expect(html).not.toContain('class="banner"');
});
