import { DocumentReference } from 'firebase-admin/firestore';

import { callAction } from '@/tests/support/server/callAction';
import type { TestContext } from '@/tests/support/server/createTestContext';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';
import { addBlocks } from '@/tests/support/server/storedDocuments';

import { createTestStorefront } from './createTestStorefront';

let closeServer: () => void;

afterEach(() => {
  closeServer();
  jest.restoreAllMocks();
});

/** The response cache is in front of the app, so these tests send real requests. */
async function startTestStorefront() {
  const storefront = await createTestStorefront();
  const { baseUrl, close } = await startStorefrontServer(storefront.context);
  closeServer = close;

  async function getPath(path: string, requestHeaders: Record<string, string> = {}) {
    const response = await fetch(`${baseUrl}${path}`, {
      headers: requestHeaders,
      redirect: 'manual',
    });
    const headers = Object.fromEntries(response.headers);
    return { status: response.status, headers, html: await response.text() };
  }
  const setTime = (time: string) =>
    storefront.context.clock.setCurrentTime(new Date(`2027-01-10T${time}Z`));
  return { ...storefront, getPath, setTime };
}

test('a public page is revalidated for each language and encoding', async () => {
  const { getPath } = await startTestStorefront();

  expect((await getPath('/mira')).headers).toMatchObject({
    'cache-control': 'public, no-cache',
    vary: 'Accept-Language, Accept-Encoding',
  });
});

test.each(['/nobody', '/-/sign-in', '/-/receipts/unknown'])('%s is never stored', async (path) => {
  const { getPath } = await startTestStorefront();

  expect((await getPath(path)).headers['cache-control']).toBe('no-store');
});

test('a cached response has the headers and body of the first', async () => {
  const { getPath } = await startTestStorefront();
  const first = await getPath('/mira');

  const second = await getPath('/mira?fbclid=1');

  expect(second).toEqual({ ...first, headers: { ...first.headers, date: expect.any(String) } });
});

test('a cached English page is not sent to a Korean visitor', async () => {
  const { getPath } = await startTestStorefront();
  await getPath('/mira', { 'accept-language': 'en' });

  expect((await getPath('/mira', { 'accept-language': 'ko' })).html).toContain('<html lang="ko"');
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', undefined],
])('Accept-Encoding %s receives the encoding %s', async (acceptEncoding, expectedEncoding) => {
  const { getPath } = await startTestStorefront();
  await getPath('/mira', { 'accept-encoding': 'br' });

  const { headers, html } = await getPath('/mira', { 'accept-encoding': acceptEncoding });

  expect(headers['content-encoding']).toBe(expectedEncoding);
  expect(html).toContain('<h1>Piano Room</h1>');
});

test.each(['03:00:01', '04:00:00'])('an unchanged page returns 304 at %s', async (time) => {
  const { getPath, setTime } = await startTestStorefront();
  const { headers } = await getPath('/mira');
  setTime(time);

  expect((await getPath('/mira', { 'if-none-match': headers.etag! })).status).toBe(304);
});

test.each([
  ['03:00:01', 'Piano Room'],
  ['03:00:03', 'New title'],
])('a page that was cached at 03:00:00 and then changed is at %s %s', async (time, title) => {
  const { getPath, setTime, publishPage } = await startTestStorefront();
  await getPath('/mira');
  await publishPage({ title: 'New title' });
  setTime(time);

  expect((await getPath('/mira')).html).toContain(`<h1>${title}</h1>`);
});

test('a response does not outlast the read that it was rendered from', async () => {
  const { getPath, setTime, publishPage } = await startTestStorefront();
  await getPath('/mira');
  await publishPage({ title: 'New title' });
  setTime('03:00:01.900');
  await getPath('/MIRA');
  setTime('03:00:02.100');

  expect((await getPath('/MIRA')).html).toContain('<h1>New title</h1>');
});

test('a page that is removed is not found once its cache entry expires', async () => {
  const { context, getPath, setTime } = await startTestStorefront();
  await getPath('/mira');
  await context.firestore.doc('publishedPages/mira').delete();
  setTime('03:00:03');

  expect((await getPath('/mira')).status).toBe(404);
});

test.each([
  ['startsAt', [false, true]],
  ['endsAt', [true, false]],
])('a cached page changes at the %s of a block', async (field, expectedPresence) => {
  const { context, seller, getPath, setTime, publishPage } = await startTestStorefront();
  const block = { label: 'Presale', [field]: new Date('2027-01-10T03:00:01Z') };
  await addBlocks(context, seller.userId, [block]);
  await publishPage();
  const before = await getPath('/mira');
  setTime('03:00:01');

  const after = await getPath('/mira');

  expect([before, after].map(({ html }) => html.includes('Presale'))).toEqual(expectedPresence);
});

describe('document reads', () => {
  /** The Admin SDK sends the read of each document through `getAll`. */
  function countReads({ firestore }: TestContext) {
    const getAll = jest.spyOn(firestore, 'getAll');
    return () =>
      getAll.mock.calls.flat().filter((argument) => argument instanceof DocumentReference).length;
  }

  test.each([
    ['/mira.piano', 200],
    ['/mira', 302],
    ['/mira/p/score', 302],
    ['/nobody', 404],
    ['/nobody/p/score', 404],
  ])('a visit to %s returns %i after one read', async (path, expectedStatus) => {
    const { context, seller, getPath } = await startTestStorefront();
    await callAction(context, seller, 'changeHandle', { handle: 'mira.piano' });
    const getReadCount = countReads(context);

    const { status } = await getPath(path);

    expect({ status, readCount: getReadCount() }).toEqual({ status: expectedStatus, readCount: 1 });
  });

  test('20 concurrent visits share one read', async () => {
    const { context, getPath } = await startTestStorefront();
    const getReadCount = countReads(context);

    await Promise.all(Array.from({ length: 20 }, () => getPath('/mira')));

    expect(getReadCount()).toBe(1);
  });
});
