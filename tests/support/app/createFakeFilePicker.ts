import type { UploadPurpose } from '@/domain/files';
import type { FilePicker, LocalFile } from '@/services/FilePicker';

import type { MemoryFileStorage } from './createMemoryFileStorage';

interface QueuedFile {
  fileName: string;
  content: Uint8Array;
  /** The size that the picker reports, for tests of the limits. Defaults to `content.length`. */
  bytes?: number;
  durationSec?: number;
}

interface FakeFilePicker extends FilePicker {
  /** Sets the result of one later pick. A pick with nothing queued is a cancelled one. */
  queueFiles(...files: QueuedFile[]): void;
}

export function createFakeFilePicker(fileStorage: MemoryFileStorage): FakeFilePicker {
  const queuedPicks: QueuedFile[][] = [];

  function takeNextPick(purpose: UploadPurpose): LocalFile[] {
    return (queuedPicks.shift() ?? []).map(({ content, ...file }) => ({
      purpose,
      bytes: content.length,
      uri: fileStorage.addFile(file.fileName, content),
      ...file,
    }));
  }

  return {
    queueFiles(...files) {
      queuedPicks.push(files);
    },
    pickFiles: (purpose) => Promise.resolve(takeNextPick(purpose)),
    removePickedFiles: () => void fileStorage.removeDirectory('picked'),
  };
}
