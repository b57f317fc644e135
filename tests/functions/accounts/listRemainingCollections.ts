import type { ServerContext } from '@/functions/src/context';

/** Listing subcollections takes a request for each document, so they are named here. */
const SUBCOLLECTION_IDS = ['blocks', 'messages', 'postBodies', 'posts', 'slots'];

/** Returns the sorted id of each collection with a document whose path or data contains `text`. */
export async function listRemainingCollections({ firestore }: ServerContext, text: string) {
  const rootIds = (await firestore.listCollections()).map(({ id }) => id);
  const snapshots = await Promise.all(
    [...rootIds, ...SUBCOLLECTION_IDS].map((id) => firestore.collectionGroup(id).get()),
  );
  const collectionIds = snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => `${snapshot.ref.path} ${JSON.stringify(snapshot.data())}`.includes(text))
    .map(({ ref }) => ref.parent.id);
  return [...new Set(collectionIds)].sort();
}
