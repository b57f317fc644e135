import { consumeStoreRateLimit } from './consumeStoreRateLimit';
import { isSubscribedPlan } from './planUpdates';
import { verifyPlan } from './verifyPlan';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

export async function syncPlan(context: UserContext): Promise<void> {
  const plan = (await getCollections(context.firestore).plans.doc(context.userId).get()).data();
  if (!isSubscribedPlan(plan)) return;
  await consumeStoreRateLimit(context);
  await verifyPlan(context, plan);
}
