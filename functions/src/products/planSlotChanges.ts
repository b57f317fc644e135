import { isSlotChangeAllowed, type Slot, type SlotChanges, type SlotDraft } from '@/domain/slot';

interface SlotWrite {
  slotId: string;
  /** `undefined` for a new slot. */
  storedSlot: Slot | undefined;
  /** `null` deletes the slot. */
  draft: SlotDraft | null;
}

function isSlotUnchanged(slot: Slot, draft: SlotDraft | null): boolean {
  return (
    draft?.startsAt.getTime() === slot.startsAt.getTime() &&
    draft.minutes === slot.minutes &&
    draft.capacity === slot.capacity
  );
}

/**
 * Sorts `changes` into those to write and those that a booking forbids. It omits a replay, and a
 * queued change that time has made pointless: a new slot in the past, or a booked one that is over.
 */
export function planSlotChanges(storedSlots: Slot[], changes: SlotChanges, now: Date) {
  const slotsById = new Map(storedSlots.map((slot) => [slot.id, slot]));
  const isFuture = (slot?: SlotDraft | null) => !!slot && slot.startsAt > now;
  const writes: SlotWrite[] = [];
  const refusedSlotIds: string[] = [];

  for (const [slotId, draft] of Object.entries(changes)) {
    const storedSlot = slotsById.get(slotId);
    const isNeeded = storedSlot ? !isSlotUnchanged(storedSlot, draft) : isFuture(draft);
    if (!isNeeded) continue;
    if (!storedSlot || isSlotChangeAllowed(storedSlot, draft)) {
      writes.push({ slotId, storedSlot, draft });
    } else if (isFuture(storedSlot)) {
      refusedSlotIds.push(slotId);
    }
  }

  const futureCountChange =
    writes.filter(({ draft }) => isFuture(draft)).length -
    writes.filter(({ storedSlot }) => isFuture(storedSlot)).length;
  return { writes, refusedSlotIds, futureCountChange };
}
