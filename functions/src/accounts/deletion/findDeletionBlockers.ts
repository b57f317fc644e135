import type { DocumentData, Query } from 'firebase-admin/firestore';

import type { DeletionBlockers, OrderBlocker } from '@/domain/accountDeletion';
import { limits } from '@/domain/limits';
import type { Order } from '@/domain/order';
import { isOrderOpen } from '@/domain/orderRules';

import type { DeletionContext } from './DeletionContext';
import { OPEN_CHECKOUT_STATUSES } from '../../checkout/Checkout';
import { getCheckoutCollection } from '../../checkout/collections';
import { getCollections } from '../../firestore/collections';
import { getPendingBalanceKrw } from '../../settlements/getPendingBalanceKrw';
import { getUntransferredKrw } from '../../settlements/pendingTransfers';

const MAX_BLOCKERS_PER_KIND = 3;

async function readQuery<Model extends DocumentData>(query: Query<Model, Model>) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** No field holds a booking's end, so each one that may still be running is read. */
async function listOpenBookings(paidOrders: Query<Order, Order>, now: Date): Promise<Order[]> {
  const earliestStart = new Date(now.getTime() - limits.maxSlotMinutes * 60_000);
  const bookings = paidOrders.orderBy('slotTime.startsAt');
  const [startedBookings, futureBookings] = await Promise.all([
    readQuery(bookings.startAfter(earliestStart).endAt(now)),
    readQuery(bookings.startAfter(now).limit(MAX_BLOCKERS_PER_KIND)),
  ]);
  return [...startedBookings, ...futureBookings]
    .filter((order) => isOrderOpen(order, now))
    .slice(0, MAX_BLOCKERS_PER_KIND);
}

async function listOrderBlockers(
  { firestore, clock, userId }: DeletionContext,
  role: OrderBlocker['role'],
): Promise<OrderBlocker[]> {
  const checkouts = getCheckoutCollection(firestore).where(`${role}Id`, '==', userId);
  const orders = getCollections(firestore).orders.where(`${role}Id`, '==', userId);
  const paidOrders = orders.where('status', '==', 'paid');

  const payments = await readQuery(
    checkouts.where('status', 'in', OPEN_CHECKOUT_STATUSES).limit(MAX_BLOCKERS_PER_KIND),
  );
  const [commissions, bookings, refunds] = await Promise.all([
    readQuery(paidOrders.where('productType', '==', 'commission').limit(MAX_BLOCKERS_PER_KIND)),
    listOpenBookings(paidOrders, clock.getCurrentTime()),
    readQuery(orders.where('refund.status', '==', 'pending').limit(MAX_BLOCKERS_PER_KIND)),
  ]);

  const toBlockers = (kind: OrderBlocker['kind'], items: Pick<Order, 'id' | 'productTitle'>[]) =>
    items.map(({ id, productTitle }) => ({ kind, role, orderId: id, productTitle }));
  return [
    ...toBlockers('commission', commissions),
    ...toBlockers('booking', bookings),
    ...toBlockers('payment', payments),
    ...toBlockers('refund', refunds),
  ];
}

/**
 * Reads checkouts before orders and the balance. A payment that completes in between is therefore
 * seen in one state or the other. Call it outside a transaction.
 */
export async function findDeletionBlockers(context: DeletionContext): Promise<DeletionBlockers> {
  const blockersByRole = await Promise.all([
    listOrderBlockers(context, 'seller'),
    listOrderBlockers(context, 'buyer'),
  ]);
  const balanceKrw = await getPendingBalanceKrw(context, context.userId);
  // A recorded payout still needs the bank account, even if the balance has since become negative.
  const untransferredKrw = await getUntransferredKrw(context, context.userId);
  const pendingBalanceKrw = untransferredKrw > 0 ? untransferredKrw : balanceKrw;
  return { pendingBalanceKrw, orderBlockers: blockersByRole.flat() };
}
