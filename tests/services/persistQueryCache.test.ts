import { createQueryClient } from '@/services/account/createQueryClient';
import { persistQueryCache } from '@/services/account/persistQueryCache';

import { createMemoryFileStorage } from '../support/app/createMemoryFileStorage';
import { waitUntil } from '../support/media/waitUntil';

async function openCache(fileStorage = createMemoryFileStorage()) {
  const crashReporter = { reportError: jest.fn() };
  const queryClient = createQueryClient(crashReporter);
  await persistQueryCache(queryClient, { fileStorage, crashReporter }, 'cache.json');
  return { queryClient, fileStorage, writeText: jest.spyOn(fileStorage, 'writeText') };
}

test('a query without data does not serialize the cache', async () => {
  const { queryClient } = await openCache();
  const queryCache = queryClient.getQueryCache();
  const listQueries = jest.spyOn(queryCache, 'getAll');

  queryCache.build(queryClient, { queryKey: ['unread'] });

  expect(listQueries).not.toHaveBeenCalled();
});

test('the cache file carries its format version', async () => {
  const { queryClient, fileStorage, writeText } = await openCache();

  queryClient.setQueryData(['note'], 'Slow down.');
  await waitUntil(() => writeText.mock.calls.length > 0);

  expect(await fileStorage.readText('cache.json')).toContain('"buster":"1"');
});

test('a removed query leaves the cache file', async () => {
  const previous = await openCache();
  previous.queryClient.setQueryData(['note'], 'Slow down.');
  await waitUntil(() => previous.writeText.mock.calls.length > 0);
  previous.writeText.mockRestore();
  const { queryClient, fileStorage, writeText } = await openCache(previous.fileStorage);

  queryClient.removeQueries({ queryKey: ['note'] });
  await waitUntil(() => writeText.mock.calls.length > 0);

  expect(await fileStorage.readText('cache.json')).not.toContain('Slow down.');
});
