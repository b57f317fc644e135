import { getDeletionCollection } from './collections';
import { finalizeDeletion } from './deletionState';
import { eraseAccountData } from './eraseAccountData';
import { forEachDocument } from './forEachDocument';
import { deleteAuthAccount } from './steps/deleteAuthAccount';
import type { ServerContext } from '../../context';

/** Longer than an action's timeout, so that none that began before `deletedAt` can still write. */
const MIN_DELETION_AGE_MS = 2 * 60_000;

/** Runs every step of each deletion once more, and then removes it from `accountDeletions`. */
export function finishAccountDeletions(serverContext: ServerContext): Promise<void> {
  const { firestore, clock } = serverContext;
  const latestStart = new Date(clock.getCurrentTime().getTime() - MIN_DELETION_AGE_MS);
  const dueDeletions = getDeletionCollection(firestore)
    .where('startedAt', '<=', latestStart)
    .orderBy('startedAt');

  return forEachDocument(dueDeletions, async (snapshot) => {
    const context = { ...serverContext, userId: snapshot.id };
    if (!(await finalizeDeletion(context, snapshot.data().startedAt))) return;
    await deleteAuthAccount(context);
    await eraseAccountData(context);
    await snapshot.ref.delete();
  });
}
