import { OPEN_CHECKOUT_STATUSES } from './Checkout';
import { getCheckoutCollection } from './collections';
import { completeCheckout } from './completeCheckout';
import type { ServerContext } from '../context';
import { processDocuments } from '../firestore/processDocuments';

/** Finishes or expires every open checkout. One that fails does not stop the others. */
export async function reconcileCheckouts(context: ServerContext): Promise<void> {
  const errors = await processDocuments(
    getCheckoutCollection(context.firestore).where('status', 'in', OPEN_CHECKOUT_STATUSES),
    ({ id }) => completeCheckout(context, id),
  );
  if (errors.length > 0) {
    throw new AggregateError(errors, `Reconciliation failed for ${errors.length} checkouts.`);
  }
}
