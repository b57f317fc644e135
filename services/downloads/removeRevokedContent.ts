import { getErrorCode } from '@/domain/errors';
import { type Entitlement, isEntitlementActive } from '@/domain/order';
import type { PostBody } from '@/domain/post';

import type { Download } from './Download';
import { findPurchasedFile, listPurchasedFiles } from './purchasedFiles';
import { replaceOutdatedStamps } from './replaceOutdatedStamps';
import { queryKeys } from '../account/queryKeys';
import type { Session } from '../account/watchSession';
import type { MediaStore } from '../MediaStore';

type AccountContent = Pick<Session, 'userId' | 'queryClient' | 'downloadManager'>;

function getProductIds(entitlements: Entitlement[]): Set<string> {
  return new Set(entitlements.map(({ productId }) => productId));
}

/** A commission can be bought twice, so its files are retained by order, not by product. */
function listUnretainedDownloads(downloads: Download[], retained: Entitlement[]): Download[] {
  const productIds = getProductIds(retained.filter((item) => item.productType !== 'commission'));
  const deliveryKeys = new Set(retained.flatMap((item) => item.deliveryKeys));
  return downloads.filter(
    ({ file, productId }) =>
      productId !== null && !productIds.has(productId) && !deliveryKeys.has(file.storageKey),
  );
}

function removeCachedPosts({ queryClient, userId }: AccountContent, retainedIds: Set<string>) {
  queryClient.removeQueries({
    queryKey: queryKeys.postBodies,
    predicate: (query) => {
      const body = query.state.data as PostBody | null | undefined;
      // A post that is on screen may be one that staff are reviewing.
      if (!body || query.getObserversCount() > 0) return false;
      return body.ownerId !== userId && !retainedIds.has(body.productId);
    },
  });
}

/** A request that fails for any other cause, such as a lost connection, is no refusal. */
function isDownloadRefused(mediaStore: MediaStore, storageKey: string): Promise<boolean> {
  return mediaStore.getDownloadUrl(storageKey).then(
    () => false,
    (error: unknown) => ['forbidden', 'not-found'].includes(getErrorCode(error)),
  );
}

/**
 * Deletes the downloads and cached posts of each purchase that is refunded or has expired.
 * `entitlements` must be the whole list, as the server has just reported it.
 */
export async function removeRevokedContent(
  account: AccountContent,
  mediaStore: MediaStore,
  entitlements: Entitlement[],
): Promise<void> {
  const { queryClient, downloadManager } = account;
  const now = new Date();
  // A late renewal can still extend `activeUntil`, until the server clears `renewal`.
  const retained = entitlements.filter((item) => item.renewal || isEntitlementActive(item, now));
  removeCachedPosts(account, getProductIds(retained));

  const downloads = listUnretainedDownloads(downloadManager.list(), retained);
  const purchasedFiles = downloads.length > 0 ? listPurchasedFiles(queryClient, retained) : [];
  const expiredIds = getProductIds(entitlements.filter((item) => !retained.includes(item)));
  const refundedKeys: string[] = [];
  const expiredKeys: string[] = [];
  for (const { file, productId } of downloads) {
    // A duplicated product shares its files with the original.
    const otherPurchase = findPurchasedFile(purchasedFiles, file.storageKey);
    if (otherPurchase) downloadManager.add([file], otherPurchase.productId);
    else if (productId !== null && expiredIds.has(productId)) expiredKeys.push(file.storageKey);
    else refundedKeys.push(file.storageKey);
  }
  if (refundedKeys.length > 0) downloadManager.remove(refundedKeys);
  replaceOutdatedStamps(downloadManager, entitlements);

  // The device's clock may be ahead, so the server confirms each expiry.
  for (const storageKey of expiredKeys) {
    if (await isDownloadRefused(mediaStore, storageKey)) downloadManager.remove([storageKey]);
  }
}
