import dayjs from 'dayjs';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { ProductType } from '@/domain/product';
import type { Slot } from '@/domain/slot';
import { isProductCached } from '@/services/account/cachedProducts';
import { queryKeys } from '@/services/account/queryKeys';
import type { LiveSource } from '@/services/LiveSource';
import { applySlotWrite } from '@/services/write-queue/applyProductWrites';

import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';

const watchNothing: LiveSource<Slot[]> = () => () => undefined;

/** A booking's upcoming slots, earliest first, with the queued writes applied. */
export function useSlots(productId: string, type: ProductType): LiveQuery<Slot[]> {
  const { slotsRepository } = useServices().backend;
  const { userId, writeQueue, queryClient } = useSession();
  const [openedAt] = useState(() => new Date());
  const writes = useStore(
    writeQueue.store,
    useShallow(({ entries }) =>
      entries.flatMap(({ write }) =>
        write.type === 'changeSlots' && write.productId === productId ? [write] : [],
      ),
    ),
  );

  // Firestore shares one download between equal queries, such as the form's and the list's.
  const since = dayjs(openedAt).startOf('day').toDate();
  const isBooking = type === 'booking';
  const query = useLiveQuery({
    queryKey: queryKeys.slots(productId),
    source: isBooking ? slotsRepository.watchSlots(productId, since) : watchNothing,
    sourceVersion: Number(isBooking),
  });
  // A product that has not reached the server has only the slots that are queued.
  const storedSlots = query.data ?? (isProductCached(queryClient, productId) ? undefined : []);
  if (storedSlots === undefined) return query;

  const slots = writes.reduce((list, write) => applySlotWrite(list, write, userId), storedSlots);
  return { ...query, data: slots.filter(({ startsAt }) => startsAt > openedAt) };
}
