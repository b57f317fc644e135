import type { Transaction } from 'firebase-admin/firestore';

import { getSettlementPeriod } from '@/domain/dates';
import { getGracePeriodEnd, getNextRenewalDate } from '@/domain/membership';
import { EMPTY_SELECTION, type Entitlement } from '@/domain/order';

import { checkMembership } from './checkRenewal';
import { getMembershipCollection, type Membership } from './collections';
import { endMembership } from './membershipWrites';
import { createPendingState } from '../checkout/Checkout';
import { getCheckoutCollection } from '../checkout/collections';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';

/** `{joining order}-{YYYYMM}-{attempt}`. A member who joins again has another joining order. */
function getRenewalId({ orderId }: Entitlement, { nextChargeAt, failureCount }: Membership) {
  return `${orderId}-${getSettlementPeriod(nextChargeAt).replace('-', '')}-${failureCount + 1}`;
}

/** Whether `getRenewalId` produced `orderId`. An order has no other mark of a renewal. */
export function isRenewalId(orderId: string): boolean {
  return /-\d{6}-\d+$/.test(orderId);
}

function isRenewalDue({ nextChargeAt, retryAt }: Membership, now: Date): boolean {
  return (retryAt ?? nextChargeAt) <= now;
}

function notifyMembershipEnded(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  { id, orderId, buyerId, productTitle }: Entitlement,
): void {
  const reference = getCollections(firestore).notifications.doc(`${orderId}_membership-ended`);
  transaction.create(reference, {
    id: reference.id,
    kind: 'membership-ended',
    recipientId: buyerId,
    entitlementId: id,
    productTitle,
    isRead: false,
    createdAt: clock.getCurrentTime(),
  });
}

/**
 * Returns the id of the open checkout that renews a due membership, and creates it if needed.
 * Returns `null` if nothing is due, and after ending a membership that may not be charged.
 */
export function startRenewal(context: ServerContext, membershipId: string): Promise<string | null> {
  const { firestore, clock } = context;
  const { entitlements, publishedProducts } = getCollections(firestore);
  const membershipReference = getMembershipCollection(firestore).doc(membershipId);

  return firestore.runTransaction(async (transaction) => {
    const now = clock.getCurrentTime();
    const membership = (await transaction.get(membershipReference)).data();
    if (!membership || !isRenewalDue(membership, now)) return null;

    const entitlement = await getDocument(transaction, entitlements.doc(membershipId));
    const reference = getCheckoutCollection(firestore).doc(getRenewalId(entitlement, membership));
    if ((await transaction.get(reference)).exists) return reference.id;

    const { joinedAt, nextChargeAt } = membership;
    const check = await checkMembership(context, transaction, membership);
    if (check.failure) {
      const activeUntil =
        check.failure === 'expired' ? getGracePeriodEnd(nextChargeAt) : nextChargeAt;
      endMembership(firestore, transaction, membership, activeUntil);
      if (check.failure !== 'account-unavailable') {
        notifyMembershipEnded(context, transaction, entitlement);
      }
      return null;
    }

    const product = await getDocument(transaction, publishedProducts.doc(membership.productId));
    transaction.create(reference, {
      ...EMPTY_SELECTION,
      ...createPendingState(now),
      id: reference.id,
      buyerId: membership.buyerId,
      buyerName: check.buyer.displayName,
      sellerId: membership.sellerId,
      sellerName: entitlement.sellerName,
      productId: product.id,
      productType: product.type,
      productTitle: product.title,
      coverKey: product.coverKey,
      amountKrw: membership.priceKrw,
      redemption: null,
      isStampEnabled: false,
      renewedPeriod: { start: nextChargeAt, end: getNextRenewalDate(joinedAt, nextChargeAt) },
    });
    return reference.id;
  });
}
