import { View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';

import { calculateScale } from './chartGeometry';

/** Keeps a small day visible beside a very large one, and taller than a day with nothing. */
const MIN_BAR_HEIGHT = 5;
const ZERO_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.45;

interface ChartBarsProps {
  values: number[];
  selectedIndex: number;
  height: number;
}

export function ChartBars({ values, selectedIndex, height }: ChartBarsProps) {
  const { colors } = useAppearance();
  const { baseline, unitHeight } = calculateScale(values, height);

  function getBarStyle(value: number, index: number) {
    const isSelected = index === selectedIndex;
    const minHeight = value === 0 ? ZERO_BAR_HEIGHT : MIN_BAR_HEIGHT;
    const color = isSelected ? colors.accent : colors.highlight;
    const style = {
      height: Math.max(Math.abs(value) * unitHeight, minHeight),
      opacity: isSelected || value < 0 ? 1 : UNSELECTED_OPACITY,
    };
    return value < 0
      ? { ...style, top: height - baseline, backgroundColor: colors.danger }
      : { ...style, bottom: baseline, backgroundColor: color };
  }

  return (
    <View className="pointer-events-none flex-row" style={{ height }}>
      {values.map((value, index) => (
        <View key={index} className="flex-1 items-center">
          {index === selectedIndex && <View className="h-full w-px bg-border" />}
          <View className="absolute w-2/3 rounded-[5px]" style={getBarStyle(value, index)} />
        </View>
      ))}
    </View>
  );
}
