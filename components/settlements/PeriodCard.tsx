import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { PeriodSummary } from '@/domain/settlementOverview';
import { formatPeriod } from '@/domain/settlementPeriods';

import { PeriodStatusBadge } from './PeriodStatusBadge';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Card, CardDivider } from '../ui/Card';

function AmountColumn({ label, amountKrw }: { label: string; amountKrw: number }) {
  return (
    <View>
      <AppText variant="detail" color="secondary">
        {label}
      </AppText>
      <AmountText amountKrw={amountKrw} variant="row" />
    </View>
  );
}

export function PeriodCard({ summary, onPress }: { summary: PeriodSummary; onPress?: () => void }) {
  const { language, translate } = useTranslation();

  return (
    <Card onPress={onPress} className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="row">{formatPeriod(summary.period, language)}</AppText>
        <PeriodStatusBadge summary={summary} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1.5">
        <AmountColumn label={translate('settlements.gross')} amountKrw={summary.grossKrw} />
        <AmountColumn
          label={translate('settlements.commission')}
          amountKrw={-summary.commissionKrw}
        />
        <AmountColumn label={translate('settlements.refunds')} amountKrw={-summary.refundsKrw} />
      </View>
      <CardDivider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText color="secondary">{translate('settlements.net')}</AppText>
        <AmountText
          amountKrw={summary.netKrw}
          variant="total"
          color={summary.netKrw < 0 ? 'danger' : 'primary'}
        />
      </View>
    </Card>
  );
}
