import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/ko';
import utc from 'dayjs/plugin/utc';

import type { Language } from './language';

dayjs.extend(utc);

/** Asia/Seoul has no daylight saving time, so a fixed offset is exact. */
const SEOUL_OFFSET_HOURS = 9;

const DATE_FORMATS: Record<Language, string> = { en: 'D MMM YYYY', ko: 'YYYY[년] M[월] D[일]' };
const DAY_FORMATS: Record<Language, string> = { en: 'D MMM', ko: 'M[월] D[일]' };
const WEEKDAY_FORMATS: Record<Language, string> = { en: 'dddd D MMMM', ko: 'M[월] D[일] dddd' };
const WEEKDAY_YEAR_FORMATS: Record<Language, string> = {
  en: 'dddd D MMMM YYYY',
  ko: 'YYYY[년] M[월] D[일] dddd',
};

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

/** In the device's time zone. The year is omitted only if it is that of `now`. */
export function formatLocalDate(date: Date, language: Language, now: Date): string {
  return dayjs(date).format(
    (dayjs(date).isSame(now, 'year') ? DAY_FORMATS : DATE_FORMATS)[language],
  );
}

/** "Saturday 16 January". The year is omitted only if it is that of `now`. */
export function formatSeoulWeekday(date: Date, language: Language, now?: Date): string {
  const seoulTime = shiftToSeoul(date).locale(language);
  const isCurrentYear = now && seoulTime.isSame(shiftToSeoul(now), 'year');
  return seoulTime.format((isCurrentYear ? WEEKDAY_FORMATS : WEEKDAY_YEAR_FORMATS)[language]);
}

/** "10:00–10:50" */
export function formatSeoulTimeRange(startsAt: Date, minutes: number): string {
  const endsAt = dayjs(startsAt).add(minutes, 'minute').toDate();
  return `${formatSeoulTime(startsAt)}–${formatSeoulTime(endsAt)}`;
}

/** Returns the day of `date` in Seoul, as `YYYY-MM-DD`. */
export function getSeoulIsoDate(date: Date): string {
  return formatInSeoul(date, 'YYYY-MM-DD');
}

/** Returns the instants at which the day `isoDate` starts in Seoul, and the next day does. */
export function getSeoulDayRange(isoDate: string): { start: Date; end: Date } {
  const midnight = dayjs.utc(isoDate);
  return { start: shiftFromSeoul(midnight), end: shiftFromSeoul(midnight.add(1, 'day')) };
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
