import type { Transaction } from 'firebase-admin/firestore';

import type { DeletionContext } from './DeletionContext';
import { forEachDocument } from './forEachDocument';
import { getCollections } from '../../firestore/collections';
import { getDocument } from '../../firestore/getDocument';
import { getMembershipCollection } from '../../memberships/collections';
import { endMembership } from '../../memberships/membershipWrites';

async function stopRenewal(
  { firestore, clock }: DeletionContext,
  transaction: Transaction,
  membershipId: string,
): Promise<void> {
  const { entitlements, notifications } = getCollections(firestore);
  const membershipReference = getMembershipCollection(firestore).doc(membershipId);
  const membership = (await transaction.get(membershipReference)).data();
  if (!membership) return;
  const { orderId, productTitle } = await getDocument(transaction, entitlements.doc(membershipId));

  endMembership(firestore, transaction, membership, membership.nextChargeAt);
  const reference = notifications.doc(`${orderId}_renewal-stopped`);
  transaction.create(reference, {
    id: reference.id,
    kind: 'renewal-stopped',
    recipientId: membership.buyerId,
    entitlementId: membershipId,
    productTitle,
    activeUntil: membership.nextChargeAt,
    isRead: false,
    createdAt: clock.getCurrentTime(),
  });
}

/**
 * Ends each membership that the account sells with its paid month, and notifies the member.
 * Renewals would otherwise keep the pending balance positive, and the deletion blocked. Idempotent.
 */
export function stopMemberRenewals(context: DeletionContext): Promise<void> {
  const { firestore, userId } = context;
  const memberships = getMembershipCollection(firestore).where('sellerId', '==', userId);
  return forEachDocument(memberships.select(), ({ id }) =>
    firestore.runTransaction((transaction) => stopRenewal(context, transaction, id)),
  );
}
