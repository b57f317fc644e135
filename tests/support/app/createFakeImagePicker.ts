import { screen, userEvent, within } from '@testing-library/react-native';

import type { ImagePicker, PickedImage } from '@/services/ImagePicker';
import type { ImageTransform } from '@/services/media/getImageTransform';

import type { MemoryFileStorage } from './createMemoryFileStorage';

const SOURCE_SIZE = { width: 4000, height: 3000 };

interface QueuedImage {
  content: Uint8Array;
  /** The size that the picker reports, for tests of the limit. Defaults to `content.length`. */
  bytes?: number;
}

interface FakeImagePicker extends ImagePicker {
  /** Sets the result of one later pick. A pick with nothing queued is a cancelled one. */
  queueImage(image: QueuedImage): void;
  /** Waits for the crop dialog of an avatar or a cover, and presses Done. */
  confirmCrop(): Promise<void>;
  /** The transform of each conversion, oldest first. */
  transforms: ImageTransform[];
}

/** Every photo is 4000 × 3000 pixels, and a conversion returns its content unchanged. */
export function createFakeImagePicker(fileStorage: MemoryFileStorage): FakeImagePicker {
  const queuedImages: PickedImage[] = [];
  const contents = new Map<string, Uint8Array>();
  const transforms: ImageTransform[] = [];

  return {
    transforms,

    queueImage({ content, bytes = content.length }) {
      const uri = `photo://${contents.size}`;
      contents.set(uri, content);
      queuedImages.push({ uri, bytes });
    },

    async confirmCrop() {
      const dialog = within(await screen.findByTestId('crop-dialog'));
      await userEvent.press(dialog.getByRole('button', { name: 'Done' }));
    },

    pickImage: () => Promise.resolve(queuedImages.shift() ?? null),

    convertToJpeg(sourceUri, getTransform) {
      const content = contents.get(sourceUri)!;
      const transform = getTransform(SOURCE_SIZE);
      transforms.push(transform);
      const uri = fileStorage.addFile(`converted-${transforms.length}.jpg`, content);
      return Promise.resolve({ uri, bytes: content.length, ...transform.outputSize });
    },
  };
}
