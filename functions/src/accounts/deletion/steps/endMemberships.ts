import { getMembershipCollection } from '../../../memberships/collections';
import { endMembership } from '../../../memberships/membershipWrites';
import type { DeletionContext } from '../DeletionContext';
import { forEachDocument } from '../forEachDocument';

/** Stops the renewals that the account pays and receives. Its members keep their paid month. */
export async function endMemberships({ firestore, userId }: DeletionContext): Promise<void> {
  for (const field of ['buyerId', 'sellerId']) {
    await forEachDocument(
      getMembershipCollection(firestore).where(field, '==', userId),
      ({ ref }) =>
        firestore.runTransaction(async (transaction) => {
          const membership = (await transaction.get(ref)).data();
          if (membership)
            endMembership(firestore, transaction, membership, membership.nextChargeAt);
        }),
    );
  }
}
