import { ScrollView } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

interface FilterChipsProps<Value> {
  values: readonly Value[];
  /** `null` selects the "All" chip. */
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value | null) => void;
}

export function FilterChips<Value extends string>(props: FilterChipsProps<Value>) {
  const { values, selectedValue, getLabel, onSelect } = props;
  const { translate } = useTranslation();

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-5 pb-2"
    >
      {[null, ...values].map((value) => {
        const isSelected = value === selectedValue;
        return (
          <ScalePressable
            key={value ?? 'all'}
            role="tab"
            aria-selected={isSelected}
            hitSlop={4}
            onPress={() => onSelect(value)}
            className={`my-1 min-h-9 min-w-11 items-center justify-center rounded-full px-3.5 ${isSelected ? 'bg-accent' : 'bg-control'}`}
          >
            <AppText variant="label" color={isSelected ? 'on-accent' : 'secondary'}>
              {value === null ? translate('common.all') : getLabel(value)}
            </AppText>
          </ScalePressable>
        );
      })}
    </ScrollView>
  );
}
