import type { DownloadedFile, SharedFile } from '@/services/FileSharer';

export function createFakeFileSharer() {
  return {
    shareFile: jest.fn<Promise<void>, [SharedFile]>().mockResolvedValue(),
    saveFile: jest.fn<Promise<boolean>, [SharedFile]>().mockResolvedValue(true),
    shareDownloadedFile: jest.fn<Promise<void>, [DownloadedFile]>().mockResolvedValue(),
    printPdf: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
  };
}
