import { randomUUID } from 'node:crypto';

import { createTestStorefront } from './createTestStorefront';
import { readText } from './readHtml';

function createForm(overrides: Record<string, string> = {}) {
  return {
    displayName: '박준',
    email: `${randomUUID()}@example.com`,
    password: 'test-password',
    hasAcceptedTerms: 'on',
    ...overrides,
  };
}

test('sign-up starts a session', async () => {
  const { client, checkoutPath } = await createTestStorefront();
  const form = createForm();

  await client.post('/-/sign-up', form);

  expect(readText((await client.get(checkoutPath)).html)).toContain(form.email);
});

test('the profile has the display name and the language of the browser', async () => {
  const { context, client } = await createTestStorefront();
  const form = createForm();

  await client.post('/-/sign-up', form, { 'accept-language': 'ko' });

  const { uid } = await context.auth.getUserByEmail(form.email);
  const profile = await context.firestore.doc(`users/${uid}`).get();
  expect(profile.data()).toMatchObject({ displayName: '박준', language: 'ko', roles: ['buyer'] });
});

test.each([
  [{ displayName: ' ' }, 'Enter the name that creators will see.'],
  [{ email: 'jun@' }, 'Enter an email address like name@example.com.'],
  [{ password: 'short' }, 'Use at least 8 characters.'],
  [{ hasAcceptedTerms: '' }, 'Agree to the terms to continue.'],
])('%j is refused', async (overrides, expectedMessage) => {
  const { client } = await createTestStorefront();

  const response = await client.post('/-/sign-up', createForm(overrides));

  expect(response).toMatchObject({ status: 422, html: expect.stringContaining(expectedMessage) });
});

test('a sign-up that is submitted twice signs in', async () => {
  const { client } = await createTestStorefront();
  const form = createForm();
  await client.post('/-/sign-up', form);

  expect((await client.post('/-/sign-up', form)).status).toBe(303);
});

test('an email in use with another password is refused, and the input is kept', async () => {
  const { seller, client } = await createTestStorefront();

  const { html } = await client.post(
    '/-/sign-up',
    createForm({ email: seller.email, password: 'another-password' }),
  );

  expect(html).toMatch(/value="박준".*This email already has an account.*checked/);
});

test.each([
  ['192.0.2.99, 192.0.2.1', 429],
  ['192.0.2.2', 303],
])('after ten sign-ups from 192.0.2.1, X-Forwarded-For %s gets %d', async (addresses, status) => {
  const { client } = await createTestStorefront();
  for (let index = 0; index < 10; index += 1) {
    await client.post('/-/sign-up', createForm(), { 'x-forwarded-for': '192.0.2.1' });
  }

  const response = await client.post('/-/sign-up', createForm(), { 'x-forwarded-for': addresses });

  expect(response.status).toBe(status);
});
