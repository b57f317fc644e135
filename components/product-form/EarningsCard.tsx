import { useTranslation } from '@/contexts/language';
import { calculateCommission } from '@/domain/commission';
import { priceInputSchema } from '@/domain/price';
import { usePlanTier } from '@/hooks/account/usePlanTier';

import { useProductFormContext } from './productFormContext';
import { CommissionBreakdown } from '../orders/CommissionBreakdown';

/** Renders nothing until the price is valid. */
export function EarningsCard() {
  const { translate } = useTranslation();
  const { price, type } = useProductFormContext().values;
  const tier = usePlanTier();
  const priceKrw = priceInputSchema.safeParse(price).data;
  if (priceKrw === undefined || !tier) return null;

  return (
    <CommissionBreakdown
      split={calculateCommission(priceKrw, tier)}
      amountLabel={translate(
        type === 'membership' ? 'productForm.monthlyPrice' : 'productForm.price',
      )}
      netLabel={translate('productForm.youReceive')}
    />
  );
}
