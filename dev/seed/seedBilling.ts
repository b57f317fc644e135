import type { ServerContext } from '@/functions/src/context';

import { accounts } from './accounts';
import { backdateContext } from './seedContext';
import { purchaseInFakeStore } from '../fakes/billing/server/purchaseInFakeStore';

/** Less than a month, so that the first period is still running. */
export const SUBSCRIPTION_AGE_DAYS = 18;
const TOP_UP_AGE_DAYS = 6;

/** Call it after the sales that are older than `SUBSCRIPTION_AGE_DAYS`, which pay the Free rate. */
export async function seedBilling(context: ServerContext): Promise<void> {
  const { userId } = accounts.mira;
  const subscriptionContext = backdateContext(context, SUBSCRIPTION_AGE_DAYS);
  await purchaseInFakeStore(subscriptionContext, userId, 'basic_monthly');
  await purchaseInFakeStore(backdateContext(context, TOP_UP_AGE_DAYS), userId, 'ad_credit_30000');
}
