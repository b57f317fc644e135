import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { PublishedProduct } from '@/domain/product';
import { queryKeys } from '@/services/account/queryKeys';

import { useLiveQuery } from '../queries/useLiveQuery';

/** Newest first. */
export function useEntitlements() {
  const { libraryRepository } = useServices().backend;
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.entitlements,
    source: libraryRepository.watchEntitlements(userId),
  });
}

/** Watches the latest approved version of a purchase. */
export function usePurchasedProduct(productId: string) {
  const { libraryRepository } = useServices().backend;
  return useLiveQuery({
    queryKey: queryKeys.publishedProduct(productId),
    source: libraryRepository.watchPublishedProduct(productId),
  });
}

/** Returns the version that was last opened, without a read, so that a long list costs no listeners. */
export function useCachedProduct(productId: string): PublishedProduct | null {
  const queryKey = queryKeys.publishedProduct(productId);
  return useQuery<PublishedProduct | null>({ queryKey, queryFn: skipToken }).data ?? null;
}
