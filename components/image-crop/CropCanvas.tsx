import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTranslation } from '@/contexts/language';
import type { JpegImage } from '@/services/ImagePicker';
import {
  type Crop,
  getDisplayedSize,
  getFittedSize,
  type ImageSize,
  MIN_ZOOM,
} from '@/services/media/cropGeometry';
import { ASPECT_RATIOS, type CroppedUsage } from '@/services/media/getImageTransform';
import { palettes, spacing } from '@/theme/tokens';

import { CropMask } from './CropMask';
import { useCropGestures } from './useCropGestures';

interface CropCanvasProps {
  image: JpegImage;
  usage: CroppedUsage;
  crop: SharedValue<Crop>;
}

/** The photo, which moves below a fixed frame. It is dark in both appearances. */
export function CropCanvas({ image, usage, crop }: CropCanvasProps) {
  const { translate } = useTranslation();
  const [canvas, setCanvas] = useState<ImageSize>(useWindowDimensions());
  const frame = getFittedSize(ASPECT_RATIOS[usage], {
    width: canvas.width - 2 * spacing.screenEdge,
    height: canvas.height - 2 * spacing.screenEdge,
  });
  const layout = { image, frame };
  const { gesture, accessibilityProps } = useCropGestures(layout, canvas, crop);

  const imageStyle = useAnimatedStyle(() => {
    const { zoom, center } = crop.get();
    const { width, height } = getDisplayedSize(layout, zoom);
    return {
      transform: [
        { translateX: (0.5 - center.x) * width },
        { translateY: (0.5 - center.y) * height },
        { scale: zoom },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={translate('imageCrop.photo')}
        {...accessibilityProps}
        onLayout={({ nativeEvent }) => setCanvas(nativeEvent.layout)}
        className="flex-1 items-center justify-center overflow-hidden"
        style={{ backgroundColor: palettes.dark.background }}
      >
        <Animated.View
          style={[{ position: 'absolute', ...getDisplayedSize(layout, MIN_ZOOM) }, imageStyle]}
        >
          <Image source={image.uri} allowDownscaling={false} style={StyleSheet.absoluteFill} />
        </Animated.View>
        <CropMask canvas={canvas} frame={frame} isRound={usage === 'avatar'} />
      </View>
    </GestureDetector>
  );
}
