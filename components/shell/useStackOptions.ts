import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppearance } from '@/contexts/appearance';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useAppearance();

  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : 'slide_from_right',
    contentStyle: { backgroundColor: colors.background },
  };
}
