import type { Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { getSeoulDayRange } from '@/domain/dates';
import { orderSchema } from '@/domain/order';

import { type DayRollup, getInsightCollections } from './collections';
import { mergeCounts } from './counts';
import { getExpiryTime, isDayClosed } from './isoDates';
import { type OwnerDay, readTraffic } from './traffic';
import type { UserContext } from '../context';
import { isRenewalId } from '../memberships/startRenewal';

/** Bounds the orders in memory, and lets a call that times out keep the days that it finished. */
export const MAX_CONCURRENT_DAY_COUNT = 8;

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

/** Returns the caller's figures for each of `isoDates`. A closed day is computed once and stored. */
export async function loadDayRollups(
  { firestore, clock, userId: ownerId }: UserContext,
  isoDates: string[],
): Promise<DayRollup[]> {
  const now = clock.getCurrentTime();
  const getReference = (isoDate: string) =>
    getInsightCollections(firestore).dayRollups.doc(`${ownerId}_${isoDate}`);

  async function findStoredRollup(isoDate: string) {
    return isDayClosed(isoDate, now) ? (await getReference(isoDate).get()).data() : undefined;
  }

  async function createRollup(isoDate: string) {
    const rollup = await computeRollup(firestore, { ownerId, isoDate });
    if (isDayClosed(isoDate, now)) await getReference(isoDate).set(rollup);
    return rollup;
  }

  const storedRollups = await Promise.all(isoDates.map(findStoredRollup));
  const limitConcurrency = pLimit(MAX_CONCURRENT_DAY_COUNT);
  return Promise.all(
    isoDates.map(
      async (isoDate, index) => storedRollups[index] ?? limitConcurrency(createRollup, isoDate),
    ),
  );
}
