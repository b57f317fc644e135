import dayjs from 'dayjs';

import type { Language } from './language';

const PERIOD_FORMATS: Record<Language, string> = { en: 'MMMM YYYY', ko: 'YYYY[년] M[월]' };

/** Returns "January 2027" for the settlement period `2027-01`. */
export function formatPeriod(period: string, language: Language): string {
  return dayjs(period).format(PERIOD_FORMATS[language]);
}
