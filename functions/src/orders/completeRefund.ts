import * as logger from 'firebase-functions/logger';

import { recordRefund } from './recordRefund';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';
import { deleteOrderStampedCopies } from '../stamps/deleteStampedCopies';

async function clearRefund({ firestore }: ServerContext, orderId: string): Promise<void> {
  const reference = getCollections(firestore).orders.doc(orderId);
  await firestore.runTransaction(async (transaction) => {
    const { refund } = await getDocument(transaction, reference);
    if (refund?.status === 'pending') transaction.update(reference, { refund: null });
  });
}

/** Calls the gateway for a `pending` refund. It is safe to repeat, and to run concurrently. */
export async function completeRefund(
  context: ServerContext,
  orderId: string,
): Promise<'completed' | 'refused'> {
  if ((await context.paymentGateway.refundPayment(orderId)) === 'refused') {
    await clearRefund(context, orderId);
    return 'refused';
  }
  await recordRefund(context, orderId);
  // No link to a remaining copy can be signed, and `deleteIdleStampedCopies` deletes it later.
  await deleteOrderStampedCopies(context, orderId).catch((error: unknown) =>
    logger.warn(`The stamped copies of order ${orderId} were not deleted.`, error),
  );
  return 'completed';
}
