import * as logger from 'firebase-functions/logger';

import { isDeletionBlocked } from '@/domain/accountDeletion';
import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import { assertRecentSignIn } from './assertRecentSignIn';
import type { DeletionContext } from './DeletionContext';
import { finalizeDeletion, startDeletion } from './deletionState';
import { findDeletionBlockers } from './findDeletionBlockers';
import { revokeAppleToken } from './revokeAppleToken';
import { deleteAuthAccount } from './steps/deleteAuthAccount';
import { deletePage } from './steps/deletePage';

type DeletionRequest = ActionInput<'deleteAccount'> & { client: 'app' | 'web' };

/**
 * Makes the deletion final, and does what the user can check at once. `eraseAccountData` does the
 * rest. A final deletion never fails, because `finishAccountDeletions` repeats every step.
 */
export async function deleteAccount(
  context: DeletionContext,
  { idToken, appleCode, client }: DeletionRequest,
): Promise<void> {
  const { userId } = context;
  await assertRecentSignIn(context, idToken);
  // `finalizeDeletion` checks again. This check keeps a blocked account from getting `deletedAt`.
  const isBlocked = isDeletionBlocked(await findDeletionBlockers(context));
  if (isBlocked || !(await finalizeDeletion(context, await startDeletion(context)))) {
    throw new ActionError('deletion-blocked', `User ${userId} has a balance or an open order.`);
  }

  // The revocation needs the Auth account, and cannot be retried: a code is valid once.
  if (appleCode !== null) {
    await revokeAppleToken(context, { idToken, appleCode, client }).catch((error: unknown) =>
      logger.error(`The Apple token of user ${userId} was not revoked.`, error),
    );
  }
  await Promise.all([deleteAuthAccount(context), deletePage(context)]).catch((error: unknown) =>
    logger.error(`A deletion step of user ${userId} failed, and is left to the job.`, error),
  );
}
