import { getHandleReleaseTime } from '@/domain/takedown';

import { getCollections } from '../../../firestore/collections';
import { getTakedownReference } from '../../../moderation/collections';
import type { DeletionContext } from '../DeletionContext';
import { forEachDocument } from '../forEachDocument';

/** Deletes the page, its published copy and its redirects. Each handle stays held until it expires. */
export async function deletePage({ firestore, clock, userId }: DeletionContext): Promise<void> {
  const { handles, pages, publishedAddresses } = getCollections(firestore);
  // First, because `republishPage` would otherwise publish it again.
  await pages.doc(userId).delete();

  const takedown = await getTakedownReference(firestore, {
    ownerId: userId,
    productId: null,
  }).get();
  const newReleaseTime = getHandleReleaseTime(clock.getCurrentTime(), takedown.exists);
  await forEachDocument(handles.where('ownerId', '==', userId), ({ id, ref }) =>
    firestore.runTransaction(async (transaction) => {
      const claim = (await transaction.get(ref)).data();
      // Another user can have taken a released handle since the query.
      if (claim?.ownerId !== userId) return;
      transaction.update(ref, { releasesAt: claim.releasesAt ?? newReleaseTime });
      transaction.delete(publishedAddresses.doc(id));
    }),
  );
}
