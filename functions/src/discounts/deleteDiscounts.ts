import type { Firestore } from 'firebase-admin/firestore';

import { queryOwnerDiscounts } from './collections';

/** Idempotent. Call it after the owner's page is deleted, which stops `saveDiscount`. */
export async function deleteDiscounts(firestore: Firestore, ownerId: string): Promise<void> {
  const { docs } = await queryOwnerDiscounts(firestore, ownerId).select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
