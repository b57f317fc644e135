import type { Firestore } from 'firebase-admin/firestore';

import { getSeoulDayRange } from '@/domain/dates';
import { orderSchema } from '@/domain/order';

import { type DayRollup, getInsightCollections } from './collections';
import { mergeCounts } from './counts';
import { getExpiryTime, isDayClosed } from './isoDates';
import { type OwnerDay, readTraffic } from './traffic';
import type { UserContext } from '../context';
import { isRenewalId } from '../memberships/startRenewal';

const orderProductSchema = orderSchema.pick({ productId: true });

/** Reads the orders, because a settlement entry does not name its product. */
async function countOrders(firestore: Firestore, { ownerId, isoDate }: OwnerDay) {
  const { start, end } = getSeoulDayRange(isoDate);
  const { docs } = await firestore
    .collection('orders')
    .where('sellerId', '==', ownerId)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .orderBy('createdAt', 'desc')
    .select('productId')
    .get();
  const countByProduct = (orders: typeof docs) =>
    Object.fromEntries(
      mergeCounts(
        orders.map((order) => ({ [orderProductSchema.parse(order.data()).productId]: 1 })),
      ),
    );
  return {
    ordersByProduct: countByProduct(docs),
    renewalsByProduct: countByProduct(docs.filter(({ id }) => isRenewalId(id))),
  };
}

async function computeRollup(firestore: Firestore, day: OwnerDay): Promise<DayRollup> {
  const [traffic, orders] = await Promise.all([
    readTraffic(firestore, day),
    countOrders(firestore, day),
  ]);
  return { ...day, ...traffic, ...orders, expiresAt: getExpiryTime(day.isoDate) };
}

/** Returns the caller's figures for the day `isoDate`. A closed day is computed once and stored. */
export async function loadDayRollup(context: UserContext, isoDate: string): Promise<DayRollup> {
  const { firestore, clock, userId: ownerId } = context;
  if (!isDayClosed(isoDate, clock.getCurrentTime())) {
    return computeRollup(firestore, { ownerId, isoDate });
  }
  const reference = getInsightCollections(firestore).dayRollups.doc(`${ownerId}_${isoDate}`);
  const storedRollup = (await reference.get()).data();
  if (storedRollup) return storedRollup;

  const rollup = await computeRollup(firestore, { ownerId, isoDate });
  await reference.set(rollup);
  return rollup;
}
