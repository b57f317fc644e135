import { sendAcknowledgement } from './acknowledgements';
import { getBillingCollections } from './collections';
import { isSubscribedPlan } from './planUpdates';
import { verifyPlan } from './verifyPlan';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { processDocuments } from '../firestore/processDocuments';

/** Verifies the plans that are due, and retries acknowledgements. What fails stays due. */
export async function reconcileBilling(context: ServerContext): Promise<void> {
  const { firestore, clock } = context;
  const duePlans = getCollections(firestore)
    .plans.where('subscription.nextCheckAt', '<=', clock.getCurrentTime())
    .orderBy('subscription.nextCheckAt');

  const planErrors = await processDocuments(duePlans, async (snapshot) => {
    const plan = snapshot.data();
    if (isSubscribedPlan(plan)) await verifyPlan(context, plan);
  });
  const acknowledgementErrors = await processDocuments(
    getBillingCollections(firestore).acknowledgements,
    (snapshot) => sendAcknowledgement(context, snapshot),
  );

  const errors = [...planErrors, ...acknowledgementErrors];
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} store checks failed.`);
}
