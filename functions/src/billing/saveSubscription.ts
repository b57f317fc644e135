import { queueAcknowledgement } from './acknowledgements';
import { getBillingCollections, getPurchaseKey } from './collections';
import { deferEarlyRenewal } from './deferEarlyRenewal';
import { createPlan, endPlan, shouldReplacePlan, type StoreRequest } from './planUpdates';
import type { VerifiedSubscription } from '../adapters/PurchaseVerifier';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';

/** Stores the subscription unless the account has a newer plan. Returns whether it is active. */
export function saveSubscription(
  { firestore }: ServerContext,
  request: StoreRequest,
  subscription: VerifiedSubscription,
): Promise<boolean> {
  const { userId, receipt, verifiedAt } = request;
  const planReference = getCollections(firestore).plans.doc(userId);
  const getReplacementReference = (subscriptionId: string) =>
    getBillingCollections(firestore).replacements.doc(
      getPurchaseKey(receipt.store, subscriptionId),
    );

  return firestore.runTransaction(async (transaction) => {
    const currentPlan = (await transaction.get(planReference)).data();
    const replacement = (await transaction.get(getReplacementReference(subscription.id))).data();
    const storePlan = deferEarlyRenewal(
      currentPlan,
      createPlan(request, subscription),
      subscription.productId,
    );
    const plan = replacement ? endPlan(storePlan, replacement.replacedAt, verifiedAt) : storePlan;
    const isActive = plan.renewsAt > verifiedAt;
    const { replacedId, purchasedAt } = subscription;

    const replacesCurrent = replacedId !== null && replacedId === currentPlan?.subscription?.id;
    if (replacesCurrent || shouldReplacePlan(currentPlan, plan))
      transaction.set(planReference, plan);
    if (replacedId)
      transaction.set(getReplacementReference(replacedId), { replacedAt: purchasedAt });
    if (isActive) queueAcknowledgement(firestore, transaction, receipt, subscription);
    return isActive;
  });
}
