import type { PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface CropOverlayProps extends PropsWithChildren {
  onRequestClose: () => void;
}

/**
 * Covers the window. iOS returns the photo while its picker is still closing, and does not present
 * a `Modal` during that animation. `FullWindowOverlay` is added to the window, not presented.
 */
export function CropOverlay({ onRequestClose, children }: CropOverlayProps) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
