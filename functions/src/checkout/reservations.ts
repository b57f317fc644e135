import type { Checkout } from './Checkout';
import { checkPurchase } from './checkPurchase';
import { getReservationReference } from './collections';
import { transitionCheckout } from './transitionCheckout';
import type { ServerContext } from '../context';

/** Moves an authorized checkout to `reserved`, or to `voiding` if the purchase is not allowed. */
export function reservePurchase(context: ServerContext, checkout: Checkout): Promise<Checkout> {
  const reservationReference = getReservationReference(context.firestore, checkout);
  return transitionCheckout(context, checkout, async (transaction) => {
    const reservation = await transaction.get(reservationReference);
    const { failure } = await checkPurchase(context, transaction, checkout);
    if (failure) return { status: 'voiding', failure };
    if (reservation.exists) return { status: 'voiding', failure: 'duplicate-payment' };

    transaction.create(reservationReference, { checkoutId: checkout.id });
    return { status: 'reserved' };
  });
}

/** Moves a checkout whose payment is voided to `failed`, and frees what it reserved. */
export function releasePurchase(context: ServerContext, checkout: Checkout): Promise<Checkout> {
  const reservationReference = getReservationReference(context.firestore, checkout);
  return transitionCheckout(context, checkout, async (transaction) => {
    const reservation = (await transaction.get(reservationReference)).data();
    if (reservation?.checkoutId === checkout.id) transaction.delete(reservationReference);
    return { status: 'failed' };
  });
}
