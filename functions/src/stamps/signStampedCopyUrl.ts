import type { ActionOutput } from '@/domain/actions';
import type { Entitlement } from '@/domain/order';
import type { PublishedProduct } from '@/domain/product';
import { listStampedAssets } from '@/domain/stamp';

import { ensureStampedCopy } from './ensureStampedCopy';
import type { ServerContext } from '../context';
import { signUploadUrl } from '../media/signUploadUrl';
import type { CompletedUpload } from '../media/uploads';

/** The approved copies that have a file, and the caller's active entitlements to that file. */
export interface FileAccess {
  products: PublishedProduct[];
  entitlements: Entitlement[];
}

/**
 * Returns `null` if the caller receives the original. Any one purchase requires a stamp if its
 * product had stamps on at checkout and still has.
 */
export async function signStampedCopyUrl(
  context: ServerContext,
  upload: CompletedUpload,
  { products, entitlements }: FileAccess,
): Promise<ActionOutput<'signDownloadUrl'> | null> {
  const stampingProductIds = products
    .filter((product) =>
      listStampedAssets(product).some(({ storageKey }) => storageKey === upload.storageKey),
    )
    .map(({ id }) => id);
  const entitlement = entitlements.find(
    ({ productId, isStampEnabled }) => isStampEnabled && stampingProductIds.includes(productId),
  );
  if (!entitlement) return null;

  const copy = await ensureStampedCopy(context, entitlement, upload.storageKey);
  if (!copy) return null;
  return {
    url: await signUploadUrl(context.objectStore, { ...upload, storageKey: copy.objectKey }),
    stampedCopy: { orderId: entitlement.orderId, bytes: copy.bytes },
  };
}
