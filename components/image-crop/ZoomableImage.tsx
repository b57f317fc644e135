import { Image } from 'expo-image';
import { useState } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import {
  CENTERED_CROP,
  getFittedSize,
  type ImageSize,
  MIN_ZOOM,
  zoomCrop,
} from '@/services/media/cropGeometry';
import { palettes } from '@/theme/tokens';

import { useCropGestures } from './useCropGestures';
import { ZoomControls } from './ZoomControls';
import { ViewerToolbar } from '../viewer/ViewerToolbar';

const DOUBLE_TAP_ZOOM = 2.5;
/** expo-image reduces a bitmap to the size of its view. Android cannot draw one above 100 MB. */
const MAX_BITMAP_SIDE = 4096;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** The image fits the screen at zoom 1, and is moved as a crop whose frame is that fitted size. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const [canvas, setCanvas] = useState<ImageSize>(useWindowDimensions());
  const [imageSize, setImageSize] = useState<ImageSize | null>(null);
  const crop = useSharedValue(CENTERED_CROP);
  const frame = getFittedSize(imageSize ?? canvas, canvas);
  const layout = { image: frame, frame };
  const viewSide = MAX_BITMAP_SIDE / PixelRatio.get();
  const { gesture, accessibilityProps } = useCropGestures(layout, canvas, crop);

  const doubleTap = Gesture.Tap()
    .withTestId('image-double-tap')
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      'worklet';
      const focus = { x: x - canvas.width / 2, y: y - canvas.height / 2 };
      const isZoomed = crop.get().zoom > MIN_ZOOM;
      crop.set(isZoomed ? CENTERED_CROP : zoomCrop(layout, CENTERED_CROP, DOUBLE_TAP_ZOOM, focus));
    });

  const imageStyle = useAnimatedStyle(() => {
    const { zoom, center } = crop.get();
    return {
      transform: [
        { translateX: (0.5 - center.x) * frame.width * zoom },
        { translateY: (0.5 - center.y) * frame.height * zoom },
        { scale: (zoom * Math.max(frame.width, frame.height)) / viewSide },
      ],
    };
  });

  const square = { width: viewSide, height: viewSide };
  // Black notation on a transparent background needs white behind it in both appearances.
  const backdrop = imageSize && {
    ...getFittedSize(imageSize, square),
    backgroundColor: palettes.light.card,
  };

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(gesture, doubleTap)}>
        <View
          accessible
          role="img"
          aria-label={label}
          {...accessibilityProps}
          onLayout={({ nativeEvent }) => setCanvas(nativeEvent.layout)}
          className="flex-1 items-center justify-center overflow-hidden bg-border"
        >
          <Animated.View testID="zoomed-image" style={[styles.imageView, square, imageStyle]}>
            <View style={backdrop} />
            <Image
              source={uri}
              contentFit="contain"
              cachePolicy="none"
              onLoad={({ source }) => setImageSize(source)}
              onError={onError}
              style={[StyleSheet.absoluteFill, { opacity: imageSize ? 1 : 0 }]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ViewerToolbar>
        <View className="flex-1 px-3">
          <ZoomControls layout={layout} crop={crop} />
        </View>
      </ViewerToolbar>
    </>
  );
}

const styles = StyleSheet.create({
  imageView: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
