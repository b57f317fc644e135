import type { UploadRequest } from '@/domain/files';

export interface LocalFile extends UploadRequest {
  uri: string;
  /** Of a video. It is `null` if the phone cannot read it. */
  durationSec?: number | null;
}

export interface FilePicker {
  /** Returns an empty array if the user cancels. */
  pickFiles(purpose: 'file' | 'video'): Promise<LocalFile[]>;
  /** Deletes the copies that picking has made. */
  removePickedFiles(): void;
}
