import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';
import { promotionSchema } from '@/domain/promotion';

import { getParsedCollection } from '../firestore/getParsedCollection';

/** The sort key of the last promotion that an instance took for the Featured list. */
const rotationCursorSchema = z.object({ endsAt: timestampSchema, promotionId: z.string() });

export function getPromotionCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'promotions', promotionSchema);
}

export function getRotationCursorReference(firestore: Firestore) {
  return getParsedCollection(firestore, 'jobs', rotationCursorSchema).doc('featuredRotation');
}
