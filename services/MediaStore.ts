import type { ActionOutput } from '@/domain/actions';
import type { StoredFile, UploadRequest } from '@/domain/files';

import type { TransferProgress } from './FileStorage';

export interface UploadSource extends UploadRequest {
  /** An id that an earlier launch has used continues that upload. */
  uploadId: string;
  uri: string;
}

export interface UploadTask {
  /** Rejects with an `ActionError`, after which `resume` can continue the upload. */
  result: Promise<StoredFile>;
  /** Stops the transfer, and keeps the stored parts. `result` rejects with `upload-cancelled`. */
  abort(): void;
}

export interface MediaStore {
  /** Sends the parts that the server lacks. */
  upload(file: UploadSource, onProgress: (progress: TransferProgress) => void): UploadTask;
  /** Continues a failed upload of this launch, and reports to its original `onProgress`. */
  resume(id: string): UploadTask;
  getDownloadUrl(key: string): Promise<string>;
  /** Also reports whether the URL serves a stamped copy, which has another size than the file. */
  signDownload(key: string): Promise<ActionOutput<'signDownloadUrl'>>;
  remove(key: string): Promise<void>;
}
