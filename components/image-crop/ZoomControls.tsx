import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { type Crop, type CropLayout, MAX_ZOOM, zoomCrop } from '@/services/media/cropGeometry';

import { IconButton } from '../ui/IconButton';

const ZOOM_STEP = 1.25;

export function ZoomControls({ layout, crop }: { layout: CropLayout; crop: SharedValue<Crop> }) {
  const { translate } = useTranslation();
  const { colors } = useAppearance();

  // The scale is logarithmic, so that each step fills the same length.
  const fillStyle = useAnimatedStyle(() => ({
    width: `${(100 * Math.log(crop.get().zoom)) / Math.log(MAX_ZOOM)}%` as const,
  }));

  function multiplyZoom(factor: number) {
    crop.set(zoomCrop(layout, crop.get(), factor, { x: 0, y: 0 }));
  }

  return (
    <View className="flex-row items-center gap-4">
      <IconButton
        icon="remove"
        label={translate('imageCrop.zoomOut')}
        onPress={() => multiplyZoom(1 / ZOOM_STEP)}
      />
      <View className="h-1.5 flex-1 flex-row overflow-hidden rounded-full bg-control">
        <Animated.View style={[{ backgroundColor: colors.highlight }, fillStyle]} />
      </View>
      <IconButton
        icon="add"
        label={translate('imageCrop.zoomIn')}
        onPress={() => multiplyZoom(ZOOM_STEP)}
      />
    </View>
  );
}
