import type { Query, Transaction } from 'firebase-admin/firestore';

import type { UserContext } from '../context';

function getLockReference({ firestore, userId }: UserContext) {
  return firestore.doc(`productInsertionLocks/${userId}`);
}

/** Every transaction that creates a product, a slot or a post, or saves a discount, must call it. */
export function recordInsertion(context: UserContext, transaction: Transaction): void {
  transaction.set(getLockReference(context), { insertedAt: context.clock.getCurrentTime() });
}

/** Until `transaction` ends, no other one can create a product, a slot or a post of the caller. */
export async function lockInsertions(
  context: UserContext,
  transaction: Transaction,
): Promise<void> {
  await transaction.get(getLockReference(context));
}

/** A count inside `transaction` would lock every counted document, against sales and edits too. */
export async function countBeforeInsertion(
  context: UserContext,
  transaction: Transaction,
  query: Query,
): Promise<number> {
  await lockInsertions(context, transaction);
  return (await query.count().get()).data().count;
}
