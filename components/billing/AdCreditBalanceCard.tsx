import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { HeadlineCard } from '../ui/HeadlineCard';
import { Icon } from '../ui/Icon';

export function AdCreditBalanceCard({ balanceKrw }: { balanceKrw: number }) {
  const { translate } = useTranslation();
  const label = translate('adCredit.balance');

  return (
    <HeadlineCard>
      <View accessible aria-label={`${label}, ${formatKrw(balanceKrw)}`}>
        <AppText variant="detail" color="on-headline-secondary">
          {label}
        </AppText>
        <AmountText amountKrw={balanceKrw} variant="display" color="on-headline" />
      </View>
      <View className="flex-row items-center gap-2.5 rounded-input bg-headline-control px-3 py-2.5">
        <Icon name="megaphone-outline" color="on-headline" />
        <AppText variant="label" color="on-headline" className="flex-1">
          {translate('adCredit.purpose')}
        </AppText>
      </View>
    </HeadlineCard>
  );
}
