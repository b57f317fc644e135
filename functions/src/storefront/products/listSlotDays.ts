import { getSeoulDayRange, getSeoulIsoDate } from '@/domain/dates';
import type { PublishedProduct } from '@/domain/product';
import { groupSlotsByDay } from '@/domain/slot';

import type { SlotPage } from './slotPage';
import type { ServerContext } from '../../context';
import { getProductSubcollections } from '../../products/collections';

/** A page ends with the day of this slot, so it never splits a day. */
const PAGE_SLOT_COUNT = 30;

/** Reads one page of the slots that are beyond the minimum notice, full ones included. */
export async function listSlotDays(
  { firestore, clock }: ServerContext,
  product: PublishedProduct,
  fromDate: string | undefined,
): Promise<SlotPage> {
  const now = clock.getCurrentTime();
  const closedUntil = new Date(now.getTime() + product.noticeMinutes * 60_000);
  const dayStart = fromDate && getSeoulDayRange(fromDate).start;
  const query = getProductSubcollections(firestore, product.id).slots.orderBy('startsAt');
  const pageQuery =
    dayStart && dayStart > closedUntil ? query.startAt(dayStart) : query.startAfter(closedUntil);

  const { docs } = await pageQuery.limit(PAGE_SLOT_COUNT).get();
  const slots = docs.map((snapshot) => snapshot.data());
  const lastSnapshot = docs[PAGE_SLOT_COUNT - 1];
  if (!lastSnapshot) return { days: groupSlotsByDay(slots), fromDate, nextDate: undefined, now };

  const dayEnd = getSeoulDayRange(getSeoulIsoDate(lastSnapshot.data().startsAt)).end;
  const [restOfDay, laterSlots] = await Promise.all([
    query.where('startsAt', '<', dayEnd).startAfter(lastSnapshot).get(),
    query.startAt(dayEnd).limit(1).get(),
  ]);
  const nextSlot = laterSlots.docs[0]?.data();
  return {
    days: groupSlotsByDay([...slots, ...restOfDay.docs.map((snapshot) => snapshot.data())]),
    fromDate,
    nextDate: nextSlot && getSeoulIsoDate(nextSlot.startsAt),
    now,
  };
}
