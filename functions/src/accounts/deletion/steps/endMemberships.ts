import { getMembershipCollection } from '../../../memberships/collections';
import { endMembership } from '../../../memberships/membershipWrites';
import type { DeletionContext } from '../DeletionContext';
import { forEachDocument } from '../forEachDocument';
import { stopMemberRenewals } from '../stopMemberRenewals';

/** Stops the renewals that the account pays and receives. Its members keep their paid month. */
export async function endMemberships(context: DeletionContext): Promise<void> {
  const { firestore, userId } = context;
  const joinedMemberships = getMembershipCollection(firestore).where('buyerId', '==', userId);
  await forEachDocument(joinedMemberships, ({ ref }) =>
    firestore.runTransaction(async (transaction) => {
      const membership = (await transaction.get(ref)).data();
      if (membership) endMembership(firestore, transaction, membership, membership.nextChargeAt);
    }),
  );
  await stopMemberRenewals(context);
}
