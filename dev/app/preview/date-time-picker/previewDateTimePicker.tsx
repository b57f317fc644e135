import type { Dayjs } from 'dayjs';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { shiftFromSeoul, shiftToSeoul } from '@/domain/dates';
import type { DateTimePicker, InlinePickerProps } from '@/services/DateTimePicker';

import { PreviewCalendar } from './PreviewCalendar';

const TIME_COLUMNS = [
  { unit: 'hour', step: 1, count: 24, format: 'HH' },
  { unit: 'minute', step: 5, count: 60, format: 'mm' },
] as const;

function TimeSteppers({ value, onChange }: { value: Dayjs; onChange: (value: Dayjs) => void }) {
  return (
    <View style={{ flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: 8 }}>
      {TIME_COLUMNS.map(({ unit, step, count, format }) => {
        const addSteps = (stepCount: number) =>
          onChange(value.set(unit, (value.get(unit) + stepCount * step + count) % count));
        return (
          <View key={unit} style={{ flexDirection: 'row', alignItems: 'center', gap: 4 }}>
            <IconButton icon="remove" label={`Previous ${unit}`} onPress={() => addSteps(-1)} />
            <AppText variant="title" style={{ width: 44, textAlign: 'center' }}>
              {value.format(format)}
            </AppText>
            <IconButton icon="add" label={`Next ${unit}`} onPress={() => addSteps(1)} />
          </View>
        );
      })}
    </View>
  );
}

function PreviewPicker({ mode, value, minimumDate, onChange }: InlinePickerProps) {
  const clockProps = {
    value: shiftToSeoul(value),
    onChange: (clock: Dayjs) => onChange(shiftFromSeoul(clock)),
  };

  return (
    <View style={{ alignSelf: 'stretch' }}>
      {mode !== 'time' && (
        <PreviewCalendar {...clockProps} minimum={minimumDate && shiftToSeoul(minimumDate)} />
      )}
      {mode !== 'date' && <TimeSteppers {...clockProps} />}
    </View>
  );
}

export const previewDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Picker: PreviewPicker,
};
