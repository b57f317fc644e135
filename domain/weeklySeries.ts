import { shiftFromSeoul, shiftToSeoul } from './dates';

/** Days and times are those of Korea, whatever the time zone of the device. */
export interface WeeklySeries {
  /** 0 is Sunday and 6 is Saturday. */
  weekdays: readonly number[];
  /** The start time, in minutes after midnight. */
  minuteOfDay: number;
  weekCount: number;
}

/** Returns the next `weekCount` start times after `from` of each weekday, earliest first. */
export function expandWeeklySeries(
  { weekdays, minuteOfDay, weekCount }: WeeklySeries,
  from: Date,
): Date[] {
  const seoulFrom = shiftToSeoul(from);
  const sameDayStart = seoulFrom.startOf('day').add(minuteOfDay, 'minute');
  const firstStart = sameDayStart.isAfter(seoulFrom) ? sameDayStart : sameDayStart.add(1, 'day');

  return Array.from({ length: weekCount * 7 }, (_, dayIndex) => firstStart.add(dayIndex, 'day'))
    .filter((start) => weekdays.includes(start.day()))
    .map(shiftFromSeoul);
}
