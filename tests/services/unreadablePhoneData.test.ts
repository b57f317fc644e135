import { stringify } from 'superjson';

import { readPreferences, storePreferences } from '@/services/devicePreferences';

import { createMemoryFileStorage } from '../support/app/createMemoryFileStorage';
import { createUploadingDevice } from '../support/media/createUploadingDevice';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.useFakeTimers();
// React Query logs each cache that it discards.
jest.spyOn(console, 'error').mockImplementation();
jest.spyOn(console, 'warn').mockImplementation();

const CACHE_PATH = 'accounts/mira/cache.json';
const QUEUE_PATH = 'accounts/mira/write-queue.json';
const UNSENT_ENTRY = {
  id: 'unsent',
  write: { type: 'updatePage', changes: { title: 'Mira' } },
  errorCode: 'forbidden',
};
const UNKNOWN_ENTRY = { id: 'unknown', write: { type: 'archiveBlock' }, errorCode: null };

function createCacheText(buster: string): string {
  const query = { queryKey: ['note'], queryHash: '["note"]', state: { data: 'Slow down.' } };
  return stringify({ buster, timestamp: 1, clientState: { mutations: [], queries: [query] } });
}

async function openStore({
  cacheText = createCacheText('1'),
  queueText = JSON.stringify({ version: 1, entries: [UNSENT_ENTRY] }),
}) {
  const device = createUploadingDevice();
  await device.fileStorage.writeText(CACHE_PATH, cacheText);
  await device.fileStorage.writeText(QUEUE_PATH, queueText);
  return { device, ...(await device.openStore()) };
}

test('a cache of the current version is restored', async () => {
  const { queryClient } = await openStore({});

  expect(queryClient.getQueryData(['note'])).toBe('Slow down.');
});

describe.each([
  ['truncated', createCacheText('1').slice(0, 60)],
  ['differently structured', stringify({ pages: [] })],
  ['newer', createCacheText('2')],
])('a %s cache', (_description, cacheText) => {
  test('opens empty', async () => {
    const { queryClient } = await openStore({ cacheText });

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('is rebuilt from the next read', async () => {
    const { device, queryClient } = await openStore({ cacheText });

    queryClient.setQueryData(['note'], 'Use the pedal.');
    await device.runPendingWork();

    expect((await device.openStore()).queryClient.getQueryData(['note'])).toBe('Use the pedal.');
  });

  test('leaves the unsent writes in the queue', async () => {
    const { writeQueue } = await openStore({ cacheText });

    expect(writeQueue.store.getState().entries).toMatchObject([UNSENT_ENTRY]);
  });
});

test('an unreadable write leaves the other writes in the queue', async () => {
  const queueText = JSON.stringify({ version: 1, entries: [UNKNOWN_ENTRY, UNSENT_ENTRY] });

  const { writeQueue } = await openStore({ queueText });

  expect(writeQueue.store.getState().entries).toMatchObject([UNSENT_ENTRY]);
});

test.each([
  ['an unreadable write', { version: 1, entries: [UNKNOWN_ENTRY] }],
  ['a newer version', { version: 2, entries: [UNSENT_ENTRY] }],
])('a queue with %s is copied aside', async (_description, content) => {
  const queueText = JSON.stringify(content);

  const { device } = await openStore({ queueText });

  expect(await device.fileStorage.readText(`${QUEUE_PATH}.invalid`)).toBe(queueText);
});

describe('preferences', () => {
  const preferences = { language: 'ko', appearance: 'dark' } as const;
  const crashReporter = { reportError: jest.fn() };

  test('are read back as stored', async () => {
    const fileStorage = createMemoryFileStorage();

    await storePreferences(fileStorage, preferences);

    expect(await readPreferences({ fileStorage, crashReporter })).toEqual(preferences);
  });

  test('of a newer version are replaced by the defaults', async () => {
    const fileStorage = createMemoryFileStorage();

    await fileStorage.writeText('preferences.json', JSON.stringify({ version: 2, preferences }));

    expect(await readPreferences({ fileStorage, crashReporter })).toEqual({
      language: 'system',
      appearance: 'system',
    });
  });
});
