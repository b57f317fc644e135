import {
  getSettlementId,
  type SettlementTotals,
  sumTotals,
  ZERO_TOTALS,
} from '@/domain/settlement';
import { getPeriodDates } from '@/domain/settlementPeriods';

import { getSettlementCollections } from './collections';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';

const PAGE_SIZE = 5_000;
const ORDERS_PER_COMMIT = 500;

interface SellerPeriod {
  sellerId: string;
  period: string;
}

/** Sets `settlementId` on each order of the period, and returns the sum of the period's entries. */
async function settleEntries(
  { firestore }: ServerContext,
  { sellerId, period }: SellerPeriod,
): Promise<SettlementTotals> {
  const { orders } = getCollections(firestore);
  const settlementId = getSettlementId(sellerId, period);
  const pageQuery = getSettlementCollections(firestore)
    .entries.where('sellerId', '==', sellerId)
    .where('period', '==', period)
    .limit(PAGE_SIZE);
  let totals = ZERO_TOTALS;

  let { docs } = await pageQuery.get();
  while (docs.length > 0) {
    const entries = docs.map((snapshot) => snapshot.data());
    const sales = entries.filter(({ kind }) => kind === 'sale');
    for (let offset = 0; offset < sales.length; offset += ORDERS_PER_COMMIT) {
      const batch = firestore.batch();
      for (const { orderId } of sales.slice(offset, offset + ORDERS_PER_COMMIT)) {
        batch.update(orders.doc(orderId), { settlementId });
      }
      await batch.commit();
    }
    totals = sumTotals([totals, ...entries]);
    ({ docs } = await pageQuery.startAfter(docs.at(-1)).get());
  }
  return totals;
}

/**
 * Creates the settlement of a period that can no longer receive entries. The settlement is the
 * last write, so a repeated call finishes an interrupted one, and changes nothing after that.
 */
export async function closeSettlement(
  context: ServerContext,
  { sellerId, period }: SellerPeriod,
): Promise<void> {
  const { firestore, clock } = context;
  const id = getSettlementId(sellerId, period);
  const reference = getSettlementCollections(firestore).settlements.doc(id);
  if ((await reference.get()).exists) return;

  const totals = await settleEntries(context, { sellerId, period });

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const closedAt = clock.getCurrentTime();
    transaction.create(reference, {
      ...totals,
      ...getPeriodDates(period),
      id,
      sellerId,
      period,
      status: 'pending',
      paidAt: null,
      closedAt,
    });

    const notificationId = `${id}_settlement-closed`;
    transaction.create(getCollections(firestore).notifications.doc(notificationId), {
      id: notificationId,
      kind: 'settlement-closed',
      recipientId: sellerId,
      period,
      netKrw: totals.netKrw,
      isRead: false,
      createdAt: closedAt,
    });
  });
}
