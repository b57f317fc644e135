import { ActionError } from '@/domain/errors';
import type { ImagePicker } from '@/services/ImagePicker';

import { chooseFiles } from './chooseFiles';

export const previewImagePicker: ImagePicker = {
  async pickImage() {
    const [file] = await chooseFiles({ accept: 'image/*', multiple: false });
    return file ? { uri: URL.createObjectURL(file), bytes: file.size } : null;
  },

  async convertToJpeg(sourceUri, getTransform) {
    const source = await (await fetch(sourceUri)).blob();
    const image = await createImageBitmap(source).catch((cause: unknown) => {
      throw new ActionError('image-type-unsupported', `Cannot decode ${sourceUri}.`, { cause });
    });
    const { crop, outputSize } = getTransform(image);
    const { width, height } = outputSize;
    const canvas = new OffscreenCanvas(width, height);
    canvas
      .getContext('2d')
      ?.drawImage(image, crop.originX, crop.originY, crop.width, crop.height, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size, width, height };
  },
};
