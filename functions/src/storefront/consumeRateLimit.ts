import { createHash } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';

import type { Clock, ServerContext } from '../context';
import { getParsedCollection } from '../firestore/getParsedCollection';

const WINDOW_MS = 60_000;

const counterSchema = z.object({ count: z.int(), expiresAt: timestampSchema });
const valueListSchema = z.object({ values: z.array(z.string()), expiresAt: timestampSchema });

function getCurrentWindow(clock: Clock, key: string) {
  const windowIndex = Math.floor(clock.getCurrentTime().getTime() / WINDOW_MS);
  return {
    documentId: createHash('sha256').update(`${windowIndex}:${key}`).digest('hex'),
    expiresAt: new Date((windowIndex + 1) * WINDOW_MS),
  };
}

/**
 * Counts one attempt for `key` in the current minute, and returns whether it is within
 * `maxPerMinute`. The counter is in Firestore, so that all instances share it.
 */
export async function consumeRateLimit(
  { firestore, clock }: ServerContext,
  key: string,
  maxPerMinute: number,
): Promise<boolean> {
  const { documentId, expiresAt } = getCurrentWindow(clock, key);
  const reference = getParsedCollection(firestore, 'rateLimits', counterSchema).doc(documentId);

  await reference.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  const counter = (await reference.get()).data();
  return (counter?.count ?? 0) <= maxPerMinute;
}

/**
 * Returns whether `value` is among the first `maxPerMinute` distinct values of `key` in the current
 * minute. Repeating a value is not counted, and writes nothing.
 */
export async function consumeDistinctRateLimit(
  { firestore, clock }: ServerContext,
  key: string,
  value: string,
  maxPerMinute: number,
): Promise<boolean> {
  const { documentId, expiresAt } = getCurrentWindow(clock, key);
  const reference = getParsedCollection(firestore, 'rateLimits', valueListSchema).doc(documentId);
  const readValues = async () => (await reference.get()).data()?.values ?? [];

  let values = await readValues();
  if (!values.includes(value) && values.length < maxPerMinute) {
    await reference.set({ values: FieldValue.arrayUnion(value), expiresAt }, { merge: true });
    values = await readValues();
  }
  return values.slice(0, maxPerMinute).includes(value);
}
