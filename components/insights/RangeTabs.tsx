import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { INSIGHT_DAY_COUNTS, type InsightDayCount } from '@/domain/insights';

import { AppText } from '../ui/AppText';
import { ScalePressable } from '../ui/ScalePressable';

interface RangeTabsProps {
  selectedDayCount: InsightDayCount;
  onSelect: (dayCount: InsightDayCount) => void;
}

export function RangeTabs({ selectedDayCount, onSelect }: RangeTabsProps) {
  const { translate } = useTranslation();

  return (
    <View role="tablist" className="mx-5 mb-3 flex-row rounded-full bg-control p-1">
      {INSIGHT_DAY_COUNTS.map((dayCount) => {
        const isSelected = dayCount === selectedDayCount;
        return (
          <ScalePressable
            key={dayCount}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onSelect(dayCount)}
            className={`min-h-9 flex-1 items-center justify-center rounded-full ${isSelected ? 'bg-accent' : 'bg-control'}`}
          >
            <AppText variant="label" color={isSelected ? 'on-accent' : 'secondary'}>
              {translate('insights.range', { dayCount })}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}
