import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTranslation } from '@/contexts/language';

import { ChartBars } from './ChartBars';
import { findBarIndex } from './chartGeometry';
import { DayRow } from './DayRow';
import type { ChartDay } from './useChartDays';

/** A drag scrubs if it moves this far sideways first, and otherwise scrolls the screen. */
const SCRUB_THRESHOLD = 8;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DayChartProps {
  metricName: string;
  days: ChartDay[];
  height: number;
}

/** A bar for each day, below the figures of the selected one, which at first is the last. */
export function DayChart({ metricName, days, height }: DayChartProps) {
  const { translate } = useTranslation();
  const [width, setWidth] = useState(1);
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const selectedDay = days[selectedIndex];

  function selectDay(index: number) {
    if (index === selectedIndex || !days[index]) return;
    setSelectedIndex(index);
    void selectionAsync();
  }

  const selectDayAt = ({ x }: { x: number }) => selectDay(findBarIndex(x, width, days.length));
  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .failOffsetY([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .onUpdate(selectDayAt);
  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(SCRUB_THRESHOLD).onStart(selectDayAt);

  if (!selectedDay) return null;
  return (
    <GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={translate('insights.chartLabel', { metric: metricName })}
        aria-valuetext={`${selectedDay.dateText}, ${selectedDay.valueText}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        collapsable={false}
        style={{ gap: 8 }}
      >
        <DayRow day={selectedDay} />
        <ChartBars
          values={days.map(({ value }) => value)}
          selectedIndex={selectedIndex}
          height={height}
        />
      </View>
    </GestureDetector>
  );
}
