import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getOrderEntitlementId } from '@/domain/order';
import { listSlots } from '@/tests/support/server/storedDocuments';

import { createProductStorefront } from './createProductStorefront';

/** A signed-in buyer who bought a product on 10 January 2027. */
export async function createPurchasesStorefront(
  overrides: Parameters<typeof createProductStorefront>[0] = {},
) {
  const storefront = await createProductStorefront(overrides);
  const { context, client, buyer, product } = storefront;
  const [slot] = await listSlots(context, product.id);
  const request = {
    buyerId: buyer.userId,
    productId: product.id,
    slotId: slot?.id,
    answers: { song: 'Moon River' },
  };
  const orderId = await purchaseProduct(context, request);
  await client.signIn(buyer);

  const entitlementId = getOrderEntitlementId({
    ...request,
    id: orderId,
    productType: product.type,
  });
  return { ...storefront, orderId, entitlementId, purchasePath: `/-/purchases/${entitlementId}` };
}
