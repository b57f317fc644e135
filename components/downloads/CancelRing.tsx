import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppearance } from '@/contexts/appearance';

import { ScalePressable } from '../ui/ScalePressable';

const SIZE = 28;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 12, fill: 'none', strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CancelRingProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  onPress: () => void;
}

/** A stop button inside a ring that shows the progress of a transfer. */
export function CancelRing({ fraction, label, onPress }: CancelRingProps) {
  const { colors } = useAppearance();

  return (
    <ScalePressable
      aria-label={label}
      aria-valuetext={`${Math.round(fraction * 100)}%`}
      hitSlop={2}
      onPress={() => onPress()}
      className="size-10 items-center justify-center"
    >
      <View className="-rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={colors.highlight}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <View className="absolute size-2.5 rounded-sm bg-accent" />
    </ScalePressable>
  );
}
