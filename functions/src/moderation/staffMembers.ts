import type { Auth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';

import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import { getModerationCollections } from './collections';
import type { ServerContext, UserContext } from '../context';
import { getCollections } from '../firestore/collections';

type StaffContext = Pick<ServerContext, 'auth' | 'firestore'>;

/** Whether `userId` has been removed from the staff, whatever their ID token still claims. */
export async function isStaffRevoked({ firestore }: ServerContext, userId: string) {
  return (await getModerationCollections(firestore).staffRevocations.doc(userId).get()).exists;
}

async function getUserIdByEmail({ auth, firestore }: StaffContext, email: string): Promise<string> {
  const [account] = (await auth.getUsers([{ email }])).users;
  const user = account && (await getCollections(firestore).users.doc(account.uid).get()).data();
  if (!user || user.deletedAt) {
    throw new ActionError('account-unknown', `No account with a profile has the email ${email}.`);
  }
  return user.id;
}

/** `setCustomUserClaims` replaces every claim, so the others are written back. */
async function setStaffClaim(auth: Auth, userId: string, isStaff: boolean): Promise<void> {
  const { customClaims } = await auth.getUser(userId);
  await auth.setCustomUserClaims(userId, { ...customClaims, staff: isStaff });
}

/** The role changes last, because the app refreshes its ID token when it sees the role change. */
export async function addStaffMember(
  context: StaffContext,
  { email }: ActionInput<'addStaffMember'>,
): Promise<void> {
  const { auth, firestore } = context;
  const userId = await getUserIdByEmail(context, email);
  await setStaffClaim(auth, userId, true);
  await firestore
    .batch()
    .delete(getModerationCollections(firestore).staffRevocations.doc(userId))
    .update(getCollections(firestore).users.doc(userId), { roles: FieldValue.arrayUnion('staff') })
    .commit();
}

export async function removeStaffMember(
  context: UserContext,
  { email }: ActionInput<'removeStaffMember'>,
): Promise<void> {
  const { auth, clock, firestore, userId: callerId } = context;
  const { staffRevocations } = getModerationCollections(firestore);
  const userId = await getUserIdByEmail(context, email);
  if (userId === callerId) {
    throw new ActionError('own-staff-role', `Staff member ${callerId} cannot remove themselves.`);
  }

  await firestore.runTransaction(async (transaction) => {
    // Two members who remove each other at once must not leave the staff empty.
    if ((await transaction.get(staffRevocations.doc(callerId))).exists) {
      throw new ActionError('forbidden', `User ${callerId} has been removed from the staff.`);
    }
    const revocation = { revokedBy: callerId, revokedAt: clock.getCurrentTime() };
    transaction.set(staffRevocations.doc(userId), revocation);
  });
  await setStaffClaim(auth, userId, false);
  const userReference = getCollections(firestore).users.doc(userId);
  await userReference.update({ roles: FieldValue.arrayRemove('staff') });
}

export async function listStaffMembers({
  firestore,
}: UserContext): Promise<ActionOutput<'listStaffMembers'>> {
  const { users } = getCollections(firestore);
  const { docs } = await users.where('roles', 'array-contains', 'staff').get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter(({ deletedAt }) => deletedAt === null)
    .map(({ id, email, displayName }) => ({ id, email, displayName }))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}
