import type { SharedFile } from '@/services/FileSharer';

export function createFakeFileSharer() {
  return {
    shareFile: jest.fn<Promise<void>, [SharedFile]>().mockResolvedValue(),
    saveFile: jest.fn<Promise<boolean>, [SharedFile]>().mockResolvedValue(true),
  };
}
