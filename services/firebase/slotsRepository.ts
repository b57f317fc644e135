import { collection, type Firestore, orderBy, query, where } from 'firebase/firestore';

import { slotSchema } from '@/domain/slot';

import { watchQuery } from './watchSnapshots';

export function createSlotsRepository(firestore: Firestore) {
  return {
    /** Watches the slots that start after `since`, earliest first. */
    watchSlots(productId: string, since: Date) {
      const slots = collection(firestore, 'products', productId, 'slots');
      return watchQuery(
        query(slots, where('startsAt', '>', since), orderBy('startsAt')),
        slotSchema,
      );
    },
  };
}
