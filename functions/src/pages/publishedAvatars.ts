import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { publishedPageSchema } from '@/domain/publishedPage';

import { createInlineAvatar } from './createInlineAvatar';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';

const avatarSchema = publishedPageSchema.pick({ avatarKey: true, inlineAvatar: true });

/** Returns `undefined` if `handle` has no published page. It does not transfer the blocks. */
export async function findPublishedAvatar(
  firestore: Firestore,
  transaction: Transaction,
  handle: string,
) {
  const reference = getCollections(firestore).publishedPages.doc(handle).withConverter(null);
  const fieldMask = Object.keys(avatarSchema.shape);
  const [snapshot] = await transaction.getAll(reference, { fieldMask });
  return avatarSchema.safeParse(snapshot?.data()).data;
}

/** Adds the inline copy of `avatarKey`, unless the page has changed its avatar or handle since. */
export async function publishInlineAvatar(
  { firestore, objectStore }: ServerContext,
  handle: string,
  avatarKey: string,
): Promise<void> {
  const inlineAvatar = await createInlineAvatar(await objectStore.readObject(avatarKey));
  await firestore.runTransaction(async (transaction) => {
    const avatar = await findPublishedAvatar(firestore, transaction, handle);
    if (avatar?.avatarKey !== avatarKey) return;
    transaction.update(getCollections(firestore).publishedPages.doc(handle), { inlineAvatar });
  });
}
