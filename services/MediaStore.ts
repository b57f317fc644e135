import type { StoredFile } from '@/domain/files';

import type { LocalFile } from './FilePicker';
import type { TransferProgress } from './FileStorage';

export interface UploadTask {
  id: string;
  /** Rejects with an `ActionError`. After the code `unreachable`, `resume(id)` continues it. */
  result: Promise<StoredFile>;
  /** Stops the transfer and deletes its parts. `result` then rejects. */
  cancel(): void;
}

export interface MediaStore {
  upload(file: LocalFile, onProgress: (progress: TransferProgress) => void): UploadTask;
  /** Sends only the parts that the server lacks, and reports to the original `onProgress`. */
  resume(id: string): UploadTask;
  getDownloadUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
