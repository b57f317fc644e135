import { createPurchase } from '@/dev/fakes/payment/createPurchase';
import { decidePayment } from '@/dev/fakes/payment/decidePayment';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import {
  type DiscountOverrides,
  getDiscount,
  saveDiscount,
} from '@/tests/support/server/discountFactories';

import { createSale } from '../checkout/createSale';
import { trackCaptures } from '../checkout/trackCaptures';

/** `createSale` with the code SPRING20, which `request` and `purchase` use. */
export async function createDiscountSale(
  overrides?: DiscountOverrides,
  productOverrides?: Parameters<typeof createSale>[0],
) {
  const sale = await createSale(productOverrides);
  const { context, seller, buyer } = sale;
  const discountId = await saveDiscount(context, seller, overrides);
  const request = { ...sale.request, discountCode: 'SPRING20' };
  const purchase = { ...(await createPurchase(context, request)), language: 'en' as const };

  /** Creates a checkout, approves its payment, and returns the checkout id. */
  async function authorizeCheckout(buyerId = buyer.userId): Promise<string> {
    const result = await createCheckout(context, { ...purchase, buyerId });
    if (result.failure) throw new Error(`createCheckout was refused: ${result.failure}.`);
    await decidePayment(result.paymentUrl, 'approve');
    return result.checkoutId;
  }

  return {
    ...sale,
    discountId,
    request,
    purchase,
    authorizeCheckout,
    capturedAmounts: trackCaptures(context),
    getUseCount: async () => (await getDiscount(context, discountId))?.useCount,
  };
}

export type DiscountSale = Awaited<ReturnType<typeof createDiscountSale>>;
