import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/contexts/language';

import { Card } from './Card';

/** `className` gives the size and the corner radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`bg-border ${className}`} />;
}

/** Lays out skeleton blocks like screen content, and pulses them unless motion is reduced. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { translate } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={animatedStyle}
    >
      <View className="gap-3 px-5 pt-4">{children}</View>
    </Animated.View>
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} isDense className="flex-row items-center gap-3">
          <SkeletonBlock className="size-14 rounded-tile" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
            <SkeletonBlock className="h-3 w-1/3 rounded-full" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
