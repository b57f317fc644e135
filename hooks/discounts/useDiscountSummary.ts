import { useTranslation } from '@/contexts/language';
import { formatSeoulDate, getSeoulDayRange } from '@/domain/dates';
import type { Discount } from '@/domain/discount';
import { type DiscountStatus, formatReduction, getDiscountStatus } from '@/domain/discountRules';

import { useCurrentTime } from '../library/useCurrentTime';
import { usePurchasedProduct } from '../library/useLibrary';

export type DisplayStatus = DiscountStatus | 'not-on-sale';

/** The status of `discount`, and its terms as text. */
export function useDiscountSummary(discount: Discount) {
  const { language, translate } = useTranslation();
  const { productId, lastDate, useCount, maxUseCount } = discount;
  const product = usePurchasedProduct(productId).data;
  const ownStatus = getDiscountStatus(discount, useCurrentTime());
  const status: DisplayStatus =
    ownStatus === 'active' && product?.isVisible === false ? 'not-on-sale' : ownStatus;

  const uses = useCount.toLocaleString('en');
  const date = lastDate && formatSeoulDate(getSeoulDayRange(lastDate).start, language);
  return {
    status,
    reductionText: translate('discounts.reduction', { reduction: formatReduction(discount) }),
    productText:
      product?.title ??
      translate(productId === null ? 'discounts.allProducts' : 'discounts.oneProduct'),
    useText:
      maxUseCount === null
        ? translate(useCount === 0 ? 'discounts.unused' : 'discounts.useCount', {
            count: useCount,
            uses,
          })
        : translate('discounts.limitedUseCount', { uses, max: maxUseCount.toLocaleString('en') }),
    expiryText: date
      ? translate(status === 'expired' ? 'discounts.ended' : 'discounts.until', { date })
      : translate('discounts.noExpiry'),
  };
}
