import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';

import { decidePayment } from './decidePayment';

/** Buys a product at its current price through the fake gateway, and returns the order id. */
export async function purchaseProduct(
  context: ServerContext,
  { buyerId, productId }: { buyerId: string; productId: string },
): Promise<string> {
  const { publishedProducts } = getCollections(context.firestore);
  const product = (await publishedProducts.doc(productId).get()).data();
  if (!product) throw new Error(`Product ${productId} has no approved copy.`);

  const purchase = { buyerId, productId, amountKrw: product.priceKrw };
  const result = await createCheckout(context, { ...purchase, language: 'en' });
  if (result.failure) throw new Error(`Checkout of ${productId} was refused: ${result.failure}.`);

  await decidePayment(result.paymentUrl, 'approve');
  const checkout = await completeCheckout(context, result.checkoutId);
  if (checkout?.status !== 'paid') {
    throw new Error(`Checkout ${result.checkoutId} was not paid: ${String(checkout?.failure)}.`);
  }
  return checkout.id;
}
