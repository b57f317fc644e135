import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/contexts/language';
import type { JpegImage } from '@/services/ImagePicker';
import { CENTERED_CROP, type Crop } from '@/services/media/cropGeometry';
import { ASPECT_RATIOS, type CroppedUsage } from '@/services/media/getImageTransform';

import { CropCanvas } from './CropCanvas';
import { CropOverlay } from './CropOverlay';
import { ZoomControls } from './ZoomControls';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ThemeScope } from '../ui/ThemeScope';

interface CropDialogProps {
  image: JpegImage;
  usage: CroppedUsage;
  /** Receives `null` if the user cancels. */
  onClose: (crop: Crop | null) => void;
}

export function CropDialog({ image, usage, onClose }: CropDialogProps) {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const crop = useSharedValue(CENTERED_CROP);

  return (
    <CropOverlay onRequestClose={() => onClose(null)}>
      {/* The overlay is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope>
          <View
            testID="crop-dialog"
            className="flex-1 bg-card"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <View className="min-h-16 justify-center px-5 py-2.5">
              <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
                {translate(`imageCrop.${usage}Title`)}
              </AppText>
              <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
                {translate('imageCrop.hint')}
              </AppText>
            </View>
            <CropCanvas image={image} usage={usage} crop={crop} />
            <View className="gap-4 px-5 pb-3 pt-4">
              <ZoomControls layout={{ image, frame: ASPECT_RATIOS[usage] }} crop={crop} />
              <View className="flex-row gap-3">
                <Button
                  variant="secondary"
                  label={translate('common.cancel')}
                  onPress={() => onClose(null)}
                  className="flex-1"
                />
                <Button
                  label={translate('common.done')}
                  onPress={() => onClose(crop.get())}
                  className="flex-1"
                />
              </View>
            </View>
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </CropOverlay>
  );
}
