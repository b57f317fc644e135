import * as z from 'zod';

import { shiftFromSeoul, shiftToSeoul } from '@/domain/dates';
import { type Slot, type SlotDraft, slotDraftSchema } from '@/domain/slot';
import { expandWeeklySeries } from '@/domain/weeklySeries';

const numberInputSchema = z.string().normalize('NFKC').transform(Number);

/** Converts a slot's length and capacity as typed. */
export const slotSizeSchema = z.object({
  minutes: numberInputSchema.pipe(slotDraftSchema.shape.minutes),
  capacity: numberInputSchema.pipe(slotDraftSchema.shape.capacity),
});

export function getSlotValues({ startsAt, minutes, capacity }: SlotDraft) {
  return { startsAt, minutes: String(minutes), capacity: String(capacity) };
}

/** Suggests the last slot again a day later, or otherwise one hour tomorrow at 10:00. */
export function suggestSlot(slots: Slot[], now: Date): SlotDraft {
  const today = shiftFromSeoul(shiftToSeoul(now).startOf('day').hour(10));
  const { startsAt = today, minutes = 60, capacity = 1 } = slots.at(-1) ?? {};
  return { startsAt: shiftFromSeoul(shiftToSeoul(startsAt).add(1, 'day')), minutes, capacity };
}

export function hasSlotAt(slots: Slot[], startsAt: Date): boolean {
  return slots.some((slot) => slot.startsAt.getTime() === startsAt.getTime());
}

interface SeriesValues {
  weekdays: number[];
  /** Only its day counts. */
  firstDay: Date;
  /** Only its time of day counts. */
  startsAt: Date;
  weekCount: number;
}

/** Returns the future start times of the series that `slots` does not have yet. */
export function planSeries(values: SeriesValues, slots: Slot[], now: Date) {
  const { weekdays, firstDay, startsAt, weekCount } = values;
  const minuteOfDay = shiftToSeoul(startsAt).hour() * 60 + shiftToSeoul(startsAt).minute();
  const beforeFirstDay = shiftFromSeoul(shiftToSeoul(firstDay).startOf('day').subtract(1, 'ms'));
  const from = beforeFirstDay > now ? beforeFirstDay : now;
  const allStartTimes = expandWeeklySeries({ weekdays, minuteOfDay, weekCount }, from);
  const startTimes = allStartTimes.filter((startTime) => !hasSlotAt(slots, startTime));
  return { startTimes, skippedCount: allStartTimes.length - startTimes.length };
}
