import { createHash } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';

import type { ServerContext } from '../context';
import { getParsedCollection } from '../firestore/getParsedCollection';

const WINDOW_MS = 60_000;

const counterSchema = z.object({ count: z.int(), expiresAt: timestampSchema });

/**
 * Counts one attempt for `key` in the current minute, and returns whether it is within
 * `maxPerMinute`. The counter is in Firestore, so that all instances share it.
 */
export async function consumeRateLimit(
  { firestore, clock }: ServerContext,
  key: string,
  maxPerMinute: number,
): Promise<boolean> {
  const windowIndex = Math.floor(clock.getCurrentTime().getTime() / WINDOW_MS);
  const counterId = createHash('sha256').update(`${windowIndex}:${key}`).digest('hex');
  const reference = getParsedCollection(firestore, 'rateLimits', counterSchema).doc(counterId);

  await reference.set(
    { count: FieldValue.increment(1), expiresAt: new Date((windowIndex + 1) * WINDOW_MS) },
    { merge: true },
  );
  const counter = (await reference.get()).data();
  return (counter?.count ?? 0) <= maxPerMinute;
}
