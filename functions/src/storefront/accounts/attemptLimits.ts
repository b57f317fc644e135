import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';

import { consumeRateLimit } from '../consumeRateLimit';
import { getClientAddress } from '../getClientAddress';
import type { RequestContext } from '../StorefrontEnv';

async function countAttempt(c: RequestContext, key: string, maxPerMinute: number): Promise<void> {
  if (!(await consumeRateLimit(c.var.server, key, maxPerMinute))) {
    throw new ActionError('rate-limited', `More than ${maxPerMinute} attempts in one minute.`);
  }
}

export function countClientSignIn(c: RequestContext): Promise<void> {
  const key = `sign-in-client:${getClientAddress(c)}`;
  return countAttempt(c, key, limits.maxWebSignInsPerClientPerMinute);
}

/**
 * Each client keeps a few reserved attempts when the limit of `email` is exhausted, so that
 * another client's attempts cannot lock the owner out.
 */
export async function countPasswordSignIn(c: RequestContext, email: string): Promise<void> {
  await countClientSignIn(c);
  const { server } = c.var;
  const reservedKey = `sign-in-reserved:${getClientAddress(c)}:${email}`;
  const [isWithinAccountLimit, isReservedAttempt] = await Promise.all([
    consumeRateLimit(server, `sign-in:${email}`, limits.maxWebSignInsPerMinute),
    consumeRateLimit(server, reservedKey, limits.reservedWebSignInsPerClientPerMinute),
  ]);
  if (!isWithinAccountLimit && !isReservedAttempt) {
    throw new ActionError('rate-limited', 'The account exceeded maxWebSignInsPerMinute.');
  }
}

export function countSignUp(c: RequestContext): Promise<void> {
  return countAttempt(c, `sign-up:${getClientAddress(c)}`, limits.maxWebSignInsPerMinute);
}

export async function countPasswordReset(c: RequestContext, email: string): Promise<void> {
  const clientKey = `password-reset-client:${getClientAddress(c)}`;
  await countAttempt(c, clientKey, limits.maxPasswordResetsPerClientPerMinute);
  await countAttempt(c, `password-reset:${email}`, limits.maxPasswordResetsPerMinute);
}
