import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { getTakedownId, type TakedownTarget } from '@/domain/takedown';

import { forEachDocument } from '../accounts/deletion/forEachDocument';
import { getCollections } from '../firestore/collections';
import { getUploadCollection, getUploadReferenceByKey } from '../media/uploads';

/** Returns the cover and the previews of the working copy and of the approved copy. */
async function listProductImageKeys(firestore: Firestore, productId: string): Promise<string[]> {
  const { products, publishedProducts } = getCollections(firestore);
  const snapshots = await Promise.all([
    products.doc(productId).get(),
    publishedProducts.doc(productId).get(),
  ]);
  const imageKeys = snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    .flatMap(({ coverKey, previewKeys }) => (coverKey ? [coverKey, ...previewKeys] : previewKeys));
  return [...new Set(imageKeys)];
}

/** A duplicated product shares its images with the original. */
async function isImageOnSale(firestore: Firestore, imageKey: string): Promise<boolean> {
  const { publishedProducts } = getCollections(firestore);
  const visibleProducts = publishedProducts.where('isVisible', '==', true).select().limit(1);
  const results = await Promise.all([
    visibleProducts.where('coverKey', '==', imageKey).get(),
    visibleProducts.where('previewKeys', 'array-contains', imageKey).get(),
  ]);
  return results.some((result) => !result.empty);
}

/** Withholds the images of `target` from their public URLs. Call it after the takedown. Idempotent. */
export async function withholdImages(firestore: Firestore, target: TakedownTarget): Promise<void> {
  const changes = { takedownIds: FieldValue.arrayUnion(getTakedownId(target)) };
  if (target.productId === null) {
    const images = getUploadCollection(firestore)
      .where('ownerId', '==', target.ownerId)
      .where('purpose', '==', 'image');
    await forEachDocument(images.select(), ({ ref }) => ref.update(changes));
    return;
  }
  for (const imageKey of await listProductImageKeys(firestore, target.productId)) {
    if (await isImageOnSale(firestore, imageKey)) continue;
    await getUploadReferenceByKey(firestore, imageKey).update(changes);
  }
}

/** Reverses `withholdImages`. An image stays withheld while another takedown covers it. */
export function releaseImages(firestore: Firestore, target: TakedownTarget): Promise<void> {
  const takedownId = getTakedownId(target);
  const images = getUploadCollection(firestore).where('takedownIds', 'array-contains', takedownId);
  return forEachDocument(images.select(), ({ ref }) =>
    ref.update({ takedownIds: FieldValue.arrayRemove(takedownId) }),
  );
}
