import { EMPTY_SELECTION, type Selection, type SlotTime } from '@/domain/order';

const SLOT_PARAMETER_PATTERN = /^([A-Za-z0-9][\w-]{0,255})\.(\d{1,14})\.(\d{1,4})$/;

/** Includes the time that the buyer saw, so that checkout can tell when the slot has moved. */
export function formatSlotParameter(slotId: string, { startsAt, minutes }: SlotTime): string {
  return `${slotId}.${startsAt.getTime()}.${minutes}`;
}

export function parseSlotParameter(parameter = ''): Selection {
  const [, slotId, startTime, minutes] = SLOT_PARAMETER_PATTERN.exec(parameter) ?? [];
  if (slotId === undefined) return EMPTY_SELECTION;
  const slotTime = { startsAt: new Date(Number(startTime)), minutes: Number(minutes) };
  return { ...EMPTY_SELECTION, slotId, slotTime };
}
