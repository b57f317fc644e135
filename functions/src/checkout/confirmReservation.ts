import type { Checkout, CheckoutFailure } from './Checkout';
import { abortCheckout } from './transitionCheckout';
import type { ServerContext } from '../context';
import { previewRenewal } from '../memberships/checkRenewal';
import { isSaleTakenDown } from '../moderation/isSaleTakenDown';

async function getReservationFailure(
  context: ServerContext,
  checkout: Checkout,
): Promise<CheckoutFailure | null> {
  const { renewedPeriod, slotTime } = checkout;
  if (renewedPeriod) return (await previewRenewal(context, checkout)).failure;
  if (await isSaleTakenDown(context.firestore, context.firestore, checkout)) return 'not-for-sale';
  return slotTime && slotTime.startsAt <= context.clock.getCurrentTime() ? 'slot-closed' : null;
}

/**
 * Aborts a `reserved` checkout whose membership has ended, whose slot has started or whose product
 * was taken down since the reservation, unless its payment is already captured.
 */
export async function confirmReservation(
  context: ServerContext,
  checkout: Checkout,
): Promise<Checkout> {
  const { paymentGateway } = context;
  const failure = await getReservationFailure(context, checkout);
  if (!failure) return checkout;
  if ((await paymentGateway.getPaymentStatus(checkout.id)) === 'captured') return checkout;

  // If another worker captures first, this rejects and the checkout stays `reserved` for its order.
  await paymentGateway.voidPayment(checkout.id);
  return abortCheckout(context, checkout, failure);
}
