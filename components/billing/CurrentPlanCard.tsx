import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { PlanAdvice } from '@/domain/planComparison';
import type { PlanStatus } from '@/domain/planStatus';
import { formatKrw } from '@/domain/price';
import { formatPlanOption, formatPlanRate, formatPlanStatus } from '@/i18n/formatPlan';

import { AppText } from '../ui/AppText';
import { HeadlineCard } from '../ui/HeadlineCard';
import { Icon } from '../ui/Icon';

interface CurrentPlanCardProps {
  status: PlanStatus;
  advice: PlanAdvice | null;
}

export function CurrentPlanCard({ status, advice }: CurrentPlanCardProps) {
  const { language, translate } = useTranslation();
  const statusText = formatPlanStatus(translate, language, status);

  return (
    <HeadlineCard>
      <View>
        <AppText variant="detail" color="on-headline-secondary">
          {translate('plan.yourPlan')}
        </AppText>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText role="heading" variant="display" color="on-headline">
            {translate(`sell.${status.tier}`)}
          </AppText>
          <AppText variant="row" color="on-headline">
            {formatPlanRate(translate, status.tier)}
          </AppText>
        </View>
        {statusText && (
          <View className="flex-row gap-1.5 pt-1">
            <Icon name="calendar-outline" size={16} color="on-headline-secondary" />
            <AppText variant="label" color="on-headline-secondary" className="flex-1">
              {statusText}
            </AppText>
          </View>
        )}
      </View>
      {advice && (
        <View className="rounded-input bg-headline-control px-3 py-2.5">
          <AppText variant="label" color="on-headline">
            {translate(`plan.${advice.kind}`, {
              option: formatPlanOption(translate, advice.productId),
              amount: formatKrw(advice.amountKrw),
              sales: formatKrw(advice.salesKrw),
            })}
          </AppText>
        </View>
      )}
    </HeadlineCard>
  );
}
