import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';
import type { FilePicker } from '@/services/FilePicker';
import { getImageTransform, type ImageUsage } from '@/services/media/getImageTransform';

const fileUrls: string[] = [];

function createFileUrl(file: Blob): string {
  const url = URL.createObjectURL(file);
  fileUrls.push(url);
  return url;
}

function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function convertToJpeg(source: File, usage: ImageUsage): Promise<Blob> {
  const image = await createImageBitmap(source).catch((cause: unknown) => {
    throw new ActionError('image-type-unsupported', `Cannot decode ${source.name}.`, { cause });
  });
  const { crop, outputSize } = getImageTransform(image, usage);
  const { width, height } = outputSize;
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')
    ?.drawImage(image, crop.originX, crop.originY, crop.width, crop.height, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

export const previewFilePicker: FilePicker = {
  async pickPdfFiles() {
    const files = await chooseFiles({ accept: 'application/pdf', multiple: true });
    return files.map((file) => ({
      purpose: 'file',
      uri: createFileUrl(file),
      fileName: file.name.normalize('NFC'),
      bytes: file.size,
    }));
  },

  async pickImage(usage) {
    const [source] = await chooseFiles({ accept: 'image/*', multiple: false });
    if (!source) return null;
    if (source.size > limits.maxImageBytes) {
      const message = `The image has ${source.size} bytes; the maximum is ${limits.maxImageBytes}.`;
      throw new ActionError('image-too-large', message);
    }
    const jpeg = await convertToJpeg(source, usage);
    const uri = createFileUrl(jpeg);
    return { purpose: 'image', uri, fileName: `${usage}.jpg`, bytes: jpeg.size };
  },

  removePickedFiles() {
    fileUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
