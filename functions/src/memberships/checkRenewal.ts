import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { User } from '@/domain/account';
import { getGracePeriodEnd } from '@/domain/membership';
import { getOrderEntitlementId } from '@/domain/order';

import { getMembershipCollection, type Membership } from './collections';
import type { Checkout, CheckoutFailure } from '../checkout/Checkout';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { isSaleTakenDown } from '../moderation/isSaleTakenDown';

type RenewalCheck =
  { failure: CheckoutFailure } | { failure: null; membership: Membership; buyer: User };

/** Decides whether `membership` may be charged now. A hidden product still renews. */
export async function checkMembership(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  membership: Membership,
): Promise<RenewalCheck> {
  const { users } = getCollections(firestore);
  const snapshots = await transaction.getAll(
    users.doc(membership.buyerId),
    users.doc(membership.sellerId),
  );
  const [buyer, seller] = snapshots.map((snapshot) => snapshot.data());
  if (!buyer || buyer.deletedAt) return { failure: 'account-unavailable' };
  if (!seller || seller.deletedAt) return { failure: 'not-for-sale' };
  if (await isSaleTakenDown(firestore, transaction, membership)) return { failure: 'not-for-sale' };
  if (clock.getCurrentTime() >= getGracePeriodEnd(membership.nextChargeAt)) {
    return { failure: 'expired' };
  }
  return { failure: null, membership, buyer };
}

/** Returns the membership that `checkout` renews, or `null` if it has ended or been replaced. */
export async function findRenewedMembership(
  firestore: Firestore,
  transaction: Transaction,
  checkout: Checkout,
): Promise<Membership | null> {
  const reference = getMembershipCollection(firestore).doc(getOrderEntitlementId(checkout));
  const membership = (await transaction.get(reference)).data();
  if (!membership) return null;
  const isSamePeriod =
    membership.nextChargeAt.getTime() === checkout.renewedPeriod?.start.getTime();
  return isSamePeriod ? membership : null;
}

export async function checkRenewal(
  context: ServerContext,
  transaction: Transaction,
  checkout: Checkout,
): Promise<RenewalCheck> {
  const membership = await findRenewedMembership(context.firestore, transaction, checkout);
  return membership ? checkMembership(context, transaction, membership) : { failure: 'cancelled' };
}

/** `checkRenewal` without locks. */
export function previewRenewal(context: ServerContext, checkout: Checkout): Promise<RenewalCheck> {
  return context.firestore.runTransaction(
    (transaction) => checkRenewal(context, transaction, checkout),
    { readOnly: true },
  );
}
