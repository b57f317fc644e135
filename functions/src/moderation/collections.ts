import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';
import { reportEvidenceSchema, reportSchema } from '@/domain/report';
import { getTakedownId, takedownSchema, type TakedownTarget } from '@/domain/takedown';

import { getParsedCollection } from '../firestore/getParsedCollection';

/** `staffRevocations/{userId}` overrides the claim, which an ID token keeps for up to an hour. */
const staffRevocationSchema = z.object({ revokedBy: z.string(), revokedAt: timestampSchema });

export function getModerationCollections(firestore: Firestore) {
  return {
    reports: getParsedCollection(firestore, 'reports', reportSchema),
    reportEvidence: getParsedCollection(firestore, 'reportEvidence', reportEvidenceSchema),
    staffRevocations: getParsedCollection(firestore, 'staffRevocations', staffRevocationSchema),
  };
}

export function getTakedownReference(firestore: Firestore, target: TakedownTarget) {
  return getParsedCollection(firestore, 'takedowns', takedownSchema).doc(getTakedownId(target));
}
