import type { ComponentType } from 'react';

import type { Language } from '@/domain/language';
import type { ColorScheme } from '@/theme/tokens';

export interface DateTimeOptions {
  /** `date` keeps the time of `value`, and `time` keeps its day. */
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  language: Language;
  colorScheme: ColorScheme;
}

export interface InlinePickerProps extends DateTimeOptions {
  onChange: (value: Date) => void;
}

/** Shows Korea time in every time zone. iOS has a view to embed, and Android has system dialogs. */
export type DateTimePicker =
  | { presentation: 'inline'; Picker: ComponentType<InlinePickerProps> }
  | {
      presentation: 'dialog';
      /** Returns `null` if the user cancels. The result can be earlier than `minimumDate`. */
      pickDateTime: (options: DateTimeOptions) => Promise<Date | null>;
    };
