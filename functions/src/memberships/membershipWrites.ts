import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getGracePeriodEnd } from '@/domain/membership';
import type { Entitlement } from '@/domain/order';

import {
  getBillingKeyDeletionCollection,
  getMembershipCollection,
  type Membership,
} from './collections';
import { getCollections } from '../firestore/collections';

/** Returns the fields of an entitlement that follow from its `membership`. */
export function getMembershipAccess(
  membership: Membership,
): Pick<Entitlement, 'activeUntil' | 'renewal'> {
  const { nextChargeAt, priceKrw, retryAt } = membership;
  return {
    activeUntil: getGracePeriodEnd(nextChargeAt),
    renewal: { nextChargeAt, priceKrw, hasFailed: retryAt !== null },
  };
}

/** Stores `membership`, and updates its entitlement to match. */
export function updateMembership(
  firestore: Firestore,
  transaction: Transaction,
  membership: Membership,
): void {
  const { entitlements } = getCollections(firestore);
  transaction.set(getMembershipCollection(firestore).doc(membership.id), membership);
  transaction.update(entitlements.doc(membership.id), getMembershipAccess(membership));
}

export function queueBillingKeyDeletion(
  firestore: Firestore,
  transaction: Transaction,
  { billingKey }: Membership,
): void {
  transaction.create(getBillingKeyDeletionCollection(firestore).doc(), { billingKey });
}

/** Stops the renewals of `membership`. The caller must update or delete its entitlement. */
export function deleteMembership(
  firestore: Firestore,
  transaction: Transaction,
  membership: Membership,
): void {
  transaction.delete(getMembershipCollection(firestore).doc(membership.id));
  queueBillingKeyDeletion(firestore, transaction, membership);
}

/** Stops the renewals of `membership`, and ends its access at `activeUntil`. */
export function endMembership(
  firestore: Firestore,
  transaction: Transaction,
  membership: Membership,
  activeUntil: Date,
): void {
  const { entitlements } = getCollections(firestore);
  deleteMembership(firestore, transaction, membership);
  transaction.update(entitlements.doc(membership.id), { activeUntil, renewal: null });
}
