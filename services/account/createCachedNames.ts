import type { QueryClient } from '@tanstack/react-query';

import type { Block } from '@/domain/block';
import type { Entitlement } from '@/domain/order';
import type { Post } from '@/domain/post';

import type { PagedList } from '../LiveSource';
import { findCachedProduct } from './cachedProducts';
import { queryKeys } from './queryKeys';

/** Finds in the cache what a queued write names only by its id. */
export function createCachedNames(queryClient: QueryClient) {
  return {
    findBlock: (blockId: string) =>
      queryClient.getQueryData<Block[]>(queryKeys.blocks)?.find(({ id }) => id === blockId),

    findProductTitle: (productId: string) => findCachedProduct(queryClient, productId)?.title,

    findPostTitle: (productId: string, postId: string) =>
      queryClient
        .getQueryData<PagedList<Post>>(queryKeys.posts(productId))
        ?.items.find(({ id }) => id === postId)?.title,

    findPurchaseTitle: (entitlementId: string) =>
      queryClient
        .getQueryData<Entitlement[]>(queryKeys.entitlements)
        ?.find(({ id }) => id === entitlementId)?.productTitle,
  };
}

export type CachedNames = ReturnType<typeof createCachedNames>;
