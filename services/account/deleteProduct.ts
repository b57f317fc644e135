import type { ErrorCode } from '@/domain/errors';

import type { DispatchAction } from '../DispatchAction';
import { cacheProductDeletion, isProductCached } from './cachedProducts';
import { cancelUploads, type UploadCanceller } from './cancelUploads';
import type { AccountStore } from './openAccountStore';
import { getPostDraftResource } from './postDrafts';
import { getResource, type QueuedWrite, type Resource } from '../write-queue/queuedWrites';

interface ProductStores extends Pick<AccountStore, 'queryClient' | 'writeQueue' | 'draftStore'> {
  uploadQueue: UploadCanceller;
}

function isWriteOfProduct(write: QueuedWrite, productId: string): boolean {
  const target = write.type === 'saveBlock' ? write.block : write;
  return 'productId' in target && target.productId === productId;
}

function isDraftOfProduct(resource: string, productId: string): resource is Resource {
  return (
    resource === `product/${productId}` || resource.startsWith(getPostDraftResource(productId, ''))
  );
}

/** Removes the product's writes from the queue, and returns them. */
function discardWrites({ writeQueue }: ProductStores, productId: string): QueuedWrite[] {
  const queuedWrites = writeQueue.store.getState().entries.map(({ write }) => write);
  const writes = queuedWrites.filter((write) => isWriteOfProduct(write, productId));
  writes.forEach((write) => writeQueue.discard(getResource(write)));
  return writes;
}

/** Removes the product's writes, drafts, uploads and cached copies from the phone. */
export function removeLocalProduct(stores: ProductStores, productId: string): void {
  const { queryClient, draftStore, uploadQueue } = stores;
  cancelUploads(uploadQueue, discardWrites(stores, productId));
  for (const [resource, draft] of Object.entries(draftStore.store.getState().drafts)) {
    if (!isDraftOfProduct(resource, productId)) continue;
    cancelUploads(uploadQueue, draft);
    draftStore.removeDraft(resource);
  }
  cacheProductDeletion(queryClient, productId);
}

/**
 * Call it after discarding a product's write that last failed with `errorCode`. Without the
 * product, no screen would show the queued writes of its slots and posts.
 */
export function removeAbsentProduct(
  stores: ProductStores,
  productId: string,
  errorCode: ErrorCode | null,
): void {
  if (errorCode === 'product-deleted' || !isProductCached(stores.queryClient, productId))
    removeLocalProduct(stores, productId);
}

/**
 * Deletes a product on the server and everything of it on the phone, so that no replay recreates
 * it. One that exists only in the queue needs no connection. After a failure, nothing is lost.
 */
export async function deleteProduct(
  stores: ProductStores,
  dispatchAction: DispatchAction,
  productId: string,
): Promise<void> {
  const { queryClient, writeQueue, uploadQueue } = stores;
  const writes = discardWrites(stores, productId);
  await Promise.all(writes.map((write) => writeQueue.waitUntilIdle(getResource(write))));

  try {
    if (isProductCached(queryClient, productId))
      await dispatchAction('deleteProduct', { productId });
  } catch (error) {
    writes.forEach((write) => writeQueue.enqueue(write));
    throw error;
  }

  cancelUploads(uploadQueue, writes);
  removeLocalProduct(stores, productId);
}
