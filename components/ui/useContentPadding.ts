import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

/** Returns the padding that keeps scrolling content clear of the home bar and the tab bar. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);

  return {
    paddingTop: 16,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.screenEdge,
  };
}
