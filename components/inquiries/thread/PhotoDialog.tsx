import { useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/contexts/language';

import { ZoomableImage } from '../../image-crop/ZoomableImage';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { MessageState } from '../../ui/MessageState';
import { ThemeScope } from '../../ui/ThemeScope';

/** A full-screen view of a message's image, open while it is rendered. */
export function PhotoDialog({ uri, onClose }: { uri: string; onClose: () => void }) {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const title = translate('inquiries.photo');

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* A modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope>
          <View
            onAccessibilityEscape={onClose}
            className="flex-1 bg-card"
            style={{ paddingTop: insets.top }}
          >
            <View className="min-h-16 flex-row items-center gap-3 px-5 py-2.5">
              <IconButton icon="close" label={translate('common.close')} onPress={onClose} />
              <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </AppText>
            </View>
            {failedUri === uri ? (
              <MessageState
                icon="image-outline"
                tone="danger"
                title={translate('common.loadFailedTitle')}
                message={translate('errors.file-unreadable')}
              />
            ) : (
              <ZoomableImage uri={uri} label={title} onError={() => setFailedUri(uri)} />
            )}
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
