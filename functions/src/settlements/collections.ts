import type { Firestore } from 'firebase-admin/firestore';

import { settlementEntrySchema, settlementSchema } from '@/domain/settlement';
import { payoutSchema } from '@/domain/settlementPayout';

import { getParsedCollection } from '../firestore/getParsedCollection';

export function getSettlementCollections(firestore: Firestore) {
  return {
    entries: getParsedCollection(firestore, 'settlementEntries', settlementEntrySchema),
    settlements: getParsedCollection(firestore, 'settlements', settlementSchema),
    payouts: getParsedCollection(firestore, 'payouts', payoutSchema),
  };
}
