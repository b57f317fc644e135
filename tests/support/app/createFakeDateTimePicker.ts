import type { DateTimePicker } from '@/services/DateTimePicker';

type FakeDateTimePicker = DateTimePicker & {
  /** Sets the result of the next press of a `DateTimeField`. With nothing queued, the user cancels. */
  queueDate(date: Date): void;
};

export function createFakeDateTimePicker(): FakeDateTimePicker {
  const queuedDates: Date[] = [];

  return {
    presentation: 'dialog',
    queueDate: (date) => void queuedDates.push(date),
    pickDateTime: () => Promise.resolve(queuedDates.shift() ?? null),
  };
}
