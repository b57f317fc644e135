import { storageKeySchema } from '@/domain/files';

import type { AccountStore } from './openAccountStore';

function listStorageKeys(content: unknown): string[] {
  if (typeof content === 'object' && content !== null) {
    return Object.values(content).flatMap(listStorageKeys);
  }
  const { success, data } = storageKeySchema.safeParse(content);
  return success ? [data] : [];
}

/** Cancels the unfinished uploads that `content`, a queued write or a form's draft, refers to. */
export function cancelUploads(uploadQueue: AccountStore['uploadQueue'], content: unknown): void {
  for (const storageKey of listStorageKeys(content)) uploadQueue.cancel(storageKey);
}
