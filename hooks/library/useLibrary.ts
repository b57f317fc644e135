import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import type { PublishedProduct } from '@/domain/product';
import { queryKeys } from '@/services/account/queryKeys';
import { applyProgressWrite } from '@/services/write-queue/applyWrites';

import { useEntitlementsQuery } from './useEntitlementsQuery';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

const IDLE_SOURCE = () => () => undefined;

/** Newest first, with the queued progress applied. */
export function useEntitlements() {
  const query = useEntitlementsQuery();
  return { ...query, ...useQueryWithWrites(query, applyProgressWrite) };
}

/** Watches the latest approved version of a product. Reads nothing for `null`. */
export function usePurchasedProduct(productId: string | null) {
  const { libraryRepository } = useServices().backend;
  return useLiveQuery({
    queryKey: queryKeys.publishedProduct(productId ?? ''),
    source: productId === null ? IDLE_SOURCE : libraryRepository.watchPublishedProduct(productId),
  });
}

/** Returns the version that was last opened, without a read, so that a long list costs no listeners. */
export function useCachedProduct(productId: string): PublishedProduct | null {
  const queryKey = queryKeys.publishedProduct(productId);
  return useQuery<PublishedProduct | null>({ queryKey, queryFn: skipToken }).data ?? null;
}
