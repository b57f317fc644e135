import type { Query } from 'firebase-admin/firestore';

import { getStampedCopyCollection, type StampedCopy } from './stampedCopies';
import type { ServerContext } from '../context';
import { processDocuments } from '../firestore/processDocuments';
import { DAY_MS } from '../media/cleanUpUpload';

const MAX_IDLE_MS = 14 * DAY_MS;

async function deleteCopies(
  { objectStore }: ServerContext,
  query: Query<StampedCopy, StampedCopy>,
): Promise<void> {
  const errors = await processDocuments(query, async (snapshot) => {
    await objectStore.deleteObject(snapshot.data().objectKey);
    await snapshot.ref.delete();
  });
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} stamped copies were not deleted.`);
  }
}

export function deleteOrderStampedCopies(context: ServerContext, orderId: string): Promise<void> {
  const copies = getStampedCopyCollection(context.firestore);
  return deleteCopies(context, copies.where('orderId', '==', orderId));
}

export function deleteBuyerStampedCopies(
  context: ServerContext & { userId: string },
): Promise<void> {
  const copies = getStampedCopyCollection(context.firestore);
  return deleteCopies(context, copies.where('buyerId', '==', context.userId));
}

/** The next request for a deleted copy creates it again. */
export function deleteIdleStampedCopies(context: ServerContext): Promise<void> {
  const idleSince = new Date(context.clock.getCurrentTime().getTime() - MAX_IDLE_MS);
  const copies = getStampedCopyCollection(context.firestore);
  return deleteCopies(context, copies.where('requestedAt', '<', idleSince).orderBy('requestedAt'));
}
