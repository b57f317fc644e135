import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

/** Leaves room above the sheet for the profile or a large product card. */
const MAX_WINDOW_FRACTION = 0.55;
const ENTRANCE_OFFSET = 48;
const CLOSE_DISTANCE = 64;
const SHEET_SPRING = { duration: 280, dampingRatio: 1 };

interface InlineSheetProps extends PropsWithChildren {
  title: string;
  /** Shown before the closing button. */
  actions?: ReactNode;
  /** A sheet that only offers choices has Close instead of Done. */
  isChoice?: boolean;
  onBack?: () => void;
  onClose: () => void;
}

/** A sheet that takes its height from the list above it, which stays usable. */
export function InlineSheet(props: InlineSheetProps) {
  const { title, actions, isChoice = false, onBack, onClose, children } = props;
  const { translate } = useTranslation();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const closeGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
      offset.set(withSpring(0, SHEET_SPRING));
    });

  useEffect(() => {
    offset.set(withSpring(0, SHEET_SPRING));
  }, [offset]);

  return (
    <Animated.View
      onAccessibilityEscape={onBack ?? onClose}
      style={[{ flexShrink: 1, maxHeight }, offsetStyle]}
    >
      <View
        className="shrink rounded-t-sheet bg-card"
        style={{ paddingBottom: insets.bottom, boxShadow: `0 -6px 24px ${colors.shadow}` }}
      >
        <GestureDetector gesture={closeGesture}>
          <View collapsable={false} className="gap-2 px-5 py-2">
            <View className="h-1 w-9 self-center rounded-full bg-border" />
            <View className="flex-row items-center gap-2">
              {onBack && (
                <IconButton
                  icon="chevron-back"
                  label={translate('editor.previousSheet')}
                  onPress={onBack}
                />
              )}
              <AppText
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={1.5}
                className="flex-1"
              >
                {title}
              </AppText>
              {actions}
              {isChoice ? (
                <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
              ) : (
                <Button isCompact label={translate('common.done')} onPress={onClose} />
              )}
            </View>
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
