import type { DownloadedFile, FileSharer, SharedFile } from '@/services/FileSharer';

function downloadUri({ fileName, uri }: DownloadedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

function downloadFile({ content, ...file }: SharedFile): Promise<void> {
  const uri = URL.createObjectURL(new Blob([content], { type: file.contentType }));
  return downloadUri({ ...file, uri });
}

export const previewFileSharer: FileSharer = {
  shareFile: downloadFile,
  saveFile: (file) => downloadFile(file).then(() => true),
  shareDownloadedFile: downloadUri,
  // The browser's own PDF viewer has the print dialog.
  printPdf: (uri) => Promise.resolve(void open(uri)),
};
