import { FieldValue } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';

import { assertThreadAccess } from './assertThreadAccess';
import { getUserBlockReference } from './collections';
import type { UserContext } from '../context';

/** Changes only the caller's entry, so a blocked user cannot lift the other's block. */
export async function setUserBlocked(
  context: UserContext,
  { inquiryId, isBlocked }: ActionInput<'setUserBlocked'>,
): Promise<void> {
  const { firestore, userId } = context;
  await assertThreadAccess(context, inquiryId);
  const blockerIds = isBlocked ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId);
  await getUserBlockReference(firestore, inquiryId).set({ blockerIds }, { merge: true });
}
