import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import type { UserContext } from '../context';
import { getUploadReferenceByKey, type Upload } from './uploads';
import { getCollections } from '../firestore/collections';

async function isReferenced(firestore: Firestore, transaction: Transaction, upload: Upload) {
  const { orders, pages, products, publishedProducts } = getCollections(firestore);
  const { ownerId, purpose, storageKey } = upload;
  const queriesByPurpose: Record<Upload['purpose'], Query[]> = {
    file: [products, publishedProducts].map((collection: Query) =>
      collection.where('assetKeys', 'array-contains', storageKey),
    ),
    // An order and its entitlement keep the cover that the product had at the purchase.
    image: [
      products.where('coverKey', '==', storageKey),
      orders.where('coverKey', '==', storageKey),
      pages.where('ownerId', '==', ownerId).where('avatarKey', '==', storageKey),
    ],
  };
  const results = await Promise.all(
    queriesByPurpose[purpose].map((query) => transaction.get(query.select().limit(1))),
  );
  return results.some((result) => !result.empty);
}

export async function removeUpload(
  { firestore, objectStore, userId }: UserContext,
  { storageKey }: ActionInput<'removeUpload'>,
): Promise<void> {
  const uploadReference = getUploadReferenceByKey(firestore, storageKey);
  const removedUpload = await firestore.runTransaction(async (transaction) => {
    const upload = (await transaction.get(uploadReference)).data();
    if (upload?.storageKey !== storageKey) return null;
    if (upload.ownerId !== userId) {
      throw new ActionError('forbidden', `User ${userId} does not own ${storageKey}.`);
    }
    if (upload.status === 'complete' && (await isReferenced(firestore, transaction, upload))) {
      throw new ActionError('file-in-use', `A product, order or page references ${storageKey}.`);
    }
    transaction.set(uploadReference, { ...upload, status: 'removed', errorCode: 'not-found' });
    return upload;
  });
  if (!removedUpload) return;

  await objectStore.abortMultipartUpload(removedUpload);
  await objectStore.deleteObject(storageKey);
}
