import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime, formatSeoulTimeRange, formatSeoulWeekday } from '@/domain/dates';
import type { SlotTime } from '@/domain/order';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

interface OrderSlotProps {
  slotTime: SlotTime;
  previousSlotTime?: SlotTime | null;
}

export function OrderSlot({ slotTime: { startsAt, minutes }, previousSlotTime }: OrderSlotProps) {
  const { language, translate } = useTranslation();

  return (
    <Card className="flex-row items-center gap-3">
      <IconTile icon="calendar-outline" tone="info" />
      <View className="flex-1">
        <AppText variant="row">{formatSeoulWeekday(startsAt, language)}</AppText>
        <AppText variant="detail" color="secondary">
          {translate('orders.slotTime', { range: formatSeoulTimeRange(startsAt, minutes) })}
        </AppText>
        {previousSlotTime && (
          <AppText variant="detail" color="secondary">
            {translate('orders.movedFrom', {
              time: formatSeoulDateTime(previousSlotTime.startsAt, language),
            })}
          </AppText>
        )}
      </View>
    </Card>
  );
}
