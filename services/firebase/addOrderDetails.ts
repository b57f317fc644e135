import { collection, type Firestore, getDocsFromServer, query, where } from 'firebase/firestore';

import { orderSchema } from '@/domain/order';
import type { SettlementEntry } from '@/domain/settlement';

/** Firestore's limit for the values of an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;

/** Reads `productTitle` and `buyerName` from the order, for each entry that was stored without. */
export async function addOrderDetails(
  firestore: Firestore,
  sellerId: string,
  entries: SettlementEntry[],
): Promise<SettlementEntry[]> {
  const orderIds = entries
    .filter((entry) => entry.productTitle === null)
    .map(({ orderId }) => orderId);
  const sellerOrders = query(collection(firestore, 'orders'), where('sellerId', '==', sellerId));
  const requests = [];
  for (let start = 0; start < orderIds.length; start += MAX_IN_VALUE_COUNT) {
    const idFilter = where('id', 'in', orderIds.slice(start, start + MAX_IN_VALUE_COUNT));
    requests.push(getDocsFromServer(query(sellerOrders, idFilter)));
  }

  const detailsSchema = orderSchema.pick({ productTitle: true, buyerName: true });
  const detailsByOrderId = new Map(
    (await Promise.all(requests))
      .flatMap(({ docs }) => docs)
      .map((order) => [order.id, detailsSchema.parse(order.data())]),
  );
  return entries.map((entry) => ({ ...entry, ...detailsByOrderId.get(entry.orderId) }));
}
