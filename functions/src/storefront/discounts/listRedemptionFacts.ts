import type { Redemption } from '@/domain/discount';
import { formatKrw } from '@/domain/price';
import type { ProductType } from '@/domain/product';

import type { Fact } from '../purchases/FactList';
import type { englishDiscountText } from '../text/englishDiscountText';

/** The rows that precede a discounted total. */
export function listRedemptionFacts(
  text: typeof englishDiscountText,
  { type, priceKrw }: { type: ProductType; priceKrw: number },
  { code, discountKrw }: Redemption,
): Fact[] {
  return [
    [text.price, formatKrw(priceKrw)],
    [type === 'membership' ? text.firstMonthCode(code) : text.code(code), formatKrw(-discountKrw)],
  ];
}
