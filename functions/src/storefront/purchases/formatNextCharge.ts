import { formatSeoulDate } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { formatKrw } from '@/domain/price';

export function formatNextCharge(
  { nextChargeAt, priceKrw }: { nextChargeAt: Date; priceKrw: number },
  language: Language,
): string {
  return `${formatSeoulDate(nextChargeAt, language)} · ${formatKrw(priceKrw)}`;
}
