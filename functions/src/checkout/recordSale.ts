import { FieldValue } from 'firebase-admin/firestore';

import { calculateCommission } from '@/domain/commission';
import { EMPTY_FULFILLMENT, type Order, purchasedItemSchema } from '@/domain/order';
import { getActiveTier } from '@/domain/plan';

import type { Checkout } from './Checkout';
import { getReservationReference } from './collections';
import { grantAccess } from './grantAccess';
import { transitionCheckout } from './transitionCheckout';
import { refreshPlan } from '../billing/refreshPlan';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { extendMembership } from '../memberships/renewalResults';
import { appendSaleEntry } from '../settlements/appendEntry';

/** Writes every record of a captured payment in one transaction. A new member has a `billingKey`. */
export async function recordSale(
  context: ServerContext,
  checkout: Checkout,
  billingKey: string | null,
): Promise<Checkout> {
  const { firestore, clock } = context;
  const { plans, orders, notifications, products } = getCollections(firestore);
  const { id: orderId, buyerName, sellerId, productId, productTitle, amountKrw } = checkout;

  await refreshPlan(context, sellerId);
  return transitionCheckout(context, checkout, async (transaction) => {
    const plan = (await transaction.get(plans.doc(sellerId))).data() ?? null;
    const createdAt = clock.getCurrentTime();
    const split = calculateCommission(amountKrw, getActiveTier(plan, createdAt));

    if (checkout.renewedPeriod) {
      await extendMembership(context, transaction, checkout, checkout.renewedPeriod.end);
    } else {
      await grantAccess(firestore, transaction, { checkout, createdAt, billingKey });
    }

    const order: Order = {
      ...purchasedItemSchema.parse({ ...checkout, createdAt }),
      ...EMPTY_FULFILLMENT,
      ...split,
      id: orderId,
      buyerName,
      status: 'paid',
      settlementId: null,
      isOpeningTracked: true,
      remindedAt: null,
      refund: null,
    };
    transaction.create(orders.doc(orderId), order);
    appendSaleEntry(firestore, transaction, order, createdAt);

    const notificationId = `${orderId}_order-paid`;
    transaction.create(notifications.doc(notificationId), {
      id: notificationId,
      kind: 'order-paid',
      recipientId: sellerId,
      orderId,
      productTitle,
      buyerName,
      amountKrw,
      isRead: false,
      createdAt,
    });

    // Reading the product first would make concurrent sales of it wait for each other's locks.
    transaction.update(products.doc(productId), { salesCount: FieldValue.increment(1) });
    transaction.delete(getReservationReference(firestore, checkout));
    return { status: 'paid', paidAt: createdAt };
  });
}
