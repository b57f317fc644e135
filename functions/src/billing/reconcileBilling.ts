import { sendAcknowledgement } from './acknowledgements';
import { getBillingCollections } from './collections';
import { isSubscribedPlan } from './planUpdates';
import { verifyPack } from './verifyPack';
import { verifyPlan } from './verifyPlan';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { processDocuments } from '../firestore/processDocuments';

/** Retries acknowledgements, and verifies the plans and packs that are due. What fails stays due. */
export async function reconcileBilling(context: ServerContext): Promise<void> {
  const { firestore, clock } = context;
  const now = clock.getCurrentTime();
  const { acknowledgements, packChecks } = getBillingCollections(firestore);
  const duePlans = getCollections(firestore)
    .plans.where('subscription.nextCheckAt', '<=', now)
    .orderBy('subscription.nextCheckAt');
  const duePacks = packChecks.where('nextCheckAt', '<=', now).orderBy('nextCheckAt');

  // Most urgent first, because a slow store can use up the job's timeout.
  const errors = [
    ...(await processDocuments(acknowledgements, (snapshot) =>
      sendAcknowledgement(context, snapshot),
    )),
    ...(await processDocuments(duePlans, async (snapshot) => {
      const plan = snapshot.data();
      if (isSubscribedPlan(plan)) await verifyPlan(context, plan);
    })),
    ...(await processDocuments(duePacks, (snapshot) => verifyPack(context, snapshot))),
  ];
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} store checks failed.`);
}
