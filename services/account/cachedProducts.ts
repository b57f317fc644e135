import type { QueryClient } from '@tanstack/react-query';

import { type Product, productStatusSchema } from '@/domain/product';

import type { LiveSource, PagedList } from '../LiveSource';
import { queryKeys } from './queryKeys';
import { applyProductWrite, mergeProductIntoList } from '../write-queue/applyProductWrites';
import type { ProductWrite } from '../write-queue/queuedWrites';

/** The form reads a product before it edits it, so a product that is not cached is a new one. */
export function findCachedProduct(queryClient: QueryClient, productId: string): Product | null {
  return queryClient.getQueryData<Product | null>(queryKeys.product(productId)) ?? null;
}

/** Whether the phone knows that the server has the product. */
export function isProductCached(queryClient: QueryClient, productId: string): boolean {
  const lists = queryClient.getQueriesData<PagedList<Product>>({
    queryKey: queryKeys.productLists,
  });
  return (
    findCachedProduct(queryClient, productId) !== null ||
    lists.some(([, list]) => list?.items.some(({ id }) => id === productId))
  );
}

/** Applies a confirmed write to the cached product and to each cached list. */
export function cacheProductWrite(queryClient: QueryClient, ownerId: string, write: ProductWrite) {
  const cachedProduct = findCachedProduct(queryClient, write.productId);
  const product = applyProductWrite(cachedProduct, write, { ownerId, createdAt: new Date() });

  queryClient.setQueryData(queryKeys.product(product.id), product);
  for (const status of [null, ...productStatusSchema.options]) {
    queryClient.setQueryData<PagedList<Product>>(
      queryKeys.productList(status),
      (list) => list && mergeProductIntoList(list, status, product),
    );
  }
}

export function cacheProductDeletion(queryClient: QueryClient, productId: string): void {
  queryClient.setQueryData(queryKeys.product(productId), null);
  queryClient.setQueriesData<PagedList<Product>>(
    { queryKey: queryKeys.productLists },
    (list) => list && { ...list, items: list.items.filter(({ id }) => id !== productId) },
  );
}

/** Also updates each listed product that is cached by itself, which would otherwise open stale. */
export function addProductCacheUpdates(
  queryClient: QueryClient,
  source: LiveSource<PagedList<Product>>,
): LiveSource<PagedList<Product>> {
  return ({ onValue, onError }) =>
    source({
      onValue(list) {
        for (const product of list.items) {
          if (!findCachedProduct(queryClient, product.id)) continue;
          queryClient.setQueryData(queryKeys.product(product.id), product);
        }
        onValue(list);
      },
      onError,
    });
}
