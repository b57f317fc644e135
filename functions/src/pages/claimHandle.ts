import { FieldValue } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { DEFAULT_PAGE_THEME } from '@/domain/pageThemes';

import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';

export async function claimHandle(
  { clock, firestore, userId }: UserContext,
  { handle }: ActionInput<'claimHandle'>,
): Promise<void> {
  const { handles, pages, users } = getCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const page = (await transaction.get(pages.doc(userId))).data();
    if (page?.handle === handle) return;
    if (page) throw new ActionError('page-exists', `User ${userId} has handle ${page.handle}.`);
    if ((await transaction.get(handles.doc(handle))).exists) {
      throw new ActionError('handle-unavailable', `Handle ${handle} belongs to another user.`);
    }
    const user = await getDocument(transaction, users.doc(userId));

    transaction.create(handles.doc(handle), {
      ownerId: userId,
      createdAt: clock.getCurrentTime(),
      releasesAt: null,
    });
    transaction.create(pages.doc(userId), {
      id: userId,
      ownerId: userId,
      handle,
      title: user.displayName,
      bio: '',
      avatarKey: null,
      theme: DEFAULT_PAGE_THEME,
      socialLinks: {},
      updatedAt: FieldValue.serverTimestamp(),
    });
    transaction.update(users.doc(userId), { roles: FieldValue.arrayUnion('creator') });
  });
}
