import type { FileSharer, SharedFile } from '@/services/FileSharer';

function downloadFile({ fileName, contentType, content }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: contentType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  return Promise.resolve();
}

export const previewFileSharer: FileSharer = {
  shareFile: downloadFile,
  saveFile: (file) => downloadFile(file).then(() => true),
};
