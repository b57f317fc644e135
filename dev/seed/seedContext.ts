import type { ActionInput, ActionName, ActionOutput } from '@/domain/actions';
import { runAction } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';

import type { SeedUser } from './accounts';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1_000;

/** Returns `context` with a clock that runs `daysAgo` days behind the system clock. */
export function backdateContext(context: ServerContext, daysAgo: number): ServerContext {
  return { ...context, clock: { getCurrentTime: () => getTimeInDays(-daysAgo) } };
}

export function getTimeInDays(dayCount: number): Date {
  return new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY);
}

export function runActionAs<Name extends ActionName>(
  context: ServerContext,
  user: SeedUser,
  action: Name,
  input: ActionInput<Name>,
): Promise<ActionOutput<Name>> {
  return runAction(context, user, { action, input });
}
