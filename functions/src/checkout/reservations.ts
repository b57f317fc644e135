import { changeBookedCount } from './changeBookedCount';
import type { Checkout } from './Checkout';
import { checkPurchase, previewPurchase } from './checkPurchase';
import { getReservationReference } from './collections';
import { abortCheckout, transitionCheckout } from './transitionCheckout';
import type { ServerContext } from '../context';
import { releaseUse, reserveUse, retryOnUseConflict } from '../discounts/redemptions';
import { checkRenewal } from '../memberships/checkRenewal';
import { recordRenewalFailure } from '../memberships/renewalResults';

function commitReservation(context: ServerContext, checkout: Checkout): Promise<Checkout> {
  const { firestore } = context;
  const { redemption } = checkout;
  const reservationReference = getReservationReference(firestore, checkout);
  return transitionCheckout(context, checkout, async (transaction) => {
    const reservation = await transaction.get(reservationReference);
    const checkSale = checkout.renewedPeriod ? checkRenewal : checkPurchase;
    const { failure } = await checkSale(context, transaction, checkout);
    if (failure) return { status: 'voiding', failure };
    if (reservation.exists) return { status: 'voiding', failure: 'duplicate-payment' };
    if (redemption && !(await reserveUse(firestore, transaction, redemption))) {
      return { status: 'voiding', failure: 'discount-unavailable' };
    }

    transaction.create(reservationReference, { checkoutId: checkout.id });
    changeBookedCount(firestore, transaction, checkout, 1);
    return { status: 'reserved' };
  });
}

/** Moves an authorized checkout to `reserved`, or to `voiding` if the purchase is not allowed. */
export async function reservePurchase(
  context: ServerContext,
  checkout: Checkout,
): Promise<Checkout> {
  // The buyers of a slot that is already full fail without waiting for its lock.
  if (checkout.slotId !== null) {
    const { failure } = await previewPurchase(context, checkout);
    if (failure) return abortCheckout(context, checkout, failure);
  }
  return retryOnUseConflict(() => commitReservation(context, checkout));
}

/** Moves a checkout whose payment is voided to `failed`, and frees what it reserved. */
export function releasePurchase(context: ServerContext, checkout: Checkout): Promise<Checkout> {
  const { firestore } = context;
  const reservationReference = getReservationReference(firestore, checkout);
  return transitionCheckout(context, checkout, async (transaction) => {
    const reservation = (await transaction.get(reservationReference)).data();
    if (checkout.renewedPeriod) await recordRenewalFailure(context, transaction, checkout);
    if (reservation?.checkoutId === checkout.id) {
      if (checkout.redemption) await releaseUse(firestore, transaction, checkout.redemption);
      transaction.delete(reservationReference);
      changeBookedCount(firestore, transaction, checkout, -1);
    }
    return { status: 'failed' };
  });
}
