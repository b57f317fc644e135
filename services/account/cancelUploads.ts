import { listStorageKeys } from '../media/listStorageKeys';
import type { UploadQueue } from '../media/UploadQueue';

export type UploadCanceller = Pick<UploadQueue, 'cancel'>;

/** Cancels the unfinished uploads that `content`, a queued write or a form's draft, refers to. */
export function cancelUploads(uploadQueue: UploadCanceller, content: unknown): void {
  for (const storageKey of listStorageKeys(content)) uploadQueue.cancel(storageKey);
}
