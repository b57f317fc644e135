import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';

import { getParsedCollection } from '../firestore/getParsedCollection';

/** `stampedCopies/{orderId}:{uploadId}`. It is written before its object, and deleted after it. */
const stampedCopySchema = z.object({
  /** `stamping` is a lease of one request. With `unstampable`, the buyer receives the original. */
  status: z.enum(['stamping', 'ready', 'failed', 'unstampable']),
  buyerId: z.string(),
  orderId: z.string(),
  /** The key of the copy, not of the original. */
  objectKey: z.string(),
  /** The start of the lease, or the time of the last request for the copy. */
  requestedAt: timestampSchema,
  /** The consecutive leases before this one that expired without a result or an error. */
  expiredLeaseCount: z.int().default(0),
});
export type StampedCopy = z.infer<typeof stampedCopySchema>;

export function getStampedCopyCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'stampedCopies', stampedCopySchema);
}
