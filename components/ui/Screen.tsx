import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** The root of every screen. Its first child is a `ScreenHeader`. */
export function Screen({ children }: PropsWithChildren) {
  return <View className="flex-1 bg-background">{children}</View>;
}
