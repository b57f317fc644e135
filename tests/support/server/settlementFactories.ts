import { randomUUID } from 'node:crypto';

import { calculateCommission } from '@/domain/commission';
import { getSettlementPeriod } from '@/domain/dates';
import { type Order, orderSchema } from '@/domain/order';
import type { PlanTier } from '@/domain/plan';
import { sumTotals } from '@/domain/settlement';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';
import { appendRefundEntry, appendSaleEntry } from '@/functions/src/settlements/appendEntry';
import { closeSettlement } from '@/functions/src/settlements/closeSettlement';
import { getSettlementCollections } from '@/functions/src/settlements/collections';
import { listPendingSettlements } from '@/functions/src/settlements/listPendingSettlements';

export interface Sale extends Partial<
  Pick<Order, 'amountKrw' | 'productId' | 'productTitle' | 'buyerName'>
> {
  createdAt: Date | string;
  refundedAt?: Date | string;
  tier?: PlanTier;
}

function createOrder(sellerId: string, { tier = 'free', amountKrw = 20_000, ...sale }: Sale) {
  return orderSchema.parse({
    productId: 'settled-product',
    productTitle: 'Autumn waltz',
    buyerName: 'Jiwoo',
    ...sale,
    ...calculateCommission(amountKrw, tier),
    id: randomUUID(),
    sellerId,
    buyerId: 'settled-buyer',
    productType: 'pdf',
    coverKey: null,
    status: sale.refundedAt ? 'refunded' : 'paid',
    settlementId: null,
  });
}

/** Writes the orders and their entries without a checkout, and returns the order ids. */
export function addSales({ firestore }: ServerContext, sellerId: string, sales: Sale[]) {
  const { orders } = getCollections(firestore);
  return firestore.runTransaction((transaction) => {
    const orderIds = sales.map((sale) => {
      const order = createOrder(sellerId, sale);
      transaction.create(orders.doc(order.id), order);
      appendSaleEntry(firestore, transaction, order, order.createdAt);
      if (sale.refundedAt)
        appendRefundEntry(firestore, transaction, order, new Date(sale.refundedAt));
      return order.id;
    });
    return Promise.resolve(orderIds);
  });
}

/** Writes a sale whose entry has only the fields that version 0.2.0 stored. */
export async function addReleasedSale({ firestore }: ServerContext, sellerId: string, sale: Sale) {
  const order = createOrder(sellerId, sale);
  await getCollections(firestore).orders.doc(order.id).create(order);
  await firestore.doc(`settlementEntries/${order.id}_sale`).create({
    id: `${order.id}_sale`,
    kind: 'sale',
    sellerId,
    orderId: order.id,
    period: getSettlementPeriod(order.createdAt),
    grossKrw: order.amountKrw,
    commissionKrw: order.commissionKrw,
    refundsKrw: 0,
    netKrw: order.netKrw,
    createdAt: order.createdAt,
  });
}

/** Closes the periods of one seller, which leaves the other sellers of a shared project alone. */
export async function closePeriods(context: ServerContext, sellerId: string, periods: string[]) {
  for (const period of periods) await closeSettlement(context, { sellerId, period });
}

/** Oldest first. */
export async function listSettlements({ firestore }: ServerContext, sellerId: string) {
  const { settlements } = getSettlementCollections(firestore);
  const { docs } = await settlements.where('sellerId', '==', sellerId).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Returns the input of `recordPayout` for all of the seller's pending settlements. */
export async function createPayoutInput(context: ServerContext, sellerId: string) {
  const settlements = await listPendingSettlements(context, sellerId);
  return {
    payoutId: randomUUID(),
    sellerId,
    settlementIds: settlements.map(({ id }) => id),
    amountKrw: sumTotals(settlements).netKrw,
  };
}
