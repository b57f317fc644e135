import { gunzipSync } from 'node:zlib';

import { createTestStorefront } from './createTestStorefront';

test('a public page is revalidated for each language', async () => {
  const { client } = await createTestStorefront();

  const { headers } = await client.get('/mira');

  expect(headers.get('cache-control')).toBe('public, no-cache');
  expect(headers.get('vary')).toContain('Accept-Language');
});

test('an unchanged page returns 304', async () => {
  const { client } = await createTestStorefront();
  const { headers } = await client.get('/mira', { 'accept-encoding': 'gzip' });

  const response = await client.get('/mira', { 'if-none-match': headers.get('etag')! });

  expect(response.status).toBe(304);
});

test('a page is compressed to less than 14 KB', async () => {
  const { client } = await createTestStorefront();

  const { bytes } = await client.get('/mira', { 'accept-encoding': 'gzip' });

  expect(gunzipSync(bytes).toString()).toContain('Piano Room');
  expect(bytes.length).toBeLessThan(14_000);
});

test.each([
  ['03:00:01', 'Piano Room'],
  ['03:00:03', 'New title'],
])('a page that was cached at 03:00:00 and then changed is at %s %s', async (time, title) => {
  const { context, client, publishPage } = await createTestStorefront();
  await client.get('/mira');
  await publishPage({ title: 'New title' });

  context.clock.setCurrentTime(new Date(`2027-01-10T${time}Z`));

  expect((await client.get('/mira')).html).toContain(`<h1>${title}</h1>`);
});

test('a page that is removed is not found once its cache entry expires', async () => {
  const { context, client } = await createTestStorefront();
  await client.get('/mira');
  await context.firestore.doc('publishedPages/mira').delete();

  context.clock.setCurrentTime(new Date('2027-01-10T03:00:03Z'));

  expect((await client.get('/mira')).status).toBe(404);
});

test.each(['/nobody', '/-/sign-in', '/-/receipts/unknown'])('%s is never stored', async (path) => {
  const { client } = await createTestStorefront();

  expect((await client.get(path)).headers.get('cache-control')).toBe('no-store');
});
