import type { ActionInput } from '@/domain/actions';
import { canCloseRefundRequest } from '@/domain/orderRules';

import { createOrderNotOpenError, findOrderEntitlement, getSellerOrder } from './orderReads';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

export async function closeRefundRequest(
  context: UserContext,
  { orderId }: ActionInput<'closeRefundRequest'>,
): Promise<void> {
  const { firestore } = context;
  const { orders, entitlements } = getCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const order = await getSellerOrder(context, transaction, orderId, { allowsStaff: true });
    if (order.refundRequest?.status === 'closed') return;
    if (!order.refundRequest || !canCloseRefundRequest(order)) throw createOrderNotOpenError(order);
    const entitlement = await findOrderEntitlement(firestore, transaction, order);

    const refundRequest = { ...order.refundRequest, status: 'closed' } as const;
    transaction.update(orders.doc(orderId), { refundRequest });
    if (entitlement) transaction.update(entitlements.doc(entitlement.id), { refundRequest });
  });
}
