import type { ActionInput } from '@/domain/actions';
import { getOrderEntitlementId } from '@/domain/order';
import { canDeliverOrder } from '@/domain/orderRules';

import { createOrderNotOpenError, getSellerOrder } from './orderReads';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { verifyFiles } from '../products/verifyFiles';

export async function markOrderDelivered(
  context: UserContext,
  { orderId, note, files }: ActionInput<'markOrderDelivered'>,
): Promise<void> {
  const { firestore, clock } = context;
  const { orders, entitlements, notifications } = getCollections(firestore);

  await firestore.runTransaction(async (transaction) => {
    const order = await getSellerOrder(context, transaction, orderId);
    if (!canDeliverOrder(order)) throw createOrderNotOpenError(order);
    const verifiedFiles = await verifyFiles(context, transaction, ['file', 'video'], files);

    const deliveredAt = clock.getCurrentTime();
    const entitlementId = getOrderEntitlementId(order);
    const changes = {
      delivery: { note, files: verifiedFiles, deliveredAt },
      deliveryKeys: verifiedFiles.map(({ storageKey }) => storageKey),
    };
    transaction.update(orders.doc(orderId), { ...changes, status: 'delivered' });
    transaction.update(entitlements.doc(entitlementId), changes);

    const notificationId = `${orderId}_commission-delivered`;
    transaction.create(notifications.doc(notificationId), {
      id: notificationId,
      kind: 'commission-delivered',
      recipientId: order.buyerId,
      entitlementId,
      productTitle: order.productTitle,
      isRead: false,
      createdAt: deliveredAt,
    });
  });
}
