import { completeRefund } from './completeRefund';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { processDocuments } from '../firestore/processDocuments';

/** Finishes every interrupted refund. One that fails or is refused does not stop the others. */
export async function reconcileRefunds(context: ServerContext): Promise<void> {
  const query = getCollections(context.firestore).orders.where('refund.status', '==', 'pending');
  const errors = await processDocuments(query, async ({ id }) => {
    // Whoever started this refund expects it to finish, so the operator must learn of a refusal.
    if ((await completeRefund(context, id)) === 'refused') {
      throw new Error(`The gateway refused to refund order ${id}.`);
    }
  });
  if (errors.length > 0) {
    throw new AggregateError(errors, `Reconciliation failed for ${errors.length} refunds.`);
  }
}
