import type { Transaction } from 'firebase-admin/firestore';

import { getGracePeriodEnd, getRetryDate } from '@/domain/membership';
import { EMPTY_FULFILLMENT, getOrderEntitlementId } from '@/domain/order';

import { findRenewedMembership } from './checkRenewal';
import { updateMembership } from './membershipWrites';
import type { Checkout } from '../checkout/Checkout';
import { createEntitlement } from '../checkout/grantAccess';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';

/** Adds the month that `checkout` paid for. It also reads, so it must precede other writes. */
export async function extendMembership(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  checkout: Checkout,
  paidUntil: Date,
): Promise<void> {
  const reference = getCollections(firestore).entitlements.doc(getOrderEntitlementId(checkout));
  const membership = await findRenewedMembership(firestore, transaction, checkout);
  if (membership) {
    const changes = { nextChargeAt: paidUntil, failureCount: 0, retryAt: null };
    updateMembership(firestore, transaction, { ...membership, ...changes });
    transaction.update(reference, EMPTY_FULFILLMENT);
    return;
  }
  // A cancellation or a refund ended the membership during the capture, which paid for a month.
  const entitlement =
    (await transaction.get(reference)).data() ??
    createEntitlement(checkout, clock.getCurrentTime());
  transaction.set(reference, { ...entitlement, ...EMPTY_FULFILLMENT, activeUntil: paidUntil });
}

/**
 * Counts a failed renewal, so that the next attempt has another id. After a decline that attempt
 * waits a day, and otherwise only for the next run. It also reads, so it must precede other writes.
 */
export async function recordRenewalFailure(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  checkout: Checkout,
): Promise<void> {
  const membership = await findRenewedMembership(firestore, transaction, checkout);
  if (!membership) return;

  const isDeclined = checkout.failure === 'declined';
  updateMembership(firestore, transaction, {
    ...membership,
    failureCount: membership.failureCount + 1,
    retryAt: isDeclined
      ? getRetryDate(membership.nextChargeAt, checkout.createdAt)
      : membership.retryAt,
  });

  if (isDeclined && membership.retryAt === null) {
    const reference = getCollections(firestore).notifications.doc(`${checkout.id}_renewal-failed`);
    transaction.create(reference, {
      id: reference.id,
      kind: 'renewal-failed',
      recipientId: membership.buyerId,
      entitlementId: membership.id,
      productTitle: checkout.productTitle,
      amountKrw: checkout.amountKrw,
      activeUntil: getGracePeriodEnd(membership.nextChargeAt),
      isRead: false,
      createdAt: clock.getCurrentTime(),
    });
  }
}
