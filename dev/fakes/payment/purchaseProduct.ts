import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import type { ServerContext } from '@/functions/src/context';

import { createPurchase, type PurchaseRequest } from './createPurchase';
import { decidePayment } from './decidePayment';

/** Buys a product at its current price through the fake gateway, and returns the order id. */
export async function purchaseProduct(
  context: ServerContext,
  request: PurchaseRequest,
): Promise<string> {
  const purchase = await createPurchase(context, request);
  const result = await createCheckout(context, { ...purchase, language: 'en' });
  if (result.failure)
    throw new Error(`Checkout of ${request.productId} was refused: ${result.failure}.`);

  await decidePayment(result.paymentUrl, 'approve');
  const checkout = await completeCheckout(context, result.checkoutId);
  if (checkout?.status !== 'paid') {
    throw new Error(`Checkout ${result.checkoutId} was not paid: ${String(checkout?.failure)}.`);
  }
  return checkout.id;
}
