import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '@/contexts/appearance';

import { AppText } from '../../ui/AppText';

interface InlineSheetProps extends PropsWithChildren {
  title: string;
  actions: ReactNode;
  onClose: () => void;
}

/** A sheet that takes its height from the list above it, which stays usable. */
export function InlineSheet({ title, actions, onClose, children }: InlineSheetProps) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 24 }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: 180 }));
  }, [progress]);

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[{ flexShrink: 1 }, entranceStyle]}>
      <View
        className="shrink rounded-t-sheet bg-card"
        style={{ paddingBottom: insets.bottom, boxShadow: `0 -6px 24px ${colors.shadow}` }}
      >
        <View className="flex-row items-center gap-2 px-5 pb-2 pt-4">
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5} className="flex-1">
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
    </Animated.View>
  );
}
