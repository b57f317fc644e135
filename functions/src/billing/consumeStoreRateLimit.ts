import { ActionError } from '@/domain/errors';

import type { UserContext } from '../context';
import { consumeRateLimit } from '../storefront/consumeRateLimit';

const MAX_STORE_ACTIONS_PER_MINUTE = 30;

/** The stores' request quotas are per app, so one account must not be able to exhaust them. */
export async function consumeStoreRateLimit(context: UserContext): Promise<void> {
  const { userId } = context;
  if (await consumeRateLimit(context, `store:${userId}`, MAX_STORE_ACTIONS_PER_MINUTE)) return;
  throw new ActionError(
    'rate-limited',
    `User ${userId} exceeded ${MAX_STORE_ACTIONS_PER_MINUTE} store actions per minute.`,
  );
}
