import type { Transaction } from 'firebase-admin/firestore';

import type { Checkout, CheckoutFailure } from './Checkout';
import { getCheckoutCollection } from './collections';
import type { ServerContext } from '../context';

type CheckoutChanges = Pick<Checkout, 'status'> & Partial<Pick<Checkout, 'failure' | 'paidAt'>>;

/**
 * Compare-and-set: commits `runStep` and the changes that it returns only if the stored status is
 * still `checkout.status`. Returns the stored checkout, which another worker may have advanced.
 */
export function transitionCheckout(
  { firestore }: ServerContext,
  checkout: Checkout,
  runStep: (transaction: Transaction) => Promise<CheckoutChanges> | CheckoutChanges,
): Promise<Checkout> {
  const reference = getCheckoutCollection(firestore).doc(checkout.id);
  return firestore.runTransaction(async (transaction) => {
    const storedCheckout = (await transaction.get(reference)).data();
    if (!storedCheckout) throw new Error(`Checkout ${checkout.id} does not exist.`);
    if (storedCheckout.status !== checkout.status) return storedCheckout;

    const changes = await runStep(transaction);
    transaction.update(reference, changes);
    return { ...storedCheckout, ...changes };
  });
}

export function abortCheckout(
  context: ServerContext,
  checkout: Checkout,
  failure: CheckoutFailure,
): Promise<Checkout> {
  return transitionCheckout(context, checkout, () => ({ status: 'voiding', failure }));
}
