import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulWeekday, getSeoulIsoDate } from '@/domain/dates';
import type { Slot } from '@/domain/slot';

import { SlotRow } from './SlotRow';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/CardList';

interface SlotListProps {
  /** Earliest first. */
  slots: Slot[];
  noticeMinutes: number;
  onEdit: (slot: Slot) => void;
}

export function SlotList({ slots, noticeMinutes, onEdit }: SlotListProps) {
  const { language } = useTranslation();

  function renderSlot({ item: slot, index }: { item: Slot; index: number }) {
    const previousSlot = slots[index - 1];
    const isFirstOfDay =
      !previousSlot || getSeoulIsoDate(previousSlot.startsAt) !== getSeoulIsoDate(slot.startsAt);

    return (
      <View className="gap-2">
        {isFirstOfDay && (
          <AppText role="heading" variant="strong" className={previousSlot ? 'pt-2' : ''}>
            {formatSeoulWeekday(slot.startsAt, language, new Date())}
          </AppText>
        )}
        <SlotRow slot={slot} noticeMinutes={noticeMinutes} onPress={() => onEdit(slot)} />
      </View>
    );
  }

  return <CardList data={slots} keyExtractor={(slot) => slot.id} renderItem={renderSlot} />;
}
