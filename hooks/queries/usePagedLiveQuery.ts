import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

import { type LiveSource, PAGE_SIZE, type PagedList } from '@/services/LiveSource';

import { type LiveQuery, useLiveQuery } from './useLiveQuery';

export interface PagedLiveQuery<Item> extends LiveQuery<PagedList<Item>> {
  loadMore: () => void;
}

/** Watches the first page of a list, and one page more after each `loadMore`. */
export function usePagedLiveQuery<Item>(
  queryKey: QueryKey,
  getSource: (itemCount: number) => LiveSource<PagedList<Item>>,
): PagedLiveQuery<Item> {
  const keyHash = hashKey(queryKey);
  const [itemCounts, setItemCounts] = useState<Record<string, number>>({});
  const itemCount = itemCounts[keyHash] ?? PAGE_SIZE;
  const query = useLiveQuery({ queryKey, source: getSource(itemCount), sourceVersion: itemCount });

  function loadMore() {
    if (!query.data?.hasMore) return;
    setItemCounts({ ...itemCounts, [keyHash]: query.data.items.length + PAGE_SIZE });
  }

  return { ...query, loadMore };
}

/** Searches the cached lists under `listKey`, so that a detail screen opens without a request. */
export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  id: Item['id'],
): Item | undefined {
  return queryClient
    .getQueriesData<PagedList<Item>>({ queryKey: listKey })
    .flatMap(([, list]) => list?.items ?? [])
    .find((item) => item.id === id);
}
