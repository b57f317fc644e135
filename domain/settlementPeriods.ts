import dayjs from 'dayjs';

import { getSettlementPeriod } from './dates';
import type { Language } from './language';

/** A sale or a refund that was dated in the last moment of a month commits within this delay. */
export const CLOSING_DELAY_HOURS = 1;

const PERIOD_FORMATS: Record<Language, string> = { en: 'MMMM YYYY', ko: 'YYYY[년] M[월]' };

/** Returns the earliest period that may still receive entries. Every earlier one can be closed. */
export function getFirstOpenPeriod(now: Date): string {
  return getSettlementPeriod(dayjs(now).subtract(CLOSING_DELAY_HOURS, 'hour').toDate());
}

export function getPeriodDates(period: string): { periodStart: string; periodEnd: string } {
  const periodStart = `${period}-01`;
  return { periodStart, periodEnd: dayjs.utc(periodStart).endOf('month').format('YYYY-MM-DD') };
}

/** "January 2027" */
export function formatPeriod(period: string, language: Language): string {
  return dayjs.utc(`${period}-01`).format(PERIOD_FORMATS[language]);
}
