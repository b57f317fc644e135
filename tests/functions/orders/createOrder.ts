import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getOrderEntitlementId } from '@/domain/order';
import type { Caller } from '@/functions/src/actions/runAction';
import { getCollections } from '@/functions/src/firestore/collections';
import { callAction } from '@/tests/support/server/callAction';
import { listSlots } from '@/tests/support/server/storedDocuments';

import { createSale } from '../checkout/createSale';

/** A paid order of the sale that `createSale` prepares, made on 1 February 2027 at 00:30 KST. */
export async function createOrder(overrides?: Parameters<typeof createSale>[0]) {
  const sale = await createSale(overrides);
  const { context, seller, product, request, listDocuments } = sale;
  const { orders, entitlements } = getCollections(context.firestore);
  const orderId = await purchaseProduct(context, request);
  const entitlementId = getOrderEntitlementId({
    ...request,
    id: orderId,
    productType: product.type,
  });
  const slotIds = (await listSlots(context, product.id)).map(({ id }) => id);

  return {
    ...sale,
    orderId,
    entitlementId,
    slotIds,
    getOrder: async () => (await orders.doc(orderId).get()).data()!,
    getEntitlement: async () => (await entitlements.doc(entitlementId).get()).data(),
    listBookedCounts: async () =>
      (await listSlots(context, product.id)).map(({ booked }) => booked),
    listNotifications: async (...kinds: string[]) =>
      (await listDocuments('notifications')).filter(({ kind }) => kinds.includes(kind)),
    refundOrder: (caller: Caller = seller) =>
      callAction(context, caller, 'refundOrder', { orderId }),
    moveBooking: (slotIndex: number, caller: Caller = seller) =>
      callAction(context, caller, 'moveBooking', {
        orderId,
        slotId: slotIds[slotIndex] ?? 'absent',
      }),
    deliverOrder: (files: { storageKey: string }[] = [], caller: Caller = seller) =>
      callAction(context, caller, 'markOrderDelivered', { orderId, note: 'Enjoy!', files }),
  };
}

export type TestOrder = Awaited<ReturnType<typeof createOrder>>;
