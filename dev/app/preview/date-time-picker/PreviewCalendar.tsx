import type { Dayjs } from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';

const DAYS_PER_WEEK = 7;
const CELL_STYLE = { width: `${100 / DAYS_PER_WEEK}%`, alignItems: 'center' } as const;
const DAY_STYLE = {
  width: 40,
  height: 40,
  borderRadius: 20,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

interface PreviewCalendarProps {
  value: Dayjs;
  minimum?: Dayjs;
  onChange: (value: Dayjs) => void;
}

export function PreviewCalendar({ value, minimum, onChange }: PreviewCalendarProps) {
  const { language } = useTranslation();
  const { colors } = useAppearance();
  const [firstDay, setFirstDay] = useState(value.date(1));
  const gridDays = Array.from({ length: 6 * DAYS_PER_WEEK }, (_, index) =>
    firstDay.add(index - firstDay.day(), 'day'),
  );

  function formatDay(day: Dayjs, format: Intl.DateTimeFormatOptions): string {
    return day.toDate().toLocaleDateString(language, { ...format, timeZone: 'UTC' });
  }

  function renderDay(day: Dayjs) {
    const isSelected = day.isSame(value, 'day');
    const isDisabled = minimum !== undefined && day.isBefore(minimum, 'day');
    return (
      <ScalePressable
        aria-label={formatDay(day, { dateStyle: 'long' })}
        disabled={isDisabled}
        onPress={() => onChange(day)}
        style={[
          DAY_STYLE,
          isSelected && { backgroundColor: colors.accent },
          isDisabled && { opacity: 0.3 },
        ]}
      >
        <AppText variant="row" color={isSelected ? 'on-accent' : 'primary'}>
          {day.date()}
        </AppText>
      </ScalePressable>
    );
  }

  return (
    <View style={{ gap: 12 }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 8 }}>
        <AppText variant="heading" style={{ flex: 1 }}>
          {formatDay(firstDay, { year: 'numeric', month: 'long' })}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setFirstDay(firstDay.subtract(1, 'month'))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setFirstDay(firstDay.add(1, 'month'))}
        />
      </View>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 }}>
        {gridDays.slice(0, DAYS_PER_WEEK).map((day) => (
          <View key={day.day()} style={CELL_STYLE}>
            <AppText variant="caption" color="secondary">
              {formatDay(day, { weekday: 'short' })}
            </AppText>
          </View>
        ))}
        {gridDays.map((day) => (
          <View key={day.valueOf()} style={CELL_STYLE}>
            {day.isSame(firstDay, 'month') && renderDay(day)}
          </View>
        ))}
      </View>
    </View>
  );
}
