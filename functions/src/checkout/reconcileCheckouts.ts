import { OPEN_CHECKOUT_STATUSES } from './Checkout';
import { getCheckoutCollection } from './collections';
import { completeCheckout } from './completeCheckout';
import type { ServerContext } from '../context';

const PAGE_SIZE = 25;

/** Finishes or expires every open checkout. One that fails does not stop the others. */
export async function reconcileCheckouts(context: ServerContext): Promise<void> {
  const query = getCheckoutCollection(context.firestore)
    .where('status', 'in', OPEN_CHECKOUT_STATUSES)
    .limit(PAGE_SIZE);
  const errors: Error[] = [];

  let { docs } = await query.get();
  while (docs.length > 0) {
    await Promise.all(
      docs.map(({ id }) =>
        completeCheckout(context, id).catch((cause: unknown) =>
          errors.push(new Error(`Reconciliation of checkout ${id} failed.`, { cause })),
        ),
      ),
    );
    ({ docs } = await query.startAfter(docs.at(-1)).get());
  }

  if (errors.length > 0) {
    throw new AggregateError(errors, `Reconciliation failed for ${errors.length} checkouts.`);
  }
}
