import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { Language } from '@/domain/language';
import { palettes } from '@/theme/tokens';

import type { DateTimeOptions, DateTimePicker, InlinePickerProps } from '../DateTimePicker';

const SEOUL_TIME_ZONE = 'Asia/Seoul';
/** iOS takes the clock format from the locale, and `en_GB` has the app's 24-hour clock. */
const IOS_LOCALES: Record<Language, string> = { en: 'en_GB', ko: 'ko_KR' };

function IosPicker(props: InlinePickerProps) {
  const { mode, value, minimumDate, language, colorScheme, onChange } = props;

  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'time' ? 'spinner' : 'inline'}
      value={value}
      minimumDate={minimumDate}
      timeZoneName={SEOUL_TIME_ZONE}
      locale={IOS_LOCALES[language]}
      themeVariant={colorScheme}
      accentColor={palettes[colorScheme].accent}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** The dialog takes its language and its dark mode from the system. */
function openAndroidDialog(mode: 'date' | 'time', options: DateTimeOptions): Promise<Date | null> {
  const button = { textColor: palettes[options.colorScheme].accent };

  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: options.value,
      minimumDate: options.minimumDate,
      timeZoneName: SEOUL_TIME_ZONE,
      is24Hour: true,
      positiveButton: button,
      negativeButton: button,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
async function pickDateTime(options: DateTimeOptions): Promise<Date | null> {
  if (options.mode !== 'datetime') return openAndroidDialog(options.mode, options);
  const date = await openAndroidDialog('date', options);
  return date && openAndroidDialog('time', { ...options, value: date });
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: IosPicker }
    : { presentation: 'dialog', pickDateTime };
