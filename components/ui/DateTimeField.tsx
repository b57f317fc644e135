import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { formatSeoulDate, formatSeoulDateTime, formatSeoulTime } from '@/domain/dates';
import { getSelectableDate } from '@/domain/getSelectableDate';
import type { DateTimeOptions } from '@/services/DateTimePicker';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { ModalSheet } from './ModalSheet';
import { ScalePressable } from './ScalePressable';

const FORMATTERS = { date: formatSeoulDate, time: formatSeoulTime, datetime: formatSeoulDateTime };

interface DateTimeFieldProps extends Pick<DateTimeOptions, 'mode' | 'value' | 'minimumDate'> {
  label: string;
  /** Receives a whole minute that is not before `minimumDate`. */
  onChange: (value: Date) => void;
  hint?: string;
  error?: string;
}

/** Shows `value` in Korea time, and opens the platform's picker. */
export function DateTimeField(props: DateTimeFieldProps) {
  const { label, mode, value, minimumDate, onChange, hint, error } = props;
  const { dateTimePicker, crashReporter } = useServices();
  const { language, translate } = useTranslation();
  const { colorScheme } = useAppearance();
  const [sheetValue, setSheetValue] = useState<Date | null>(null);
  const options = { mode, minimumDate, language, colorScheme };
  const formattedValue = FORMATTERS[mode](value, language);

  function closePicker(pickedDate: Date | null) {
    setSheetValue(null);
    if (pickedDate) onChange(getSelectableDate(pickedDate, minimumDate));
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialValue = getSelectableDate(value, minimumDate);
    if (dateTimePicker.presentation === 'inline') {
      setSheetValue(initialValue);
      return;
    }
    dateTimePicker
      .pickDateTime({ ...options, value: initialValue })
      .then(closePicker, crashReporter.reportError);
  }

  return (
    <View className="gap-2">
      <AppText variant="label" color="secondary" aria-hidden>
        {label}
      </AppText>
      <ScalePressable
        aria-label={label}
        aria-valuetext={formattedValue}
        onPress={openPicker}
        className={`min-h-[54px] flex-row items-center gap-2.5 rounded-input border bg-card px-4 py-2 ${error ? 'border-danger' : 'border-border'}`}
      >
        <Icon
          name={mode === 'time' ? 'time-outline' : 'calendar-outline'}
          size={19}
          color="secondary"
        />
        <AppText variant="row" className="shrink">
          {formattedValue}
        </AppText>
      </ScalePressable>
      <FieldMessage error={error} hint={hint} />
      {sheetValue && dateTimePicker.presentation === 'inline' && (
        <ModalSheet
          title={label}
          message={translate('common.koreaTime')}
          onClose={() => closePicker(null)}
        >
          <View className="items-center">
            <dateTimePicker.Picker {...options} value={sheetValue} onChange={setSheetValue} />
          </View>
          <Button label={translate('common.done')} onPress={() => closePicker(sheetValue)} />
        </ModalSheet>
      )}
    </View>
  );
}
