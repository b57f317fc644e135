import type { Settlement } from '@/domain/settlement';

import { getSettlementCollections } from './collections';
import type { ServerContext } from '../context';

/** Oldest first: without `orderBy`, results follow the id, which ends with the period. */
export async function listPendingSettlements(
  { firestore }: ServerContext,
  sellerId: string,
): Promise<Settlement[]> {
  const { docs } = await getSettlementCollections(firestore)
    .settlements.where('sellerId', '==', sellerId)
    .where('status', '==', 'pending')
    .get();
  return docs.map((snapshot) => snapshot.data());
}
