import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { adCreditBalanceSchema, adCreditEntrySchema } from '@/domain/adCredit';
import { receiptSchema, type Store } from '@/domain/billing';
import { timestampSchema } from '@/domain/documents';

import { getParsedCollection } from '../firestore/getParsedCollection';

const replacementSchema = z.object({ replacedAt: timestampSchema });
const acknowledgementSchema = z.object({ receipt: receiptSchema });

const packCheckSchema = z.object({
  userId: z.string(),
  receipt: receiptSchema,
  /** The sum of the pack's ledger entries. */
  creditedKrw: z.int(),
  grantedAt: timestampSchema,
  nextCheckAt: timestampSchema,
});
export type PackCheck = z.infer<typeof packCheckSchema>;

/** A hash, because Google Play's tokens are too long for a document id. */
export function getPurchaseKey(store: Store, purchaseId: string): string {
  return createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');
}

export function getBillingCollections(firestore: Firestore) {
  return {
    adCreditBalances: getParsedCollection(firestore, 'adCreditBalances', adCreditBalanceSchema),
    adCreditLedger: getParsedCollection(firestore, 'adCreditLedger', adCreditEntrySchema),
    /** By purchase key: the granted packs that the store may still refund. */
    packChecks: getParsedCollection(firestore, 'packChecks', packCheckSchema),
    /** By purchase key: the subscriptions that a plan change on Google Play has replaced. */
    replacements: getParsedCollection(firestore, 'replacedSubscriptions', replacementSchema),
    /** By purchase key: the granted purchases that the store has yet to be told of. */
    acknowledgements: getParsedCollection(
      firestore,
      'purchaseAcknowledgements',
      acknowledgementSchema,
    ),
  };
}
