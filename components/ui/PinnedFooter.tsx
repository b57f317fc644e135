import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface PinnedFooterProps extends PropsWithChildren {
  /** Receives the height without the safe area. */
  onHeightChange?: (height: number) => void;
}

/** Holds a screen's main action below its scrolling content, and above the keyboard. */
export function PinnedFooter({ onHeightChange, children }: PinnedFooterProps) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
        <View
          className="gap-3 px-5 py-3"
          onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
