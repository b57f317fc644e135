import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ActionError } from '@/domain/errors';

import type { ImagePicker } from '../ImagePicker';

const JPEG_QUALITY = 0.85;

export const deviceImagePicker: ImagePicker = {
  // The system picker runs outside the app, so it needs no photo library permission.
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    const uri = assets?.[0]?.uri;
    return uri ? { uri, bytes: new File(uri).size } : null;
  },

  // Decoding applies the EXIF orientation, and encoding writes none of the source's metadata.
  async convertToJpeg(sourceUri, getTransform) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const uprightImage = await context.renderAsync();
      const { crop, outputSize } = getTransform(uprightImage);
      uprightImage.release();
      const outputImage = await context.crop(crop).resize(outputSize).renderAsync();
      const { uri } = await outputImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      outputImage.release();
      return { uri, bytes: new File(uri).size, ...outputSize };
    } catch (cause) {
      throw new ActionError('image-type-unsupported', `Cannot decode ${sourceUri}.`, { cause });
    } finally {
      context.release();
    }
  },
};
