import { endPlan, isSameSubscription, isSubscribedPlan, type SubscribedPlan } from './planUpdates';
import { saveSubscription } from './saveSubscription';
import { verifyReceipt } from './verifyReceipt';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';

/** Stores what the store now says about `plan`. Rejects, and changes nothing, without an answer. */
export async function verifyPlan(
  context: ServerContext,
  plan: SubscribedPlan,
  timeoutMs?: number,
): Promise<void> {
  const { firestore, clock } = context;
  const { userId } = plan;
  const verifiedAt = clock.getCurrentTime();
  const request = { userId, receipt: plan.subscription.receipt, verifiedAt };
  const verification = await verifyReceipt(context, request, timeoutMs);
  if (verification.kind === 'subscription') {
    await saveSubscription(context, request, verification);
    return;
  }

  const planReference = getCollections(firestore).plans.doc(userId);
  await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(planReference)).data();
    if (!isSubscribedPlan(current) || !isSameSubscription(current, plan)) return;
    if (current.subscription.verifiedAt > verifiedAt) return;
    // A subscription that moved to another account ends now. An unknown one keeps its paid period.
    const endsAt = verification.kind === 'other-account' ? verifiedAt : current.renewsAt;
    transaction.set(planReference, endPlan(current, endsAt, verifiedAt));
  });
}
