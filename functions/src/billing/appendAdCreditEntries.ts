import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { AdCreditEntry } from '@/domain/adCredit';
import { ActionError } from '@/domain/errors';

import { getBillingCollections } from './collections';
import { findDocuments } from '../firestore/findDocuments';

/**
 * The only writer of the ledger and the balance. It skips each entry whose `id` exists. It reads
 * and then writes, so call it after the other reads of `transaction` and before its writes.
 */
export async function appendAdCreditEntries(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  entries: Omit<AdCreditEntry, 'userId'>[],
): Promise<void> {
  const { adCreditBalances, adCreditLedger } = getBillingCollections(firestore);
  const balance = (await transaction.get(adCreditBalances.doc(userId))).data();
  const references = entries.map(({ id }) => adCreditLedger.doc(id));
  const storedIds = (await findDocuments(transaction, references)).map(({ id }) => id);
  const newEntries = entries.filter(({ id }) => !storedIds.includes(id));
  if (newEntries.length === 0) return;

  const deltaKrw = newEntries.reduce((sum, entry) => sum + entry.deltaKrw, 0);
  const balanceKrw = (balance?.balanceKrw ?? 0) + deltaKrw;
  if (balanceKrw < 0) {
    throw new ActionError(
      'ad-credit-insufficient',
      `deltaKrw ${deltaKrw} would leave user ${userId} with balanceKrw ${balanceKrw}.`,
    );
  }
  for (const entry of newEntries) {
    transaction.create(adCreditLedger.doc(entry.id), { ...entry, userId });
  }
  transaction.set(adCreditBalances.doc(userId), { userId, balanceKrw });
}
