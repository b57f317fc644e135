import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Product, ProductStatus } from '@/domain/product';
import { addProductCacheUpdates, findCachedProduct } from '@/services/account/cachedProducts';
import { queryKeys } from '@/services/account/queryKeys';
import { applyProductWrite, mergeProductIntoList } from '@/services/write-queue/applyProductWrites';
import type { ProductWrite } from '@/services/write-queue/queuedWrites';

import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';
import {
  findCachedItem,
  type PagedLiveQuery,
  usePagedLiveQuery,
} from '../queries/usePagedLiveQuery';

/** Writes to other resources, such as keystrokes in the editor, do not re-render the caller. */
function useProductWrites(): ProductWrite[] {
  return useStore(
    useSession().writeQueue.store,
    useShallow(({ entries }) =>
      entries.flatMap(({ write }) => (write.type === 'saveProduct' ? [write] : [])),
    ),
  );
}

/** The creator's products, newest first, with the queued writes applied. */
export function useProductList(status: ProductStatus | null): PagedLiveQuery<Product> {
  const { productsRepository } = useServices().backend;
  const { userId, queryClient } = useSession();
  const writes = useProductWrites();
  const query = usePagedLiveQuery(queryKeys.productList(status), (itemCount) =>
    addProductCacheUpdates(
      queryClient,
      productsRepository.watchOwnProducts(userId, status, itemCount),
    ),
  );
  if (query.data === undefined) return query;

  const data = writes.reduce((list, write) => {
    const product =
      list.items.find(({ id }) => id === write.productId) ??
      findCachedProduct(queryClient, write.productId);
    const creation = { ownerId: userId, createdAt: new Date() };
    return mergeProductIntoList(list, status, applyProductWrite(product, write, creation));
  }, query.data);
  return { ...query, data };
}

/** One of the creator's products, with the queued writes applied. `null` if there is none. */
export function useProduct(productId: string): LiveQuery<Product | null> {
  const { productsRepository } = useServices().backend;
  const { userId, queryClient } = useSession();
  const writes = useProductWrites().filter((write) => write.productId === productId);
  const query = useLiveQuery({
    queryKey: queryKeys.product(productId),
    source: productsRepository.watchOwnProduct(userId, productId),
    getCachedData: () => findCachedItem<Product>(queryClient, queryKeys.productLists, productId),
  });
  if (query.data === undefined && writes.length === 0) return query;

  const data = writes.reduce(
    (product, write) =>
      applyProductWrite(product, write, { ownerId: userId, createdAt: new Date() }),
    query.data ?? null,
  );
  return { ...query, data };
}
