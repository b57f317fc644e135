import { formatSeoulDay, getSeoulDayRange } from '@/domain/dates';
import type { Language } from '@/domain/language';

import type { Translate } from './createTranslator';

type CountUnit = 'visits' | 'taps' | 'orders' | 'views' | 'renewals';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Both languages group digits with commas. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(translate: Translate, unit: CountUnit, count: number): string {
  return translate(`insights.${unit}`, { count, number: formatNumber(count) });
}

/** Keeps a decimal below 10%, and never rounds a positive `fraction` to zero. */
export function formatPercent(fraction: number): string {
  const percent = fraction * 100;
  if (percent > 0 && percent < 0.1) return '<0.1%';
  return `${formatNumber(percent < 10 ? percent : Math.round(percent))}%`;
}

export function formatIsoDay(isoDate: string, language: Language): string {
  return formatSeoulDay(getSeoulDayRange(isoDate).start, language);
}
