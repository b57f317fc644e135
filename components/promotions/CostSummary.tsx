import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import { calculatePromotionCostKrw, DAILY_COST_KRW } from '@/domain/promotion';

import { AmountRow } from '../ui/AmountRow';
import { Card, CardDivider } from '../ui/Card';

export function CostSummary({ balanceKrw, dayCount }: { balanceKrw: number; dayCount: number }) {
  const { translate } = useTranslation();
  const costKrw = calculatePromotionCostKrw(dayCount);
  const isShort = costKrw > balanceKrw;

  return (
    <Card className="gap-2.5">
      <AmountRow label={translate('promotions.balance')} amountKrw={balanceKrw} />
      <AmountRow
        label={translate('promotions.cost', { count: dayCount, price: formatKrw(DAILY_COST_KRW) })}
        amountKrw={-costKrw}
      />
      <CardDivider />
      <AmountRow
        isTotal
        label={translate(isShort ? 'promotions.shortfall' : 'promotions.balanceAfter')}
        amountKrw={Math.abs(balanceKrw - costKrw)}
        totalColor={isShort ? 'warning' : 'accent'}
      />
    </Card>
  );
}
