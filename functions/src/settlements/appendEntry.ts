import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getSettlementPeriod } from '@/domain/dates';
import type { Order } from '@/domain/order';
import type { SettlementEntry } from '@/domain/settlement';

import { getSettlementCollections } from './collections';

type SettledOrder = Pick<
  Order,
  'id' | 'sellerId' | 'productTitle' | 'buyerName' | 'amountKrw' | 'commissionKrw' | 'netKrw'
>;

function describeEntry(kind: SettlementEntry['kind'], order: SettledOrder, createdAt: Date) {
  return {
    id: `${order.id}_${kind}`,
    kind,
    sellerId: order.sellerId,
    orderId: order.id,
    period: getSettlementPeriod(createdAt),
    productTitle: order.productTitle,
    buyerName: order.buyerName,
    createdAt,
  };
}

/** Only writes. `createdAt` must be the current time, because earlier periods may be closed. */
export function appendSaleEntry(
  firestore: Firestore,
  transaction: Transaction,
  order: SettledOrder,
  createdAt: Date,
): void {
  const entry = describeEntry('sale', order, createdAt);
  transaction.create(getSettlementCollections(firestore).entries.doc(entry.id), {
    ...entry,
    grossKrw: order.amountKrw,
    commissionKrw: order.commissionKrw,
    refundsKrw: 0,
    netKrw: order.netKrw,
  });
}

/** Reverses the sale, commission included, in the period of `createdAt`. Only writes. */
export function appendRefundEntry(
  firestore: Firestore,
  transaction: Transaction,
  order: SettledOrder,
  createdAt: Date,
): void {
  const entry = describeEntry('refund', order, createdAt);
  transaction.create(getSettlementCollections(firestore).entries.doc(entry.id), {
    ...entry,
    grossKrw: 0,
    // Unary minus would turn a commission of 0 into -0, which Firestore stores as a double.
    commissionKrw: 0 - order.commissionKrw,
    refundsKrw: order.amountKrw,
    netKrw: -order.netKrw,
  });
}
