import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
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

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      onAccessibilityEscape={onClose}
      style={{ flexShrink: 1 }}
    >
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
