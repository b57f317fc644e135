import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';

import type { FilePicker } from '../FilePicker';
import { getImageTransform, type ImageUsage } from '../media/getImageTransform';

const JPEG_QUALITY = 0.85;
/** Where the three Expo modules write their output, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Decoding applies the EXIF orientation, and encoding writes none of the source's metadata. */
async function convertToJpeg(sourceUri: string, usage: ImageUsage): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const uprightImage = await context.renderAsync();
    const { crop, outputSize } = getImageTransform(uprightImage, usage);
    uprightImage.release();
    const outputImage = await context.crop(crop).resize(outputSize).renderAsync();
    const { uri } = await outputImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } catch (cause) {
    throw new ActionError('image-type-unsupported', `Cannot decode ${sourceUri}.`, { cause });
  } finally {
    context.release();
  }
}

export const deviceFilePicker: FilePicker = {
  async pickPdfFiles() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true });
    return (assets ?? []).map(({ uri, name }) => ({
      purpose: 'file',
      uri,
      fileName: name.normalize('NFC'),
      bytes: new File(uri).size,
    }));
  },

  async pickImage(usage) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: usage === 'avatar',
      aspect: [1, 1],
      quality: 1,
    });
    const source = assets?.[0];
    if (!source) return null;

    const sourceBytes = new File(source.uri).size;
    if (sourceBytes > limits.maxImageBytes) {
      const message = `The image has ${sourceBytes} bytes; the maximum is ${limits.maxImageBytes}.`;
      throw new ActionError('image-too-large', message);
    }
    const uri = await convertToJpeg(source.uri, usage);
    return { purpose: 'image', uri, fileName: `${usage}.jpg`, bytes: new File(uri).size };
  },

  removePickedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
