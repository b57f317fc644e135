import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTranslation } from '@/contexts/language';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

const DELETE_DISTANCE = 120;
/** Longer than any screen, so that a swipe to the right is left to iOS's back gesture. */
const UNREACHABLE_DISTANCE = 10_000;
const SLIDE_SPRING = { mass: 0.5, stiffness: 900 };

/** Follows the row's right edge, because a row without a card would not cover it. */
function DeletePanel({ translation }: { translation: SharedValue<number> }) {
  const { translate } = useTranslation();
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() }] }));

  return (
    <View aria-hidden className="flex-1">
      <Animated.View style={[{ flex: 1, left: '100%' }, style]}>
        <View className="my-1.5 flex-1 flex-row items-center gap-2 rounded-l-card bg-danger-tint px-5">
          <Icon name="trash-outline" color="danger" />
          <AppText variant="label" color="danger">
            {translate('editor.swipeDelete')}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}

/** Calls `onDelete` once a swipe to the left has moved the row off the screen. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete: () => void }>) {
  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_DISTANCE}
      dragOffsetFromLeftEdge={UNREACHABLE_DISTANCE}
      overshootRight={false}
      animationOptions={SLIDE_SPRING}
      renderRightActions={(_progress, translation) => <DeletePanel translation={translation} />}
      onSwipeableOpen={onDelete}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
