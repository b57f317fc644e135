import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulTime, formatSeoulTimeRange, formatSeoulWeekday } from '@/domain/dates';
import { getSlotAvailability, isSlotChangeAllowed, type Slot } from '@/domain/slot';
import { useSlotWrites } from '@/hooks/slots/useSlotWrites';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ScalePressable } from '../ui/ScalePressable';
import { StatusBadge } from '../ui/StatusBadge';
import { useUndoToast } from '../ui/useUndoToast';

interface SlotRowProps {
  slot: Slot;
  noticeMinutes: number;
  onPress: () => void;
}

export function SlotRow({ slot, noticeMinutes, onPress }: SlotRowProps) {
  const { id, productId, startsAt, minutes, capacity, booked } = slot;
  const { language, translate } = useTranslation();
  const { changeSlots } = useSlotWrites(productId);
  const showUndoToast = useUndoToast();
  const day = formatSeoulWeekday(startsAt, language, new Date());
  const time = formatSeoulTime(startsAt);
  const availability = getSlotAvailability(slot, noticeMinutes, new Date());
  const canDelete = isSlotChangeAllowed(slot, null);

  function deleteSlot() {
    changeSlots({ [id]: null });
    showUndoToast(translate('slots.deleted'), () =>
      changeSlots({ [id]: { startsAt, minutes, capacity } }),
    );
  }

  return (
    <Card isDense className="flex-row items-center gap-2">
      <ScalePressable
        accessibilityHint={day}
        onPress={onPress}
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-1"
      >
        <View className="flex-1">
          <AppText variant="row">{formatSeoulTimeRange(startsAt, minutes)}</AppText>
          <AppText variant="detail" color={booked > 0 ? 'accent' : 'secondary'}>
            {translate('slots.bookedCount', { booked, capacity })}
          </AppText>
        </View>
        {availability !== 'open' && (
          <StatusBadge
            label={translate(`slots.${availability}`)}
            tone={availability === 'full' ? 'accent' : 'neutral'}
          />
        )}
        {!canDelete && (
          <View className="size-10 items-center justify-center">
            <Icon name="lock-closed-outline" color="secondary" />
          </View>
        )}
      </ScalePressable>
      {canDelete && (
        <IconButton
          icon="trash-outline"
          label={translate('slots.delete', { day, time })}
          onPress={deleteSlot}
        />
      )}
    </Card>
  );
}
