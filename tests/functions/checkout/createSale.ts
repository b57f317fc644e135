import { createPurchase } from '@/dev/fakes/payment/createPurchase';
import { decidePayment } from '@/dev/fakes/payment/decidePayment';
import type { Decision } from '@/dev/fakes/payment/protocol';
import { getCheckoutCollection } from '@/functions/src/checkout/collections';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

/**
 * A Free-plan seller with an approved product at ₩20,000, and a buyer, in an empty project.
 * `request` and `purchase` choose the product's first slot, and answer its question `song`.
 */
export async function createSale(overrides?: Parameters<typeof createProduct>[2]) {
  const context = await createEmptyTestContext();
  context.clock.setCurrentTime(new Date('2027-01-31T15:30:00Z'));
  const [seller, buyer] = await Promise.all([createSeller(context), createUser(context)]);
  const product = await createProduct(context, seller, overrides);
  const request = {
    buyerId: buyer.userId,
    productId: product.id,
    slotId: (await listSlots(context, product.id))[0]?.id,
    answers: { song: 'Moon River' },
  };
  const purchase = { ...(await createPurchase(context, request)), language: 'en' as const };

  /** Creates a checkout, makes `decision` on the hosted page, and returns the checkout id. */
  async function startCheckout(decision: Decision, buyerId = buyer.userId): Promise<string> {
    const result = await createCheckout(context, { ...purchase, buyerId });
    if (result.failure) throw new Error(`createCheckout was refused: ${result.failure}.`);
    await decidePayment(result.paymentUrl, decision);
    return result.checkoutId;
  }

  async function listDocuments(collectionPath: string) {
    return (await context.firestore.collection(collectionPath).get()).docs.map((snapshot) =>
      snapshot.data(),
    );
  }

  async function listOrderNotifications() {
    return (await listDocuments('notifications')).filter(({ kind }) => kind === 'order-paid');
  }

  /** Returns the number of charges and of each record that a sale writes. */
  async function countRecords() {
    const checkouts = await getCheckoutCollection(context.firestore).listDocuments();
    const statuses = await Promise.all(
      checkouts.map(({ id }) => context.paymentGateway.getPaymentStatus(id)),
    );
    return {
      charges: statuses.filter((status) => status === 'captured').length,
      orders: (await listDocuments('orders')).length,
      entitlements: (await listDocuments('entitlements')).length,
      settlementEntries: (await listDocuments('settlementEntries')).length,
      notifications: (await listOrderNotifications()).length,
      salesCount: (await listDocuments('products'))[0]?.salesCount,
      reservations: (await listDocuments('purchaseReservations')).length,
    };
  }

  return {
    context,
    seller,
    buyer,
    product,
    request,
    purchase,
    startCheckout,
    listDocuments,
    listOrderNotifications,
    countRecords,
  };
}

export const ONE_SALE = {
  charges: 1,
  orders: 1,
  entitlements: 1,
  settlementEntries: 1,
  notifications: 1,
  salesCount: 1,
  reservations: 0,
};

export const NO_SALE = {
  charges: 0,
  orders: 0,
  entitlements: 0,
  settlementEntries: 0,
  notifications: 0,
  salesCount: 0,
  reservations: 0,
};
