import { collection, doc, type Firestore, orderBy, query, where } from 'firebase/firestore';

import { orderSchema, type OrderStatus } from '@/domain/order';

import { watchDocument, watchPagedQuery } from './watchSnapshots';

export function createOrdersRepository(firestore: Firestore) {
  const orders = collection(firestore, 'orders');

  return {
    watchOrder: (orderId: string) => watchDocument(doc(orders, orderId), orderSchema),

    watchSellerOrders(sellerId: string, status: OrderStatus | null, itemCount: number) {
      const source = query(
        orders,
        where('sellerId', '==', sellerId),
        ...(status ? [where('status', '==', status)] : []),
        orderBy('createdAt', 'desc'),
      );
      return watchPagedQuery(source, orderSchema, itemCount);
    },
  };
}
