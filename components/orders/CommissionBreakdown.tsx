import { useTranslation } from '@/contexts/language';
import { type CommissionSplit, formatCommissionRate } from '@/domain/commission';
import type { Redemption } from '@/domain/discount';
import { getListPriceKrw } from '@/domain/discountRules';

import { AmountRow } from '../ui/AmountRow';
import { Card, CardDivider } from '../ui/Card';

interface CommissionBreakdownProps {
  split: CommissionSplit;
  /** Adds the price and the discount above the amount paid. */
  redemption?: Pick<Redemption, 'code' | 'discountKrw'> | null;
  amountLabel: string;
  netLabel: string;
}

export function CommissionBreakdown(props: CommissionBreakdownProps) {
  const { split, redemption, amountLabel, netLabel } = props;
  const { translate } = useTranslation();
  const rate = formatCommissionRate(split.commissionRate);

  return (
    <Card className="gap-2.5">
      {redemption && (
        <>
          <AmountRow
            label={translate('discounts.price')}
            amountKrw={getListPriceKrw({ ...split, redemption })}
          />
          <AmountRow
            label={translate('discounts.appliedCode', { code: redemption.code })}
            amountKrw={-redemption.discountKrw}
          />
          <CardDivider />
        </>
      )}
      <AmountRow label={amountLabel} amountKrw={split.amountKrw} />
      <AmountRow
        label={translate('common.commission', { rate })}
        amountKrw={-split.commissionKrw}
      />
      <CardDivider />
      <AmountRow label={netLabel} amountKrw={split.netKrw} isTotal />
    </Card>
  );
}
