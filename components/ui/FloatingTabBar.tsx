import { BlurView } from 'expo-blur';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';

import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { ScalePressable } from './ScalePressable';

const TAB_SIZE = { width: 122, height: 46 };
const PILL_SPRING = { duration: 320, dampingRatio: 0.8 };

export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors, colorScheme } = useAppearance();
  const { translate } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const pillOffset = state.index * TAB_SIZE.width;
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(pillOffset, PILL_SPRING) }],
  }));

  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center"
      style={{ paddingBottom: Math.max(insets.bottom, 16), pointerEvents: 'box-none' }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View className="rounded-full" style={{ boxShadow: `0 8px 24px ${colors.shadow}` }}>
        <View className="overflow-hidden rounded-full border border-border">
          <BlurView tint={colorScheme} intensity={40} style={StyleSheet.absoluteFill} />
          <View role="tablist" className="flex-row bg-glass p-1.5">
            <Animated.View style={[{ position: 'absolute', top: 6, left: 6 }, pillStyle]}>
              <View className="rounded-full bg-accent-tint" style={TAB_SIZE} />
            </Animated.View>
            {state.routes.map((route, index) => {
              const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
              const isSelected = index === state.index;
              const color = isSelected ? 'accent' : 'secondary';
              const count = Number(tabBarBadge ?? 0);
              return (
                <ScalePressable
                  key={route.key}
                  role="tab"
                  aria-selected={isSelected}
                  aria-valuetext={
                    count > 0 ? translate('inquiries.tabBadge', { count }) : undefined
                  }
                  onPress={() => navigation.navigate(route.name)}
                  className="flex-row items-center justify-center gap-2"
                  style={TAB_SIZE}
                >
                  {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 20 })}
                  <AppText variant="strong" color={color} maxFontSizeMultiplier={1.2}>
                    {title}
                  </AppText>
                  <View className="absolute right-1 top-0">
                    <CountBadge count={count} />
                  </View>
                </ScalePressable>
              );
            })}
          </View>
        </View>
      </View>
    </View>
  );
}
