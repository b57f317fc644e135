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
