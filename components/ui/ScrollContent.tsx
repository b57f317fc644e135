import { createContext, type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

import { PinnedFooter } from './PinnedFooter';
import { useContentPadding } from './useContentPadding';

/** Space for the error message below the focused field. */
const FOCUSED_FIELD_MARGIN = 48;

/** Scrolls a view to the top. `KeyboardAwareScrollView` follows a `TextInput`, but not a WebView. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollContentProps extends PropsWithChildren {
  /** The main action, pinned to the bottom and above the keyboard. */
  footer?: ReactNode;
}

/** A column of cards or fields that scrolls, and keeps the focused field above the keyboard. */
export function ScrollContent({ footer, children }: ScrollContentProps) {
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const originRef = useRef<View>(null);

  function scrollToView(view: View) {
    originRef.current?.measureInWindow((_originX, originY) => {
      view.measureInWindow((_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - originY - spacing.cardGap }),
      );
    });
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ ...padding, flexGrow: 1, gap: spacing.cardGap }}
      >
        <View ref={originRef} collapsable={false} className="absolute top-0" />
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </KeyboardAwareScrollView>
      {footer && <PinnedFooter onHeightChange={setFooterHeight}>{footer}</PinnedFooter>}
    </>
  );
}
