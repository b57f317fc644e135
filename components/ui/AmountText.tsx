import { formatKrw } from '@/domain/price';

import { AppText, type AppTextProps } from './AppText';

interface AmountTextProps extends Omit<AppTextProps, 'children'> {
  amountKrw: number;
}

export function AmountText({ amountKrw, style, ...textProps }: AmountTextProps) {
  return (
    <AppText variant="strong" style={[{ fontVariant: ['tabular-nums'] }, style]} {...textProps}>
      {formatKrw(amountKrw)}
    </AppText>
  );
}
