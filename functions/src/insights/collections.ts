import { randomInt } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';
import { salesTotalsSchema, trafficTotalsSchema } from '@/domain/insights';

import { getParsedCollection } from '../firestore/getParsedCollection';

export const SHARD_COUNT = 8;

const countsSchema = z.record(z.string(), z.int()).default({});
export type Counts = z.infer<typeof countsSchema>;

const trafficSchema = z.object({
  visitsBySource: countsSchema,
  tapsByBlock: countsSchema,
  tapsBySocialLink: countsSchema,
  viewsByProduct: countsSchema,
});
export type Traffic = z.infer<typeof trafficSchema>;

const dayFields = { ownerId: z.string(), isoDate: z.iso.date(), expiresAt: timestampSchema };

/** `trafficShards/{ownerId}_{isoDate}_{shard}`. It repeats its totals, for aggregate queries. */
const trafficShardSchema = trafficSchema.extend({ ...dayFields, ...trafficTotalsSchema.shape });

/** `dayRollups/{ownerId}_{isoDate}`: the sum of the day's shards, and its orders by product. */
const dayRollupSchema = trafficSchema.extend({
  ...dayFields,
  ordersByProduct: countsSchema,
  renewalsByProduct: countsSchema,
});
export type DayRollup = z.infer<typeof dayRollupSchema>;

/** `salesRollups/{sellerId}`: the totals of closed days, by ISO date. */
const salesRollupSchema = z.object({
  days: z.record(z.string(), salesTotalsSchema),
  expiresAt: timestampSchema,
});

/** `promotionShards/{promotionId}_{shard}` */
const promotionShardSchema = z.object({
  ownerId: z.string(),
  promotionId: z.string(),
  viewCount: z.int(),
  tapCount: z.int(),
});

export function getInsightCollections(firestore: Firestore) {
  return {
    trafficShards: getParsedCollection(firestore, 'trafficShards', trafficShardSchema),
    dayRollups: getParsedCollection(firestore, 'dayRollups', dayRollupSchema),
    salesRollups: getParsedCollection(firestore, 'salesRollups', salesRollupSchema),
    promotionShards: getParsedCollection(firestore, 'promotionShards', promotionShardSchema),
  };
}

export function getRandomShardId(counterId: string): string {
  return `${counterId}_${randomInt(SHARD_COUNT)}`;
}
