import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { PublishedProduct } from '@/domain/product';
import { queryKeys } from '@/services/account/queryKeys';

import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';
import { findCachedItem, usePagedLiveQuery } from '../queries/usePagedLiveQuery';

/** The approved copies of the creator's visible products, which is what the Featured list shows. */
export function usePublicProductList() {
  const { promotionsRepository } = useServices().backend;
  const { userId } = useSession();
  return usePagedLiveQuery(queryKeys.publicProductList, (itemCount) =>
    promotionsRepository.watchPublicProducts(userId, itemCount),
  );
}

export function useOwnPublishedProduct(productId: string): LiveQuery<PublishedProduct | null> {
  const { libraryRepository } = useServices().backend;
  const { userId, queryClient } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.publishedProduct(productId),
    source: libraryRepository.watchPublishedProduct(productId),
    getCachedData: () =>
      findCachedItem<PublishedProduct>(queryClient, queryKeys.publicProductList, productId),
  });
  // The rules also let buyers and staff read the products of other creators.
  return query.data && query.data.ownerId !== userId ? { ...query, data: null } : query;
}
