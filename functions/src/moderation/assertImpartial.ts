import { ActionError } from '@/domain/errors';

import type { UserContext } from '../context';

/** Staff do not decide on their own page, products or messages. */
export function assertImpartial({ userId }: UserContext, subjectUserId: string): void {
  if (userId === subjectUserId) {
    throw new ActionError('own-case', `Staff member ${userId} is the subject of this decision.`);
  }
}
