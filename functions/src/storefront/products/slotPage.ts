import type { PublishedProduct } from '@/domain/product';
import { getSlotAvailability, type Slot, type SlotDay } from '@/domain/slot';

export interface SlotPage {
  days: SlotDay[];
  /** The day that the visitor asked for, as `YYYY-MM-DD`. */
  fromDate: string | undefined;
  /** The first day of the next page, if there is one. */
  nextDate: string | undefined;
  now: Date;
}

export function isSlotOpen(slot: Slot, { noticeMinutes }: PublishedProduct, now: Date): boolean {
  return getSlotAvailability(slot, noticeMinutes, now) === 'open';
}

export function hasOpenSlot({ days, now }: SlotPage, product: PublishedProduct): boolean {
  return days.some(({ slots }) => slots.some((slot) => isSlotOpen(slot, product, now)));
}

/** Returns the length of the page's slots, if they all have the same. */
export function getCommonMinutes({ days }: SlotPage): number | undefined {
  const lengths = new Set(days.flatMap(({ slots }) => slots.map(({ minutes }) => minutes)));
  return lengths.size === 1 ? [...lengths][0] : undefined;
}
