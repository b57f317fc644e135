import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { PLAN_OPTIONS, type PlanProductId } from '@/domain/billing';
import { getPlanChange, type PlanStatus } from '@/domain/planStatus';
import { formatKrw } from '@/domain/price';
import { formatPlanOption, formatPlanRate } from '@/i18n/formatPlan';
import type { StoreProduct } from '@/services/BillingService';

import { AppText } from '../ui/AppText';
import { StatusBadge } from '../ui/StatusBadge';

interface PlanOptionDetailsProps {
  option: StoreProduct<PlanProductId>;
  status: PlanStatus;
  savingsKrw: number | null;
}

export function PlanOptionDetails({ option, status, savingsKrw }: PlanOptionDetailsProps) {
  const { translate } = useTranslation();
  const { productId, displayPrice } = option;
  const { tier, period } = PLAN_OPTIONS[productId];

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="row">{formatPlanOption(translate, productId)}</AppText>
        <AppText variant="strong">{displayPrice}</AppText>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="detail" color="secondary">
          {formatPlanRate(translate, tier)}
        </AppText>
        <AppText variant="detail" color="secondary">
          {translate(`plan.${period}Unit`)}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-0.5">
        {savingsKrw !== null && (
          <AppText variant="label" color={savingsKrw < 0 ? 'warning' : 'accent'}>
            {translate(savingsKrw < 0 ? 'plan.optionCosts' : 'plan.optionSaves', {
              amount: formatKrw(Math.abs(savingsKrw)),
            })}
          </AppText>
        )}
        {productId === status.productId && (
          <StatusBadge tone="accent" label={translate('plan.currentBadge')} />
        )}
        {getPlanChange(status, productId) === 'scheduled' && (
          <StatusBadge tone="info" label={translate('plan.nextBadge')} />
        )}
      </View>
    </>
  );
}
