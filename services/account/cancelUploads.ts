import { storageKeySchema } from '@/domain/files';

import type { UploadQueue } from '../media/UploadQueue';

export type UploadCanceller = Pick<UploadQueue, 'cancel'>;

function listStorageKeys(content: unknown): string[] {
  if (typeof content === 'object' && content !== null) {
    return Object.values(content).flatMap(listStorageKeys);
  }
  const { success, data } = storageKeySchema.safeParse(content);
  return success ? [data] : [];
}

/** Cancels the unfinished uploads that `content`, a queued write or a form's draft, refers to. */
export function cancelUploads(uploadQueue: UploadCanceller, content: unknown): void {
  for (const storageKey of listStorageKeys(content)) uploadQueue.cancel(storageKey);
}
