import { useServices } from '@/contexts/services';
import type { Order } from '@/domain/order';
import { getSlotAvailability, type Slot } from '@/domain/slot';
import { queryKeys } from '@/services/account/queryKeys';

import { useCurrentTime } from '../library/useCurrentTime';
import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';

/** The minimum notice binds buyers, not the seller. */
const SELLER_NOTICE_MINUTES = 0;

/** The slots to which the seller can move `order`, earliest first. Queued slots are not included. */
export function useFreeSlots({ productId, slotId }: Order): LiveQuery<Slot[]> {
  const { slotsRepository } = useServices().backend;
  const now = useCurrentTime();
  const query = useLiveQuery({
    queryKey: queryKeys.slots(productId),
    source: slotsRepository.watchSlots(productId, now),
  });
  const isFree = (slot: Slot) =>
    slot.id !== slotId && getSlotAvailability(slot, SELLER_NOTICE_MINUTES, now) === 'open';

  return { ...query, data: query.data?.filter(isFree) };
}
