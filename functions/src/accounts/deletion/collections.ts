import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';

import { getParsedCollection } from '../../firestore/getParsedCollection';

/** `accountDeletions/{userId}`: exists from `deletedAt` until the job has run every step. */
const accountDeletionSchema = z.object({ startedAt: timestampSchema, isFinal: z.boolean() });

export function getDeletionCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'accountDeletions', accountDeletionSchema);
}
