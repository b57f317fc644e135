import { getSeoulIsoDate } from './dates';
import type { Discount, Redemption, Reduction } from './discount';
import { limits } from './limits';
import { formatKrw } from './price';

export type DiscountStatus = 'active' | 'paused' | 'expired' | 'used-up';

export interface PricedProduct {
  id: string;
  priceKrw: number;
}

export type DiscountQuote =
  | { refusal: null; redemption: Redemption }
  | { refusal: Exclude<DiscountStatus, 'active'> | 'other-product' | 'minimum-price' };

export function isPastDate(isoDate: string | null, now: Date): boolean {
  return isoDate !== null && isoDate < getSeoulIsoDate(now);
}

export function isUsedUp({ maxUseCount, useCount }: Discount): boolean {
  return maxUseCount !== null && useCount >= maxUseCount;
}

export function getDiscountStatus(discount: Discount, now: Date): DiscountStatus {
  if (isPastDate(discount.lastDate, now)) return 'expired';
  if (isUsedUp(discount)) return 'used-up';
  return discount.isPaused ? 'paused' : 'active';
}

/** `isCapped` if `discountKrw` is less than `reduction`, to leave `limits.minPriceKrw` to pay. */
export function calculateDiscount(priceKrw: number, { kind, value }: Reduction) {
  const uncappedKrw = kind === 'percent' ? Math.round((priceKrw * value) / 100) : value;
  const discountKrw = Math.min(uncappedKrw, priceKrw - limits.minPriceKrw);
  return { discountKrw, isCapped: discountKrw < uncappedKrw };
}

/** `product` must belong to the owner of `discount`. */
export function quoteDiscount(
  discount: Discount,
  product: PricedProduct,
  now: Date,
): DiscountQuote {
  const status = getDiscountStatus(discount, now);
  if (status !== 'active') return { refusal: status };
  if (discount.productId !== null && discount.productId !== product.id) {
    return { refusal: 'other-product' };
  }
  const { discountKrw } = calculateDiscount(product.priceKrw, discount);
  if (discountKrw === 0) return { refusal: 'minimum-price' };
  return {
    refusal: null,
    redemption: { discountId: discount.id, code: discount.code, discountKrw },
  };
}

export function getAmountDueKrw(priceKrw: number, redemption: Redemption | null): number {
  return priceKrw - (redemption?.discountKrw ?? 0);
}

/** The product's price at the time of `sale`, which is also what a membership renews at. */
export function getListPriceKrw(sale: {
  amountKrw: number;
  redemption: Pick<Redemption, 'discountKrw'> | null;
}): number {
  return sale.amountKrw + (sale.redemption?.discountKrw ?? 0);
}

/** "20%" or "₩5,000" */
export function formatReduction({ kind, value }: Reduction): string {
  return kind === 'percent' ? `${value}%` : formatKrw(value);
}
