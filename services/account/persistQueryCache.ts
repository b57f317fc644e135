import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { parse, stringify } from 'superjson';

import type { AppServices } from '../AppServices';
import { parseCachedQueries } from './parseCachedQueries';

/** A cache of another version is discarded. */
const FORMAT_VERSION = '1';
const CHANGE_EVENT_TYPES = ['added', 'updated', 'removed'];

/** A query with a finite `gcTime` is transient. One whose refetch failed keeps its data. */
function isPersisted({ state, gcTime }: Pick<Query, 'state' | 'gcTime'>): boolean {
  return state.data !== undefined && gcTime === Infinity;
}

function parseCacheFile(text: string): PersistedClient {
  const client = parse<PersistedClient>(text);
  // The app's versions 0.1.0 and 0.2.0 wrote format 1 with an empty `buster`.
  return parseCachedQueries({ ...client, buster: client.buster || '1' });
}

/** Restores the cache from `path` and keeps the file current. Returns the function that stops it. */
export async function persistQueryCache(
  queryClient: QueryClient,
  { fileStorage, crashReporter }: Pick<AppServices, 'fileStorage' | 'crashReporter'>,
  path: string,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let lastWrite = Promise.resolve();

  // The persister throttles, so it can still call this after it is unsubscribed.
  function writeCacheFile(text: string): Promise<void> {
    if (!isStopped) lastWrite = fileStorage.writeText(path, text).catch(crashReporter.reportError);
    return lastWrite;
  }

  const options: PersistQueryClientOptions = {
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersisted },
    persister: createAsyncStoragePersister({
      storage: {
        getItem: () => fileStorage.readText(path),
        setItem: (_key, text) => writeCacheFile(text),
        removeItem: () => writeCacheFile(''),
      },
      // Plain JSON would restore each Date as a string.
      serialize: stringify,
      deserialize: parseCacheFile,
    }),
  };
  // An unreadable cache is discarded, and the listeners fill it again.
  await persistQueryClientRestore(options).catch(crashReporter.reportError);
  // `persistQueryClientSubscribe` would also save for each empty query, which a Library row adds.
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!CHANGE_EVENT_TYPES.includes(type) || !isPersisted(query)) return;
    persistQueryClientSave(options).catch(crashReporter.reportError);
  });

  return async () => {
    isStopped = true;
    unsubscribe();
    await lastWrite;
  };
}
