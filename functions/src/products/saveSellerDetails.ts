import type { ActionInput } from '@/domain/actions';

import type { UserContext } from '../context';
import { getSellerDetailsCollection } from './collections';

export async function saveSellerDetails(
  { firestore, userId }: UserContext,
  details: ActionInput<'saveSellerDetails'>,
): Promise<void> {
  await getSellerDetailsCollection(firestore).doc(userId).set(details);
}
