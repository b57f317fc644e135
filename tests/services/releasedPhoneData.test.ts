import { QueryClient } from '@tanstack/react-query';
import { stringify } from 'superjson';

import { persistQueryCache } from '@/services/account/persistQueryCache';
import type { FileStorage } from '@/services/FileStorage';
import { readQueueFile } from '@/services/write-queue/queueFile';

import * as release010 from './releases/release010';
import * as release020 from './releases/release020';

function createServices(fileText: string) {
  const fileStorage = {
    readText: jest.fn().mockResolvedValue(fileText),
    writeText: jest.fn().mockResolvedValue(undefined),
  };
  return {
    fileStorage: fileStorage as unknown as FileStorage,
    crashReporter: { reportError: jest.fn() },
  };
}

async function restoreQuery(queryKey: unknown[], data: unknown): Promise<unknown> {
  const query = {
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { data, status: 'success' },
  };
  const clientState = { mutations: [], queries: [query] };
  const services = createServices(stringify({ buster: '', timestamp: 1, clientState }));
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const stopPersisting = await persistQueryCache(queryClient, services, 'cache.json');
  await stopPersisting();
  return queryClient.getQueryData(queryKey);
}

describe.each([
  ['0.1.0', release010.queries, release010.writes],
  ['0.2.0', release020.queries, release020.writes],
])('the data of version %s', (_version, queries, writes) => {
  test.each(queries)('the cached query %j opens whole', async (queryKey, data) => {
    expect({ data: await restoreQuery(queryKey, data) }).toMatchObject({ data });
  });

  test.each<{ type: string }>(writes)('an unsent $type write opens whole', async (write) => {
    const entries = [{ id: 'entry', write, errorCode: 'unreachable' }];
    const services = createServices(JSON.stringify({ version: 1, entries }));

    expect(await readQueueFile(services, 'write-queue.json')).toMatchObject(entries);
  });
});

test('a cached document receives the defaults of newer fields', async () => {
  expect(await restoreQuery(['blocks'], [release010.block])).toEqual([
    { ...release010.block, cardSize: 'compact', startsAt: null, endsAt: null },
  ]);
});

test('a cached query that does not match its schema is left out', async () => {
  expect(await restoreQuery(['page'], { title: 7 })).toBeUndefined();
});
