import { type Firestore, runTransaction, type Transaction } from 'firebase/firestore';

import { throwTransactionError } from './convertFirebaseError';

/**
 * Commits the writes atomically, or rejects. Offline, a batch would instead wait in the SDK's
 * memory, where it would compete with the app's persisted write queue. A transaction does not.
 */
export async function commitWrites(
  firestore: Firestore,
  addWrites: (transaction: Transaction) => void | Promise<void>,
): Promise<void> {
  const runWrites = async (transaction: Transaction) => addWrites(transaction);
  await runTransaction(firestore, runWrites, { maxAttempts: 1 }).catch(throwTransactionError);
}
