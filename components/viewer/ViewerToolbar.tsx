import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A row of controls below a viewer's content, clear of the home bar. */
export function ViewerToolbar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View className="min-h-14 flex-row items-center px-2">{children}</View>
    </View>
  );
}
