import { useTranslation } from '@/contexts/language';

import { ChoiceChips } from '../ui/ChoiceChips';

/** In the order of `Date.getDay`. */
const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

interface WeekdayChipsProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ weekdays, onChange }: WeekdayChipsProps) {
  const { translate } = useTranslation();

  function toggleWeekday(weekday: number) {
    const isSelected = weekdays.includes(weekday);
    onChange(isSelected ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday]);
  }

  return (
    <ChoiceChips
      role="checkbox"
      label={translate('slots.weekdays')}
      values={WEEKDAYS_FROM_MONDAY}
      selectedValues={WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday))}
      getLabel={(weekday) => translate(`slots.${WEEKDAY_NAMES[weekday]}`)}
      onPress={toggleWeekday}
    />
  );
}
