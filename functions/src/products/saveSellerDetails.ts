import type { ActionInput } from '@/domain/actions';

import type { UserContext } from '../context';
import { getSellerDetailsCollection } from './collections';
import { getCallerPage } from './productChecks';
import { markPageChanged } from '../pages/markPageChanged';

export async function saveSellerDetails(
  context: UserContext,
  details: ActionInput<'saveSellerDetails'>,
): Promise<void> {
  const { firestore, userId } = context;
  await firestore.runTransaction(async (transaction) => {
    await getCallerPage(context, transaction);
    transaction.set(getSellerDetailsCollection(firestore).doc(userId), details);
    markPageChanged(firestore, transaction, userId);
  });
}
