import { getSellerOrder } from './orderReads';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

/** Records the intent, which blocks a delivery or a move. Returns the status of the refund. */
export function startRefund(context: UserContext, orderId: string) {
  const { firestore, clock, userId } = context;
  return firestore.runTransaction(async (transaction) => {
    const order = await getSellerOrder(context, transaction, orderId, { allowsStaff: true });
    if (order.refund) return order.refund.status;

    transaction.update(getCollections(firestore).orders.doc(orderId), {
      refund: {
        status: 'pending',
        issuedBy: order.sellerId === userId ? 'seller' : 'staff',
        startedAt: clock.getCurrentTime(),
        completedAt: null,
      },
    });
    return 'pending';
  });
}
