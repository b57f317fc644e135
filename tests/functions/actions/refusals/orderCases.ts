import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import type { membershipActions } from '@/domain/actions/membershipActions';
import type { orderActions } from '@/domain/actions/orderActions';
import { getEntitlementId } from '@/domain/order';
import type { ServerContext } from '@/functions/src/context';
import { callAction } from '@/tests/support/server/callAction';
import { addSlots, createProduct } from '@/tests/support/server/productFactories';
import { uploadFile } from '@/tests/support/server/uploadFactories';

import type { ActionCases, Refusal } from './ActionCase';
import type { Parties } from './createParties';

export async function createOrderCases(
  context: ServerContext,
  { seller, stranger, buyer, staff, notSeller }: Parties,
): Promise<ActionCases<keyof typeof orderActions | keyof typeof membershipActions>> {
  const purchase = (productId: string, slotId?: string) =>
    purchaseProduct(context, {
      buyerId: buyer.userId,
      productId,
      slotId,
      answers: { song: 'Air' },
    });

  const commission = await createProduct(context, seller, { type: 'commission' });
  const membership = await createProduct(context, seller, { type: 'membership' });
  const booking = await createProduct(context, seller, { type: 'booking' });
  const [bookedSlotId, freeSlotId] = await addSlots(context, booking, [
    { hoursAhead: 72 },
    { hoursAhead: 96 },
  ]);
  const bookingOrderId = await purchase(booking.id, bookedSlotId);
  const membershipOrderId = await purchase(membership.id);
  const commissionOrderId = await purchase(commission.id);
  const disputedOrderId = await purchase(commission.id);
  await callAction(context, buyer, 'requestRefund', { orderId: disputedOrderId, reason: 'Late' });
  const { storageKey } = await uploadFile(context, seller);

  const notBuyer: Refusal = { callers: { stranger, seller, staff }, code: 'not-found' };
  const buyerAsStaff = { userId: buyer.userId, isStaff: true };
  const notSellerOrStaff: Refusal = {
    callers: { stranger, buyer, buyerAsStaff },
    code: 'forbidden',
  };

  return {
    markOrderDelivered: {
      caller: seller,
      input: { orderId: commissionOrderId, note: 'Enjoy.', files: [{ storageKey }] },
      wrongUsers: notSeller,
    },
    moveBooking: {
      caller: seller,
      input: { orderId: bookingOrderId, slotId: freeSlotId! },
      wrongUsers: notSeller,
    },
    refundOrder: {
      caller: seller,
      input: { orderId: await purchase(commission.id) },
      wrongUsers: notSellerOrStaff,
    },
    requestRefund: {
      caller: buyer,
      input: { orderId: membershipOrderId, reason: 'Joined by mistake' },
      wrongUsers: notBuyer,
    },
    closeRefundRequest: {
      caller: seller,
      input: { orderId: disputedOrderId },
      wrongUsers: notSellerOrStaff,
    },
    recordOpening: {
      caller: buyer,
      input: { entitlementId: getEntitlementId(buyer.userId, membership.id) },
      wrongUsers: notBuyer,
    },
    cancelMembership: { caller: buyer, input: { productId: membership.id }, wrongUsers: notBuyer },
  };
}
