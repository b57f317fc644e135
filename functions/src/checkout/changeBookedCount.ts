import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getSlotReference } from './collections';

/** Does nothing for a purchase without a slot. */
export function changeBookedCount(
  firestore: Firestore,
  transaction: Transaction,
  { productId, slotId }: { productId: string; slotId: string | null },
  delta: 1 | -1,
): void {
  if (slotId === null) return;
  transaction.update(getSlotReference(firestore, productId, slotId), {
    booked: FieldValue.increment(delta),
  });
}
