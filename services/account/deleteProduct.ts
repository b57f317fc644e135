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

/**
 * Deletes a product on the server and everything of it on the phone, so that no replay recreates
 * it. One that exists only in the queue needs no connection. After a failure, nothing is lost.
 */
export async function deleteProduct(
  { queryClient, writeQueue, draftStore, uploadQueue }: ProductStores,
  dispatchAction: DispatchAction,
  productId: string,
): Promise<void> {
  const queuedWrites = writeQueue.store.getState().entries.map(({ write }) => write);
  const writes = queuedWrites.filter((write) => isWriteOfProduct(write, productId));
  const resources = writes.map(getResource);
  resources.forEach((resource) => writeQueue.discard(resource));
  await Promise.all(resources.map((resource) => writeQueue.waitUntilIdle(resource)));

  try {
    if (isProductCached(queryClient, productId))
      await dispatchAction('deleteProduct', { productId });
  } catch (error) {
    writes.forEach((write) => writeQueue.enqueue(write));
    throw error;
  }

  cancelUploads(uploadQueue, writes);
  for (const [resource, draft] of Object.entries(draftStore.store.getState().drafts)) {
    if (!isDraftOfProduct(resource, productId)) continue;
    cancelUploads(uploadQueue, draft);
    draftStore.removeDraft(resource);
  }
  cacheProductDeletion(queryClient, productId);
}
