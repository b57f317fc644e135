import type { ActionInput, ActionOutput } from '@/domain/actions';
import { isPlanProductId, type Store } from '@/domain/billing';
import { ActionError } from '@/domain/errors';
import { getActiveTier } from '@/domain/plan';

import { getAccountToken } from './getAccountToken';
import { refreshPlan } from './refreshPlan';
import { getPurchaseVerifier } from './verifyReceipt';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

/** Neither store knows of the other's subscription, so the account would be charged by both. */
async function assertNoPlanInOtherStore(context: UserContext, store: Store): Promise<void> {
  const { firestore, clock, userId } = context;
  await refreshPlan(context, userId);
  const plan = (await getCollections(firestore).plans.doc(userId).get()).data();
  if (!plan?.subscription || plan.source === store) return;
  if (getActiveTier(plan, clock.getCurrentTime()) === 'free') return;
  throw new ActionError('plan-in-other-store', `User ${userId} subscribes in ${plan.source}.`);
}

export async function preparePurchase(
  context: UserContext,
  { store, productId }: ActionInput<'preparePurchase'>,
): Promise<ActionOutput<'preparePurchase'>> {
  // Throws if the store is not configured.
  getPurchaseVerifier(context, store);
  if (isPlanProductId(productId)) await assertNoPlanInOtherStore(context, store);
  return { accountToken: getAccountToken(context.userId) };
}
