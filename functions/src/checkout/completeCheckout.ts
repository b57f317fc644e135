import type { Checkout } from './Checkout';
import { getCheckoutCollection } from './collections';
import { confirmReservation } from './confirmReservation';
import { recordSale } from './recordSale';
import { releasePurchase, reservePurchase } from './reservations';
import { abortCheckout } from './transitionCheckout';
import type { ServerContext } from '../context';
import { authorizeRenewal } from '../memberships/authorizeRenewal';

async function applyAuthorization(context: ServerContext, checkout: Checkout): Promise<Checkout> {
  switch (await context.paymentGateway.getPaymentStatus(checkout.id)) {
    case 'pending':
      return checkout;
    case 'declined':
    case 'voided':
    case 'refunded':
      return abortCheckout(context, checkout, 'declined');
    case 'cancelled':
      return abortCheckout(context, checkout, 'cancelled');
    case 'authorized':
    case 'captured':
      return reservePurchase(context, checkout);
  }
}

async function captureCheckout(context: ServerContext, checkout: Checkout): Promise<Checkout> {
  const { paymentGateway } = context;
  const result = await paymentGateway.capturePayment(checkout.id, checkout.amountKrw);
  if (result === 'refused') return abortCheckout(context, checkout, 'declined');

  const isJoining = checkout.productType === 'membership' && !checkout.renewedPeriod;
  const billingKey = isJoining ? await paymentGateway.getBillingKey(checkout.id) : null;
  return recordSale(context, checkout, billingKey);
}

async function voidCheckout(context: ServerContext, checkout: Checkout): Promise<Checkout> {
  await context.paymentGateway.voidPayment(checkout.id);
  return releasePurchase(context, checkout);
}

/**
 * Advances a checkout as far as its payment allows. It is safe to repeat, and to run concurrently.
 * Returns `null` for an unknown `checkoutId`.
 */
export async function completeCheckout(
  context: ServerContext,
  checkoutId: string,
): Promise<Checkout | null> {
  let checkout = (await getCheckoutCollection(context.firestore).doc(checkoutId).get()).data();
  if (!checkout) return null;

  if (checkout.status === 'pending' && context.clock.getCurrentTime() >= checkout.expiresAt) {
    checkout = await abortCheckout(context, checkout, 'expired');
  }
  if (checkout.status === 'pending' && checkout.renewedPeriod) {
    checkout = await authorizeRenewal(context, checkout);
  }
  if (checkout.status === 'pending') checkout = await applyAuthorization(context, checkout);
  if (checkout.status === 'reserved') checkout = await confirmReservation(context, checkout);
  if (checkout.status === 'reserved') checkout = await captureCheckout(context, checkout);
  if (checkout.status === 'voiding') checkout = await voidCheckout(context, checkout);
  return checkout;
}
