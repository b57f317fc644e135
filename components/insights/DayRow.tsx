import { View } from 'react-native';

import type { ChartDay } from './useChartDays';
import { AppText } from '../ui/AppText';

export function DayRow({ day }: { day: ChartDay }) {
  return (
    <View className="flex-row justify-between gap-3">
      <AppText variant="detail" color="secondary">
        {day.dateText}
      </AppText>
      <AppText
        variant="label"
        color={day.value < 0 ? 'danger' : 'primary'}
        className="shrink text-right"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {day.valueText}
      </AppText>
    </View>
  );
}
