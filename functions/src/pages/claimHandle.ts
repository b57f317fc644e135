import { FieldValue } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { DEFAULT_PAGE_THEME } from '@/domain/pageThemes';

import { takeHandle } from './takeHandle';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';

export async function claimHandle(
  context: UserContext,
  { handle }: ActionInput<'claimHandle'>,
): Promise<void> {
  const { firestore, userId } = context;
  const { pages, users } = getCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const page = (await transaction.get(pages.doc(userId))).data();
    if (page?.handle === handle) return;
    if (page) throw new ActionError('page-exists', `User ${userId} has handle ${page.handle}.`);
    const user = await getDocument(transaction, users.doc(userId));

    await takeHandle(context, transaction, handle);
    transaction.create(pages.doc(userId), {
      id: userId,
      ownerId: userId,
      handle,
      title: user.displayName,
      bio: '',
      avatarKey: null,
      theme: DEFAULT_PAGE_THEME,
      socialLinks: {},
      takedownReason: null,
      updatedAt: FieldValue.serverTimestamp(),
    });
    transaction.update(users.doc(userId), { roles: FieldValue.arrayUnion('creator') });
  });
}
