import type { PropsWithChildren } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/contexts/language';

import { AppText } from './AppText';
import { SheetScrollView } from './SheetScrollView';
import { ThemeScope } from './ThemeScope';

/** A press on the scrim closes the sheet, so a tall sheet leaves a touch target of it. */
const MIN_SCRIM_HEIGHT = 44;

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose: () => void;
}

/** A bottom sheet over a dimmed screen, open while it is rendered. */
export function ModalSheet({ title, message, onClose, children }: ModalSheetProps) {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ThemeScope>
        <Pressable
          role="button"
          aria-label={translate('common.close')}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{
            flex: 1,
            justifyContent: 'flex-end',
            marginTop: insets.top + MIN_SCRIM_HEIGHT,
            pointerEvents: 'box-none',
          }}
        >
          <Animated.View entering={SlideInDown.duration(220)} style={{ flexShrink: 1 }}>
            <View
              onAccessibilityEscape={onClose}
              className="shrink rounded-t-sheet bg-card"
              style={{ paddingBottom: insets.bottom }}
            >
              <SheetScrollView className="pt-6">
                <View className="mb-1 gap-1">
                  <AppText role="heading" variant="total">
                    {title}
                  </AppText>
                  {message && <AppText color="secondary">{message}</AppText>}
                </View>
                {children}
              </SheetScrollView>
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
