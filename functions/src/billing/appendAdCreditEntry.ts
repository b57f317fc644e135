import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { AdCreditEntry } from '@/domain/adCredit';
import { ActionError } from '@/domain/errors';

import { getBillingCollections } from './collections';

/**
 * The only writer of the ledger and the balance. It does nothing if `entry.id` exists. It reads
 * and then writes, so call it after the other reads of `transaction` and before its writes.
 */
export async function appendAdCreditEntry(
  firestore: Firestore,
  transaction: Transaction,
  entry: AdCreditEntry,
): Promise<void> {
  const { adCreditBalances, adCreditLedger } = getBillingCollections(firestore);
  const { id, userId, deltaKrw } = entry;
  const balance = (await transaction.get(adCreditBalances.doc(userId))).data();
  if ((await transaction.get(adCreditLedger.doc(id))).exists) return;

  const balanceKrw = (balance?.balanceKrw ?? 0) + deltaKrw;
  if (balanceKrw < 0) {
    throw new ActionError(
      'ad-credit-insufficient',
      `deltaKrw ${deltaKrw} would leave user ${userId} with balanceKrw ${balanceKrw}.`,
    );
  }
  transaction.create(adCreditLedger.doc(id), entry);
  transaction.set(adCreditBalances.doc(userId), { userId, balanceKrw });
}
