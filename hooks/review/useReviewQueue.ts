import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Product } from '@/domain/product';
import { addProductCacheUpdates } from '@/services/account/cachedProducts';
import { queryKeys } from '@/services/account/queryKeys';

import { useLiveQuery } from '../queries/useLiveQuery';
import { findCachedItem, usePagedLiveQuery } from '../queries/usePagedLiveQuery';

export function useReviewQueue() {
  const { productsRepository } = useServices().backend;
  const { queryClient } = useSession();
  return usePagedLiveQuery(queryKeys.reviewQueue, (itemCount) =>
    addProductCacheUpdates(queryClient, productsRepository.watchReviewQueue(itemCount)),
  );
}

/** Any creator's product, as the server has it. */
export function useReviewedProduct(productId: string) {
  const { productsRepository } = useServices().backend;
  const { queryClient } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.product(productId),
    source: productsRepository.watchProduct(productId),
    getCachedData: () => findCachedItem<Product>(queryClient, queryKeys.reviewQueue, productId),
  });
}
