import { type Entitlement, isEntitlementActive } from '@/domain/order';
import type { PostBody } from '@/domain/post';

import { findPurchasedFile, listPurchasedFiles } from './purchasedFiles';
import type { AccountStore } from '../account/openAccountStore';
import { queryKeys } from '../account/queryKeys';

/**
 * Deletes the downloads and cached posts of each purchase that is refunded or has expired.
 * `entitlements` must be the whole list, as the server has just reported it.
 */
export function removeRevokedContent(
  { queryClient, downloadManager }: Pick<AccountStore, 'queryClient' | 'downloadManager'>,
  userId: string,
  entitlements: Entitlement[],
): void {
  const now = new Date();
  const activeEntitlements = entitlements.filter((item) => isEntitlementActive(item, now));
  const productIds = new Set(activeEntitlements.map(({ productId }) => productId));

  for (const { file, productId } of downloadManager.list()) {
    if (productId === null || productIds.has(productId)) continue;
    // A duplicated product shares its files with the original.
    const purchasedFiles = listPurchasedFiles(queryClient, activeEntitlements);
    const otherPurchase = findPurchasedFile(purchasedFiles, file.storageKey);
    if (otherPurchase) downloadManager.add([file], otherPurchase.productId);
    else downloadManager.remove([file.storageKey]);
  }

  queryClient.removeQueries({
    queryKey: queryKeys.postBodies,
    predicate: (query) => {
      const body = query.state.data as PostBody | null | undefined;
      // A post that is on screen may be one that staff are reviewing.
      if (!body || query.getObserversCount() > 0) return false;
      return body.ownerId !== userId && !productIds.has(body.productId);
    },
  });
}
