import type { AccessibilityActionEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useTranslation } from '@/contexts/language';
import {
  type Crop,
  type CropLayout,
  type ImageSize,
  panCrop,
  zoomCrop,
} from '@/services/media/cropGeometry';

/** How far each accessibility action moves the photo, as a fraction of the frame. */
const MOVE_ACTIONS = [
  { name: 'moveLeft', x: -0.1, y: 0 },
  { name: 'moveRight', x: 0.1, y: 0 },
  { name: 'moveUp', x: 0, y: -0.1 },
  { name: 'moveDown', x: 0, y: 0.1 },
] as const;

/** Pan and pinch on a canvas whose centre is the frame's, and the actions that replace the pan. */
export function useCropGestures(layout: CropLayout, canvas: ImageSize, crop: SharedValue<Crop>) {
  const { translate } = useTranslation();

  const pan = Gesture.Pan()
    .withTestId('crop-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      crop.set(panCrop(layout, crop.get(), { x: changeX, y: changeY }));
    });

  const pinch = Gesture.Pinch()
    .withTestId('crop-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focus = { x: focalX - canvas.width / 2, y: focalY - canvas.height / 2 };
      crop.set(zoomCrop(layout, crop.get(), scaleChange, focus));
    });

  function onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const distance = { x: action.x * layout.frame.width, y: action.y * layout.frame.height };
    crop.set(panCrop(layout, crop.get(), distance));
  }

  const accessibilityActions = MOVE_ACTIONS.map(({ name }) => ({
    name,
    label: translate(`imageCrop.${name}`),
  }));

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    accessibilityProps: { accessibilityActions, onAccessibilityAction },
  };
}
