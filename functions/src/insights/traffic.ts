import { AggregateField, FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { TrafficTotals } from '@/domain/insights';

import { type Counts, getInsightCollections, getRandomShardId, type Traffic } from './collections';
import { getTrafficTotals, mergeTraffic } from './counts';
import { type DateRange, getExpiryTime } from './isoDates';

export interface OwnerDay {
  ownerId: string;
  isoDate: string;
}

function toIncrements(counts: Counts) {
  return Object.fromEntries(
    Object.entries(counts).map(([key, count]) => [key, FieldValue.increment(count)]),
  );
}

/** Adds the sum of `addends` to one shard, without reading it. */
export async function incrementTraffic(
  firestore: Firestore,
  { ownerId, isoDate }: OwnerDay,
  addends: Partial<Traffic>[],
): Promise<void> {
  const traffic = mergeTraffic(addends);
  const fields = Object.entries(traffic)
    // A merge replaces the stored map with an empty one.
    .filter(([, counts]) => Object.keys(counts).length > 0)
    .map(([field, counts]) => [field, toIncrements(counts)] as const);
  await getInsightCollections(firestore)
    .trafficShards.doc(getRandomShardId(`${ownerId}_${isoDate}`))
    .set(
      {
        ...Object.fromEntries(fields),
        ...toIncrements(getTrafficTotals(traffic)),
        ownerId,
        isoDate,
        expiresAt: getExpiryTime(isoDate),
      },
      { merge: true },
    );
}

export async function readTraffic(firestore: Firestore, day: OwnerDay): Promise<Traffic> {
  const { docs } = await getInsightCollections(firestore)
    .trafficShards.where('ownerId', '==', day.ownerId)
    .where('isoDate', '==', day.isoDate)
    .get();
  return mergeTraffic(docs.map((snapshot) => snapshot.data()));
}

/** One aggregate query over at most 720 shards, which Firestore bills as one read. */
export async function sumTraffic(
  firestore: Firestore,
  ownerId: string,
  { firstDate, lastDate }: DateRange,
): Promise<TrafficTotals> {
  const snapshot = await getInsightCollections(firestore)
    .trafficShards.where('ownerId', '==', ownerId)
    .where('isoDate', '>=', firstDate)
    .where('isoDate', '<=', lastDate)
    .aggregate({
      visitCount: AggregateField.sum('visitCount'),
      tapCount: AggregateField.sum('tapCount'),
    })
    .get();
  return snapshot.data();
}
