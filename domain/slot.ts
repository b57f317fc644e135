import * as z from 'zod';

import { getSeoulIsoDate } from './dates';
import { documentIdSchema, timestampSchema } from './documents';
import { limits } from './limits';
import { failWith } from './validation';

/** What a creator sets. */
export const slotDraftSchema = z.object({
  startsAt: timestampSchema,
  minutes: z
    .int(failWith('slot-length'))
    .min(limits.minSlotMinutes, failWith('slot-length'))
    .max(limits.maxSlotMinutes, failWith('slot-length')),
  capacity: z
    .int(failWith('slot-capacity'))
    .min(1, failWith('slot-capacity'))
    .max(limits.maxSlotCapacity, failWith('slot-capacity')),
});
export type SlotDraft = z.infer<typeof slotDraftSchema>;

/** By slot id, which the client generates: the slot to create or replace, or `null` to delete it. */
export const slotChangesSchema = z.record(documentIdSchema, slotDraftSchema.nullable());
export type SlotChanges = z.infer<typeof slotChangesSchema>;

/** `products/{productId}/slots/{id}`. `booked` counts orders and payments being captured. */
export const slotSchema = slotDraftSchema.extend({
  id: z.string(),
  productId: z.string(),
  ownerId: z.string(),
  booked: z.int(),
});
export type Slot = z.infer<typeof slotSchema>;

/** A slot that is `closed` is past or within the minimum notice, and buyers do not see it. */
export function getSlotAvailability(slot: Slot, noticeMinutes: number, now: Date) {
  if (slot.startsAt.getTime() - noticeMinutes * 60_000 <= now.getTime()) return 'closed';
  return slot.booked < slot.capacity ? 'open' : 'full';
}

/** A booked slot cannot be deleted (`draft` is `null`), moved, or shrunk below its bookings. */
export function isSlotChangeAllowed(slot: Slot, draft: SlotDraft | null): boolean {
  if (slot.booked === 0) return true;
  return (
    draft !== null &&
    draft.startsAt.getTime() === slot.startsAt.getTime() &&
    draft.minutes === slot.minutes &&
    draft.capacity >= slot.booked
  );
}

export interface SlotDay {
  /** The start of the day's first slot. */
  date: Date;
  slots: Slot[];
}

/** Groups by the day in Seoul, and keeps the order of `slots`. */
export function groupSlotsByDay(slots: Slot[]): SlotDay[] {
  const days = new Map<string, SlotDay>();
  for (const slot of slots) {
    const isoDate = getSeoulIsoDate(slot.startsAt);
    const day = days.get(isoDate) ?? { date: slot.startsAt, slots: [] };
    day.slots.push(slot);
    days.set(isoDate, day);
  }
  return [...days.values()];
}
