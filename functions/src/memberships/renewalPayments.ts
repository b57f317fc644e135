import { previewRenewal } from './checkRenewal';
import type { Checkout } from '../checkout/Checkout';
import { abortCheckout } from '../checkout/transitionCheckout';
import type { ServerContext } from '../context';

/** Does for a `pending` renewal what the buyer does on the hosted page for a purchase. */
export async function authorizeRenewal(
  context: ServerContext,
  checkout: Checkout,
): Promise<Checkout> {
  const check = await previewRenewal(context, checkout);
  if (check.failure) return abortCheckout(context, checkout, check.failure);

  await context.paymentGateway.authorizeWithBillingKey({
    checkoutId: checkout.id,
    billingKey: check.membership.billingKey,
    amountKrw: checkout.amountKrw,
    productTitle: checkout.productTitle,
  });
  return checkout;
}

/** Aborts a `reserved` renewal whose membership has ended since, unless it is already captured. */
export async function confirmRenewal(
  context: ServerContext,
  checkout: Checkout,
): Promise<Checkout> {
  const { paymentGateway } = context;
  const { failure } = await previewRenewal(context, checkout);
  if (!failure) return checkout;
  if ((await paymentGateway.getPaymentStatus(checkout.id)) === 'captured') return checkout;

  // If another worker captures first, this rejects and the checkout stays `reserved` for its order.
  await paymentGateway.voidPayment(checkout.id);
  return abortCheckout(context, checkout, failure);
}
