import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { Language } from './language';

dayjs.extend(utc);

/** Asia/Seoul has no daylight saving time, so a fixed offset is exact. */
const SEOUL_OFFSET_HOURS = 9;

const DATE_FORMATS: Record<Language, string> = { en: 'D MMM YYYY', ko: 'YYYY[년] M[월] D[일]' };
const DAY_FORMATS: Record<Language, string> = { en: 'D MMM', ko: 'M[월] D[일]' };

/** Returns a UTC value whose calendar fields are those of `date` in Seoul. */
export function shiftToSeoul(date: Date): Dayjs {
  return dayjs.utc(date).add(SEOUL_OFFSET_HOURS, 'hour');
}

export function shiftFromSeoul(seoulTime: Dayjs): Date {
  return seoulTime.subtract(SEOUL_OFFSET_HOURS, 'hour').toDate();
}

function formatInSeoul(date: Date, format: string): string {
  return shiftToSeoul(date).format(format);
}

/** Keeps the day of the month in Seoul, or uses the last day of a shorter month. */
export function addSeoulMonths(date: Date, monthCount: number): Date {
  return shiftFromSeoul(shiftToSeoul(date).add(monthCount, 'month'));
}

export function formatSeoulDate(date: Date, language: Language): string {
  return formatInSeoul(date, DATE_FORMATS[language]);
}

export function formatSeoulDay(date: Date, language: Language): string {
  return formatInSeoul(date, DAY_FORMATS[language]);
}

export function formatSeoulTime(date: Date): string {
  return formatInSeoul(date, 'HH:mm');
}

export function formatSeoulDateTime(date: Date, language: Language): string {
  const separator = language === 'en' ? ', ' : ' ';
  return `${formatSeoulDate(date, language)}${separator}${formatSeoulTime(date)}`;
}

/** Returns the month in which `date` is settled, as `YYYY-MM`. */
export function getSettlementPeriod(date: Date): string {
  return formatInSeoul(date, 'YYYY-MM');
}
