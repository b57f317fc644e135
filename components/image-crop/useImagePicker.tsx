import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/contexts/services';
import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';
import type { LocalFile } from '@/services/FilePicker';
import type { JpegImage } from '@/services/ImagePicker';
import { CENTERED_CROP, type Crop } from '@/services/media/cropGeometry';
import {
  type CroppedUsage,
  getImageTransform,
  type ImageUsage,
} from '@/services/media/getImageTransform';

import { CropDialog } from './CropDialog';

interface CropRequest {
  image: JpegImage;
  usage: CroppedUsage;
  resolve: (crop: Crop | null) => void;
}

/**
 * `pickImage` returns a JPEG to upload, or `null` if the user cancels. An avatar or a cover is
 * first framed in `cropDialog`, which the caller renders.
 */
export function useImagePicker() {
  const { imagePicker } = useServices();
  const [request, setRequest] = useState<CropRequest | null>(null);

  // Cancels the pending pick when the caller unmounts.
  useEffect(() => () => request?.resolve(null), [request]);

  function convertImage(uri: string, usage: ImageUsage, crop?: Crop) {
    return imagePicker.convertToJpeg(uri, (size) => getImageTransform(size, usage, crop));
  }

  /** The dialog shows a reduced copy, because a camera's original can exceed the texture limit. */
  async function requestCrop(uri: string, usage: CroppedUsage): Promise<Crop | null> {
    const image = await convertImage(uri, 'preview');
    const crop = await new Promise<Crop | null>((resolve) => setRequest({ image, usage, resolve }));
    setRequest(null);
    return crop;
  }

  async function pickImage(usage: ImageUsage): Promise<LocalFile | null> {
    Keyboard.dismiss();
    const source = await imagePicker.pickImage();
    if (!source) return null;
    if (source.bytes > limits.maxImageBytes) {
      const message = `The image has ${source.bytes} bytes; the maximum is ${limits.maxImageBytes}.`;
      throw new ActionError('image-too-large', message);
    }
    const crop = usage === 'preview' ? CENTERED_CROP : await requestCrop(source.uri, usage);
    if (!crop) return null;
    const { uri, bytes } = await convertImage(source.uri, usage, crop);
    return { purpose: 'image', uri, fileName: `${usage}.jpg`, bytes };
  }

  const cropDialog = request && (
    <CropDialog image={request.image} usage={request.usage} onClose={request.resolve} />
  );
  return { pickImage, cropDialog };
}
