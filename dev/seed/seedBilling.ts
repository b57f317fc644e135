import type { ServerContext } from '@/functions/src/context';

import { accounts } from './accounts';
import { backdateContext } from './seedContext';
import { purchaseInFakeStore } from '../fakes/billing/server/purchaseInFakeStore';

/** Older than every seeded sale. */
const SUBSCRIPTION_AGE_DAYS = 100;
const TOP_UP_AGE_DAYS = 6;

/** Must precede the sales, which take their commission rate from the plan. */
export async function seedBilling(context: ServerContext): Promise<void> {
  const { userId } = accounts.mira;
  const subscriptionContext = backdateContext(context, SUBSCRIPTION_AGE_DAYS);
  await purchaseInFakeStore(subscriptionContext, userId, 'basic_yearly');
  await purchaseInFakeStore(backdateContext(context, TOP_UP_AGE_DAYS), userId, 'ad_credit_30000');
}
