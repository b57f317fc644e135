import type { ReactElement } from 'react';

import { useTranslation } from '@/contexts/language';
import { formatSeoulTimeRange, formatSeoulWeekday, getSeoulIsoDate } from '@/domain/dates';
import { groupSlotsByDay, type Slot } from '@/domain/slot';

import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { ChoiceChips } from '../ui/ChoiceChips';

interface FreeSlotListProps {
  /** Earliest first. */
  slots: Slot[];
  selectedSlotId: string | null;
  header: ReactElement;
  onSelect: (slotId: string) => void;
}

export function FreeSlotList({ slots, selectedSlotId, header, onSelect }: FreeSlotListProps) {
  const { language } = useTranslation();
  const labels = new Map(
    slots.map(({ id, startsAt, minutes }) => [id, formatSeoulTimeRange(startsAt, minutes)]),
  );

  return (
    <CardList
      data={groupSlotsByDay(slots)}
      keyExtractor={({ date }) => getSeoulIsoDate(date)}
      ListHeaderComponent={header}
      renderItem={({ item: day }) => (
        <Card>
          <ChoiceChips
            role="radio"
            label={formatSeoulWeekday(day.date, language, new Date())}
            values={day.slots.map(({ id }) => id)}
            selectedValues={selectedSlotId ? [selectedSlotId] : []}
            getLabel={(slotId) => labels.get(slotId) ?? ''}
            onPress={onSelect}
          />
        </Card>
      )}
    />
  );
}
