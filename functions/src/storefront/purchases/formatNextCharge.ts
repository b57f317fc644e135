import { formatSeoulDate } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { getNextRenewalDate } from '@/domain/membership';
import { formatKrw } from '@/domain/price';

/** The amount and date of the first renewal of a membership that starts at `joinedAt`. */
export function formatNextCharge(priceKrw: number, joinedAt: Date, language: Language): string {
  const date = formatSeoulDate(getNextRenewalDate(joinedAt, joinedAt), language);
  return `${date} · ${formatKrw(priceKrw)}`;
}
