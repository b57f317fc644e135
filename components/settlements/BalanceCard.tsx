import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { HeadlineCard } from '../ui/HeadlineCard';

export function BalanceCard({ pendingKrw, paidKrw }: { pendingKrw: number; paidKrw: number }) {
  const { translate } = useTranslation();
  const pendingLabel = translate('settlements.pendingBalance');
  const paidLabel = translate('settlements.paidBalance');

  return (
    <HeadlineCard>
      <View accessible aria-label={`${pendingLabel}, ${formatKrw(pendingKrw)}`}>
        <AppText color="on-headline-secondary">{pendingLabel}</AppText>
        <AmountText
          amountKrw={pendingKrw}
          variant="display"
          color="on-headline"
          numberOfLines={1}
          adjustsFontSizeToFit
        />
        {pendingKrw < 0 && (
          <AppText variant="detail" color="on-headline-secondary">
            {translate('settlements.negativeBalance')}
          </AppText>
        )}
      </View>
      <View className="h-px bg-headline-control" />
      <View
        accessible
        aria-label={`${paidLabel}, ${formatKrw(paidKrw)}`}
        className="flex-row flex-wrap items-center justify-between gap-x-3"
      >
        <AppText color="on-headline-secondary">{paidLabel}</AppText>
        <AmountText amountKrw={paidKrw} color="on-headline" />
      </View>
    </HeadlineCard>
  );
}
