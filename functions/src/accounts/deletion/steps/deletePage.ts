import dayjs from 'dayjs';

import { limits } from '@/domain/limits';

import { getCollections } from '../../../firestore/collections';
import type { DeletionContext } from '../DeletionContext';
import { forEachDocument } from '../forEachDocument';

/** Deletes the page, its published copy and its redirects. Each handle stays held until it expires. */
export async function deletePage({ firestore, clock, userId }: DeletionContext): Promise<void> {
  const { handles, pages, publishedAddresses } = getCollections(firestore);
  // First, because `republishPage` would otherwise publish it again.
  await pages.doc(userId).delete();

  const newReleaseTime = dayjs(clock.getCurrentTime()).add(limits.handleRedirectDays, 'day');
  await forEachDocument(handles.where('ownerId', '==', userId), ({ id, ref }) =>
    firestore.runTransaction(async (transaction) => {
      const claim = (await transaction.get(ref)).data();
      // Another user can have taken a released handle since the query.
      if (claim?.ownerId !== userId) return;
      transaction.update(ref, { releasesAt: claim.releasesAt ?? newReleaseTime.toDate() });
      transaction.delete(publishedAddresses.doc(id));
    }),
  );
}
