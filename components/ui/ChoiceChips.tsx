import { View } from 'react-native';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { ScalePressable } from './ScalePressable';

interface ChoiceChipsProps<Value> {
  label: string;
  /** `checkbox` for a choice of several values. */
  role: 'radio' | 'checkbox';
  values: readonly Value[];
  selectedValues: readonly Value[];
  getLabel: (value: Value) => string;
  onPress: (value: Value) => void;
  hint?: string;
}

/** A form field whose few values are all in view. */
export function ChoiceChips<Value extends number | string>(props: ChoiceChipsProps<Value>) {
  const { label, role, values, selectedValues, getLabel, onPress, hint } = props;

  return (
    <View className="gap-2">
      <AppText variant="label" color="secondary" aria-hidden>
        {label}
      </AppText>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        className="flex-row flex-wrap gap-1.5"
      >
        {values.map((value) => {
          const isSelected = selectedValues.includes(value);
          return (
            <ScalePressable
              key={value}
              role={role}
              aria-checked={isSelected}
              onPress={() => onPress(value)}
              className={`min-h-11 min-w-11 items-center justify-center rounded-full ${role === 'radio' ? 'px-3.5' : 'px-1'} ${isSelected ? 'bg-accent' : 'bg-control'}`}
            >
              <AppText variant="label" color={isSelected ? 'on-accent' : 'primary'}>
                {getLabel(value)}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
      <FieldMessage hint={hint} />
    </View>
  );
}
