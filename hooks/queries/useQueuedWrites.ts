import { useStore } from 'zustand';

import { useIsOnline } from '@/contexts/connectivity';
import { useSession } from '@/contexts/session';
import { getResource, type QueuedWrite, type Resource } from '@/services/write-queue/queuedWrites';
import type { QueueEntry } from '@/services/write-queue/queueFile';
import { isRefused } from '@/services/write-queue/WriteQueue';

import type { LiveQuery } from './useLiveQuery';

type WriteStatus = 'saved' | 'saving' | 'unsent' | 'refused';

export function useQueueEntries(): QueueEntry[] {
  return useStore(useSession().writeQueue.store, (state) => state.entries);
}

/** Returns `query` with the queued writes applied to its data. */
export function useQueryWithWrites<Data>(
  query: LiveQuery<Data>,
  applyWrite: (data: Data, write: QueuedWrite) => Data,
): LiveQuery<Data> {
  const writes = useQueueEntries().map(({ write }) => write);
  if (query.data === undefined) return query;
  return { ...query, data: writes.reduce<Data>(applyWrite, query.data) };
}

export function getWriteStatus(entry: QueueEntry | undefined, isOnline: boolean): WriteStatus {
  if (!entry) return 'saved';
  if (isRefused(entry)) return 'refused';
  return isOnline && entry.errorCode === null ? 'saving' : 'unsent';
}

/** Re-renders only for changes to the writes of `resource`. */
export function useWriteStatus(resource: Resource) {
  const entry = useStore(useSession().writeQueue.store, ({ entries }) =>
    entries.find(({ write }) => getResource(write) === resource),
  );
  return { status: getWriteStatus(entry, useIsOnline()), errorCode: entry?.errorCode ?? null };
}
