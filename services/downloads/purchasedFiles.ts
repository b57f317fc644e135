import type { QueryClient } from '@tanstack/react-query';

import type { Entitlement } from '@/domain/order';
import type { PostBody } from '@/domain/post';
import type { PublishedProduct } from '@/domain/product';

import type { DownloadFile } from './Download';
import { queryKeys } from '../account/queryKeys';

export interface PurchasedFile {
  file: DownloadFile;
  productId: string;
}

function listCachedData<Data>(queryClient: QueryClient, queryKey: string[]): Data[] {
  return queryClient.getQueriesData<Data | null>({ queryKey }).flatMap(([, data]) => data ?? []);
}

/** Lists the delivered files of `entitlements`, and their cached assets and attachments. */
export function listPurchasedFiles(
  queryClient: QueryClient,
  entitlements = queryClient.getQueryData<Entitlement[]>(queryKeys.entitlements) ?? [],
): PurchasedFile[] {
  const productIds = new Set(entitlements.map(({ productId }) => productId));
  const products = listCachedData<PublishedProduct>(queryClient, queryKeys.publishedProducts);
  const postBodies = listCachedData<PostBody>(queryClient, queryKeys.postBodies);
  return [
    ...entitlements.flatMap(({ productId, delivery }) =>
      (delivery?.files ?? []).map((file) => ({ file, productId })),
    ),
    ...products.flatMap(({ id, assets }) => assets.map((file) => ({ file, productId: id }))),
    ...postBodies.flatMap(({ productId, attachments }) =>
      attachments.map((file) => ({ file, productId })),
    ),
  ].filter(({ productId }) => productIds.has(productId));
}

export function findPurchasedFile(files: PurchasedFile[], storageKey: string) {
  return files.find(({ file }) => file.storageKey === storageKey);
}
