import { ActionError } from '@/domain/errors';
import { getUploadId, getUploadPurpose } from '@/domain/files';

import type { MediaStore, UploadTask } from '../MediaStore';
import type { QueuedUpload } from './queuedUploads';

/** Runs the `MediaStore` tasks of one account, by storage key. */
export class UploadSender {
  private readonly mediaStore: MediaStore;
  private readonly tasks = new Map<string, UploadTask>();

  constructor(mediaStore: MediaStore) {
    this.mediaStore = mediaStore;
  }

  async send({ file, uri }: QueuedUpload, onProgress: (transferredBytes: number) => void) {
    const { storageKey, fileName, bytes } = file;
    if (uri === null) throw new ActionError('file-unreadable', `${storageKey} has no local copy.`);
    const uploadId = getUploadId(storageKey);
    const source = { uploadId, purpose: getUploadPurpose(storageKey), fileName, bytes, uri };
    const task = this.tasks.has(storageKey)
      ? this.mediaStore.resume(uploadId)
      : this.mediaStore.upload(source, ({ transferredBytes }) => onProgress(transferredBytes));
    this.tasks.set(storageKey, task);
    await task.result;
    this.tasks.delete(storageKey);
  }

  /** Never rejects: if the removal fails, the server's daily job deletes the parts. */
  async discard(storageKey: string): Promise<void> {
    const task = this.tasks.get(storageKey);
    this.tasks.delete(storageKey);
    task?.abort();
    // A `createUpload` in flight could otherwise arrive after the removal.
    await Promise.allSettled([task?.result]);
    await Promise.allSettled([this.mediaStore.remove(storageKey)]);
  }

  abortAll(): void {
    this.tasks.forEach((task) => task.abort());
  }
}
