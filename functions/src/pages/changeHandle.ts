import { FieldValue } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';
import { getHandleReleaseTime } from '@/domain/takedown';

import { takeHandle } from './takeHandle';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

export async function changeHandle(
  context: UserContext,
  { handle }: ActionInput<'changeHandle'>,
): Promise<void> {
  const { clock, firestore, userId } = context;
  const { handles, pages, publishedAddresses, publishedPages } = getCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const page = (await transaction.get(pages.doc(userId))).data();
    if (!page) throw new ActionError('page-required', `User ${userId} has no page.`);
    if (page.handle === handle) return;
    // Until a new page is first published, its address can hold the previous owner's redirect.
    const address = (await transaction.get(publishedAddresses.doc(page.handle))).data();
    const publishedPage = address && 'ownerId' in address ? address : undefined;
    // The page's lock covers new claims. Another user can take a released one, so each is reread.
    const { docs } = await handles.where('ownerId', '==', userId).get();
    const claims = await Promise.all(docs.map(({ ref }) => transaction.get(ref)));

    const now = clock.getCurrentTime();
    const newReleaseTime = getHandleReleaseTime(now, page.takedownReason !== null);
    const formerHandles = claims
      .filter((claim) => claim.id !== handle && claim.data()?.ownerId === userId)
      .map((claim) => ({ id: claim.id, releasesAt: claim.data()?.releasesAt ?? newReleaseTime }));
    const heldCount = formerHandles.filter(({ releasesAt }) => releasesAt > now).length;
    if (heldCount > limits.maxFormerHandleCount) {
      throw new ActionError(
        'too-many-handle-changes',
        `User ${userId} would hold ${heldCount} former handles; the limit is ${limits.maxFormerHandleCount}.`,
      );
    }

    await takeHandle(context, transaction, handle);
    for (const { id, releasesAt } of formerHandles) {
      if (releasesAt > now) {
        transaction.update(handles.doc(id), { releasesAt });
        transaction.set(publishedAddresses.doc(id), { currentHandle: handle, releasesAt });
      } else {
        transaction.delete(handles.doc(id));
        transaction.delete(publishedAddresses.doc(id));
      }
    }
    // The page moves in this commit, so that no redirect leads to an address that is not ready.
    if (publishedPage) transaction.set(publishedPages.doc(handle), { ...publishedPage, handle });
    else transaction.delete(publishedAddresses.doc(handle));
    transaction.update(pages.doc(userId), { handle, updatedAt: FieldValue.serverTimestamp() });
  });
}
