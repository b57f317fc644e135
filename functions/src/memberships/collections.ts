import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';

import { getParsedCollection } from '../firestore/getParsedCollection';

/**
 * `memberships/{buyerId}_{productId}`: what a renewal charges, and when. It exists only while the
 * membership renews, and no client reads it.
 */
const membershipSchema = z.object({
  id: z.string(),
  buyerId: z.string(),
  sellerId: z.string(),
  productId: z.string(),
  /** The price at `joinedAt`, which the member keeps. */
  priceKrw: z.int(),
  billingKey: z.string(),
  joinedAt: timestampSchema,
  /** The end of the paid month. */
  nextChargeAt: timestampSchema,
  /** The number of failed checkouts for the month that starts at `nextChargeAt`. */
  failureCount: z.int().default(0),
  /** Set once one of those checkouts is declined. */
  retryAt: timestampSchema.nullable().default(null),
});
export type Membership = z.infer<typeof membershipSchema>;

/** `billingKeyDeletions/{id}`: the key of an ended membership, until the gateway deletes it. */
const billingKeyDeletionSchema = z.object({ billingKey: z.string() });

export function getMembershipCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'memberships', membershipSchema);
}

export function getBillingKeyDeletionCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'billingKeyDeletions', billingKeyDeletionSchema);
}
