import type { Translate } from './createTranslator';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

/** Formats a booking's minimum notice. */
export function formatNotice(translate: Translate, minutes: number): string {
  if (minutes === 0) return translate('slots.noNotice');
  if (minutes < DAY_MINUTES) return translate('slots.hours', { count: minutes / HOUR_MINUTES });
  return translate('slots.days', { count: minutes / DAY_MINUTES });
}
