import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getCollections } from '../firestore/collections';

/** Triggers `republishPage`. Every transaction that changes published content must call it. */
export function markPageChanged(firestore: Firestore, transaction: Transaction, pageId: string) {
  const pageReference = getCollections(firestore).pages.doc(pageId);
  transaction.update(pageReference, { updatedAt: FieldValue.serverTimestamp() });
}
