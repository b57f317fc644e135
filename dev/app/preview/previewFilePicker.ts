import { uploadPolicies } from '@/domain/files';
import type { FilePicker } from '@/services/FilePicker';

import { chooseFiles } from './chooseFiles';

const fileUrls: string[] = [];

function createFileUrl(file: Blob): string {
  const url = URL.createObjectURL(file);
  fileUrls.push(url);
  return url;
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

  removePickedFiles() {
    fileUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
