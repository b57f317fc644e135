import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getTakedownReference } from './collections';

/** Whether staff have taken down the product or its seller's page. A `transaction` locks both. */
export async function isSaleTakenDown(
  firestore: Firestore,
  reader: Firestore | Transaction,
  { sellerId: ownerId, productId }: { sellerId: string; productId: string },
): Promise<boolean> {
  const snapshots = await reader.getAll(
    getTakedownReference(firestore, { ownerId, productId }),
    getTakedownReference(firestore, { ownerId, productId: null }),
  );
  return snapshots.some(({ exists }) => exists);
}
