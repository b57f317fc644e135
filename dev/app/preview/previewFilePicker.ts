import { ActionError } from '@/domain/errors';
import { uploadPolicies } from '@/domain/files';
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

function readDuration(uri: string): Promise<number | null> {
  const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
  return new Promise((resolve) => {
    video.addEventListener('loadedmetadata', () => resolve(Math.round(video.duration)));
    video.addEventListener('error', () => resolve(null));
  });
}

export const previewFilePicker: FilePicker = {
  async pickFiles(purpose) {
    const accept = uploadPolicies[purpose].contentTypes.join(',');
    const files = await chooseFiles({ accept, multiple: true });
    return Promise.all(
      files.map(async (file) => {
        const uri = createFileUrl(file);
        const durationSec = purpose === 'video' ? await readDuration(uri) : undefined;
        return { purpose, uri, fileName: file.name, bytes: file.size, durationSec };
      }),
    );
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
