import { View } from 'react-native';

import { DayRow } from './DayRow';
import type { ChartDay } from './useChartDays';

/** The chart as text, newest day first. */
export function DayTable({ days }: { days: ChartDay[] }) {
  return (
    <View role="list">
      {[...days].reverse().map((day) => (
        <View key={day.dateText} accessible role="listitem" className="border-t border-border py-2">
          <DayRow day={day} />
        </View>
      ))}
    </View>
  );
}
