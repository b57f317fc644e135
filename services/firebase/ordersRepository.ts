import {
  collection,
  doc,
  type Firestore,
  getCountFromServer,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import { orderSchema } from '@/domain/order';
import type { OrderFilter, OrderQueue } from '@/domain/orderQueues';

import { throwActionError } from './convertFirebaseError';
import { watchDocument, watchPagedQuery } from './watchSnapshots';

/** A queue has its earliest order first, and any other list its newest. */
function listConstraints(filter: OrderFilter | null): QueryConstraint[] {
  switch (filter) {
    case 'refund-requests':
      return [where('refundRequest.status', '==', 'open'), orderBy('refundRequest.requestedAt')];
    case 'to-deliver':
      return [
        where('status', '==', 'paid'),
        where('productType', '==', 'commission'),
        orderBy('createdAt'),
      ];
    case 'upcoming':
      return [
        where('status', '==', 'paid'),
        where('slotTime.startsAt', '>', new Date()),
        orderBy('slotTime.startsAt'),
      ];
    case null:
      return [orderBy('createdAt', 'desc')];
    case 'paid':
    case 'delivered':
    case 'refunded':
    case 'cancelled':
      return [where('status', '==', filter), orderBy('createdAt', 'desc')];
  }
}

export function createOrdersRepository(firestore: Firestore) {
  const orders = collection(firestore, 'orders');

  function querySellerOrders(sellerId: string, filter: OrderFilter | null) {
    return query(orders, where('sellerId', '==', sellerId), ...listConstraints(filter));
  }

  return {
    watchOrder: (orderId: string) => watchDocument(doc(orders, orderId), orderSchema),

    watchSellerOrders: (sellerId: string, filter: OrderFilter | null, itemCount: number) =>
      watchPagedQuery(querySellerOrders(sellerId, filter), orderSchema, itemCount),

    async countSellerOrders(sellerId: string, queue: OrderQueue): Promise<number> {
      const source = querySellerOrders(sellerId, queue);
      const snapshot = await getCountFromServer(source).catch(throwActionError);
      return snapshot.data().count;
    },

    /** For staff. */
    watchAllRefundRequests: (itemCount: number) =>
      watchPagedQuery(query(orders, ...listConstraints('refund-requests')), orderSchema, itemCount),
  };
}
