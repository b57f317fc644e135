import { getBillingKeyDeletionCollection, getMembershipCollection } from './collections';
import { startRenewal } from './startRenewal';
import { completeCheckout } from '../checkout/completeCheckout';
import type { ServerContext } from '../context';
import { processDocuments } from '../firestore/processDocuments';

function chargeDueMemberships(context: ServerContext): Promise<Error[]> {
  const query = getMembershipCollection(context.firestore)
    .where('nextChargeAt', '<=', context.clock.getCurrentTime())
    .orderBy('nextChargeAt');
  return processDocuments(query, async ({ id }) => {
    const checkoutId = await startRenewal(context, id);
    if (checkoutId !== null) await completeCheckout(context, checkoutId);
  });
}

function deleteBillingKeys({ firestore, paymentGateway }: ServerContext): Promise<Error[]> {
  return processDocuments(getBillingKeyDeletionCollection(firestore), async (snapshot) => {
    await paymentGateway.deleteBillingKey(snapshot.data().billingKey);
    await snapshot.ref.delete();
  });
}

/**
 * Charges or ends every membership that is due, and deletes the billing keys of those that have
 * ended. It is safe to repeat, and to run concurrently. One failure does not stop the rest.
 */
export async function renewMemberships(context: ServerContext): Promise<void> {
  const errors = [...(await chargeDueMemberships(context)), ...(await deleteBillingKeys(context))];
  if (errors.length > 0) {
    throw new AggregateError(errors, `renewMemberships failed for ${errors.length} documents.`);
  }
}
