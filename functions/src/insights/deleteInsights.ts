import type { Firestore } from 'firebase-admin/firestore';

import { getInsightCollections } from './collections';

const PAGE_SIZE = 500;

async function deleteOwnedDocuments(firestore: Firestore, path: string, ownerId: string) {
  const query = firestore.collection(path).where('ownerId', '==', ownerId);
  const pageQuery = query.select().limit(PAGE_SIZE);
  let { docs } = await pageQuery.get();
  while (docs.length > 0) {
    const batch = firestore.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
    ({ docs } = await pageQuery.get());
  }
}

/** Deletes a creator's counts and rollups. Call it once her page is unpublished. Idempotent. */
export async function deleteInsights(firestore: Firestore, ownerId: string): Promise<void> {
  const { salesRollups, ...ownedCollections } = getInsightCollections(firestore);
  await Promise.all([
    salesRollups.doc(ownerId).delete(),
    ...Object.values(ownedCollections).map(({ path }) =>
      deleteOwnedDocuments(firestore, path, ownerId),
    ),
  ]);
}
