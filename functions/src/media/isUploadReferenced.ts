import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { Upload } from './uploads';
import { OPEN_CHECKOUT_STATUSES } from '../checkout/Checkout';
import { getCheckoutCollection } from '../checkout/collections';
import { getCollections } from '../firestore/collections';
import { getImageMessagesQuery } from '../inquiries/messageImages';

function listReferenceQueries(firestore: Firestore, { ownerId, purpose, storageKey }: Upload) {
  const { orders, pages, products, publishedProducts } = getCollections(firestore);
  const productCopies: Query[] = [products, publishedProducts];
  if (purpose === 'message') return [getImageMessagesQuery(firestore, storageKey)];
  if (purpose !== 'image') {
    return [
      ...[...productCopies, firestore.collectionGroup('postBodies')].map((collection) =>
        collection.where('assetKeys', 'array-contains', storageKey),
      ),
      orders.where('deliveryKeys', 'array-contains', storageKey),
    ];
  }
  return [
    ...productCopies.flatMap((collection) => [
      collection.where('coverKey', '==', storageKey),
      collection.where('previewKeys', 'array-contains', storageKey),
    ]),
    // An order and its entitlement keep the cover that the product had when the checkout started.
    orders.where('coverKey', '==', storageKey),
    getCheckoutCollection(firestore)
      .where('coverKey', '==', storageKey)
      .where('status', 'in', OPEN_CHECKOUT_STATUSES),
    pages.where('ownerId', '==', ownerId).where('avatarKey', '==', storageKey),
  ];
}

/** A save reads the upload's record, so it conflicts with a `transaction` that writes the record. */
export async function isUploadReferenced(
  firestore: Firestore,
  transaction: Transaction,
  upload: Upload,
): Promise<boolean> {
  const queries: Query[] = listReferenceQueries(firestore, upload);
  const results = await Promise.all(
    queries.map((query) => transaction.get(query.select().limit(1))),
  );
  return results.some((result) => !result.empty);
}
