import { View } from 'react-native';

import { formatKrw } from '@/domain/price';
import type { ColorName } from '@/theme/tokens';

import { AmountText } from './AmountText';
import { AppText } from './AppText';

interface AmountRowProps {
  label: string;
  amountKrw: number;
  isTotal?: boolean;
  totalColor?: ColorName;
}

export function AmountRow(props: AmountRowProps) {
  const { label, amountKrw, isTotal = false, totalColor = 'accent' } = props;

  return (
    <View
      accessible
      aria-label={`${label}, ${formatKrw(amountKrw)}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <AppText color="secondary">{label}</AppText>
      <AmountText
        amountKrw={amountKrw}
        variant={isTotal ? 'total' : 'row'}
        color={isTotal ? totalColor : 'primary'}
      />
    </View>
  );
}
