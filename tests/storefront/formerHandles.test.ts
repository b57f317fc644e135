import { callAction } from '@/tests/support/server/callAction';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { BASE_URL, createTestStorefront } from './createTestStorefront';

const RELEASE_TIME = new Date('2027-02-09T03:00:00Z');

/** The storefront after `mira` has become `mira.piano`, and before the trigger has run. */
async function createStorefrontAfterChange() {
  const storefront = await createTestStorefront();
  const changeHandle = (handle: string) =>
    callAction(storefront.context, storefront.seller, 'changeHandle', { handle });
  await changeHandle('mira.piano');
  return { ...storefront, changeHandle };
}

test.each([
  ['/mira', '/mira.piano'],
  ['/@Mira?utm_source=instagram', '/mira.piano?utm_source=instagram'],
  ['/mira/seller', '/mira.piano/seller'],
  ['/mira/p/score?q=%EC%95%85%EB%B3%B4&page=2', '/mira.piano/p/score?q=%EC%95%85%EB%B3%B4&page=2'],
])('%s redirects temporarily to %s', async (path, expectedPath) => {
  const { client } = await createStorefrontAfterChange();

  expect(await client.get(path)).toMatchObject({
    status: 302,
    location: `${BASE_URL}${expectedPath}`,
  });
});

test('the new address works at once, even if it was not found just before', async () => {
  const { client, changeHandle } = await createStorefrontAfterChange();
  await client.get('/mira.jazz');

  await changeHandle('mira.jazz');

  expect((await client.get('/mira.jazz')).html).toContain('<h1>Piano Room</h1>');
});

test('the page at the new address links to its products there', async () => {
  const { client, product } = await createStorefrontAfterChange();

  expect((await client.get('/mira.piano')).html).toContain(`/mira.piano/p/${product.id}"`);
});

test('the first handle redirects straight to the third', async () => {
  const { client, changeHandle } = await createStorefrontAfterChange();

  await changeHandle('mira.jazz');

  expect((await client.get('/mira')).location).toBe(`${BASE_URL}/mira.jazz`);
});

test('a handle that is taken back stops redirecting at once', async () => {
  const { client, changeHandle } = await createStorefrontAfterChange();
  await client.get('/mira');

  await changeHandle('mira');

  expect((await client.get('/mira')).status).toBe(200);
});

test.each([
  ['2027-02-09T02:59:59Z', 302],
  ['2027-02-09T03:00:00Z', 404],
])('at %s a former handle returns %i', async (time, expectedStatus) => {
  const { context, client } = await createStorefrontAfterChange();

  context.clock.setCurrentTime(new Date(time));

  expect((await client.get('/mira')).status).toBe(expectedStatus);
});

test('a handle with a new owner serves nothing of the previous one', async () => {
  const { context, client, product } = await createStorefrontAfterChange();
  context.clock.setCurrentTime(RELEASE_TIME);
  await publishProfile(context, await createSeller(context, { handle: 'mira' }));

  const responses = [await client.get('/mira'), await client.get(`/mira/p/${product.id}`)];

  const html = expect.not.stringMatching(/Piano Room|Spring Etudes/);
  expect(responses).toMatchObject([
    { status: 200, html },
    { status: 404, html },
  ]);
});
