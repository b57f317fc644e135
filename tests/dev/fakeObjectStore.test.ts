import { createFakeObjectStore } from '@/dev/fakes/objectStore/createFakeObjectStore';
import type { DownloadOptions, ObjectStore } from '@/functions/src/adapters/ObjectStore';

import { startFakesServer, type FakesServer } from './startFakesServer';

const STORAGE_KEY = 'file/mira/score';

let server: FakesServer;
let store: ObjectStore;

beforeEach(async () => {
  server = await startFakesServer();
  store = createFakeObjectStore(server.url);
});

afterEach(() => server.stop());

async function storeObject(partContents: string[]): Promise<void> {
  const upload = await store.createMultipartUpload(STORAGE_KEY);
  for (const [index, body] of partContents.entries()) {
    const part = { partNumber: index + 1, bytes: body.length, expiresInSeconds: 60 };
    await fetch(await store.signPartUrl(upload, part), { method: 'PUT', body });
  }
  await store.completeMultipartUpload(upload, await store.listParts(upload));
}

async function createDownloadUrl(overrides: Partial<DownloadOptions> = {}): Promise<string> {
  await storeObject(['0123456789']);
  const options = { fileName: 'score.pdf', contentType: 'application/pdf', expiresInSeconds: 60 };
  return store.signDownloadUrl(STORAGE_KEY, { ...options, ...overrides });
}

test('parts are joined in order', async () => {
  await storeObject(['a'.repeat(5 * 1024 ** 2), 'end']);

  const content = await store.readObject(STORAGE_KEY);

  expect(Buffer.from(content.subarray(-4)).toString()).toBe('aend');
});

test('a part under 5 MB is refused unless it is the last', async () => {
  await expect(storeObject(['first', 'last'])).rejects.toThrow('Part 1 has 5 bytes');
});

test('a part of another size than the signed one is refused', async () => {
  const upload = await store.createMultipartUpload(STORAGE_KEY);
  const url = await store.signPartUrl(upload, { partNumber: 1, bytes: 3, expiresInSeconds: 60 });

  expect((await fetch(url, { method: 'PUT', body: 'four' })).status).toBe(403);
});

test.each([
  ['bytes=2-4', 206, '234'],
  ['bytes=8-', 206, '89'],
  ['bytes=-3', 206, '789'],
  ['bytes=7-99', 206, '789'],
  ['bytes=10-', 416, ''],
])('the range %s returns status %i and "%s"', async (range, status, body) => {
  const response = await fetch(await createDownloadUrl(), { headers: { Range: range } });

  expect([response.status, await response.text()]).toEqual([status, body]);
});

test('a download keeps a Korean file name', async () => {
  const response = await fetch(await createDownloadUrl({ fileName: '악보 (1).pdf' }));

  expect(response.headers.get('Content-Disposition')).toBe(
    "attachment; filename*=UTF-8''%EC%95%85%EB%B3%B4%20%281%29.pdf",
  );
});

test('an expired download URL is refused', async () => {
  expect((await fetch(await createDownloadUrl({ expiresInSeconds: -1 }))).status).toBe(403);
});

test('a download URL does not work for another object', async () => {
  const url = (await createDownloadUrl()).replace('/mira/', '/hana/');

  expect((await fetch(url)).status).toBe(403);
});

test('a download URL does not permit deletion', async () => {
  expect((await fetch(await createDownloadUrl(), { method: 'DELETE' })).status).toBe(403);
});
