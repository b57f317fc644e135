import dayjs from 'dayjs';

import { getSeoulDayRange, getSeoulIsoDate } from '@/domain/dates';
import { INSIGHT_DAY_COUNTS } from '@/domain/insights';
import { CLOSING_DELAY_HOURS } from '@/domain/settlementPeriods';

/** The longest range and the range before it. */
export const RETENTION_DAY_COUNT = 2 * Math.max(...INSIGHT_DAY_COUNTS);

/** Consecutive days in Seoul, as `YYYY-MM-DD`. Both ends are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

function addDays(isoDate: string, dayCount: number): string {
  return dayjs.utc(isoDate).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns the `dayCount` days that end with today, and the same number of days before them. */
export function getDateRanges(now: Date, dayCount: number) {
  const today = getSeoulIsoDate(now);
  const getRange = (lastDate: string) => ({ firstDate: addDays(lastDate, 1 - dayCount), lastDate });
  return { range: getRange(today), previousRange: getRange(addDays(today, -dayCount)) };
}

export function listIsoDates({ firstDate, lastDate }: DateRange): string[] {
  const length = dayjs.utc(lastDate).diff(dayjs.utc(firstDate), 'day') + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/** A closed day can no longer receive a sale, a refund or a count, so its figures can be stored. */
export function isDayClosed(isoDate: string, now: Date): boolean {
  return isoDate < getSeoulIsoDate(dayjs(now).subtract(CLOSING_DELAY_HOURS, 'hour').toDate());
}

/** Returns the time from which no range includes `isoDate`. */
export function getExpiryTime(isoDate: string): Date {
  return getSeoulDayRange(addDays(isoDate, RETENTION_DAY_COUNT)).start;
}
