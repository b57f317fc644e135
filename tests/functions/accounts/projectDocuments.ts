import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/context';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';

/** Listing subcollections takes a request for each document, so they are named here. */
const SUBCOLLECTION_IDS = ['blocks', 'messages', 'postBodies', 'posts', 'slots'];

export async function listAllDocuments({ firestore }: ServerContext) {
  const rootIds = (await firestore.listCollections()).map(({ id }) => id);
  const snapshots = await Promise.all(
    [...rootIds, ...SUBCOLLECTION_IDS].map((id) => firestore.collectionGroup(id).get()),
  );
  return snapshots.flatMap(({ docs }) => docs);
}

/** Returns the sorted id of each collection with a document whose path or data contains `text`. */
export async function listRemainingCollections(context: ServerContext, text: string) {
  const collectionIds = (await listAllDocuments(context))
    .filter((snapshot) => `${snapshot.ref.path} ${JSON.stringify(snapshot.data())}`.includes(text))
    .map(({ ref }) => ref.parent.id);
  return [...new Set(collectionIds)].sort();
}

/** Copies `documents` into a new project, which is much faster than creating them again. */
export async function createContextWithDocuments(documents: QueryDocumentSnapshot[]) {
  const context = await createEmptyTestContext();
  const batch = context.firestore.batch();
  for (const snapshot of documents)
    batch.create(context.firestore.doc(snapshot.ref.path), snapshot.data());
  await batch.commit();
  return context;
}
