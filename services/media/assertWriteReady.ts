import { ActionError } from '@/domain/errors';

import { listStorageKeys } from './listStorageKeys';
import {
  createUploadError,
  filterUploads,
  isPermanentFailure,
  type QueuedUpload,
} from './queuedUploads';
import type { QueuedWrite } from '../write-queue/queuedWrites';
import type { QueueEntry } from '../write-queue/queueFile';
import { isRefused } from '../write-queue/WriteQueue';

function isWaitingForProduct(write: QueuedWrite, entries: QueueEntry[]): boolean {
  if (write.type === 'saveProduct' || !('productId' in write)) return false;
  return entries.some(
    (entry) =>
      entry.write.type === 'saveProduct' &&
      entry.write.productId === write.productId &&
      !isRefused(entry),
  );
}

/**
 * Throws `unreachable`, which keeps `write` queued, while it depends on an unfinished upload or on
 * its product's own write. Throws the code of an upload that has failed permanently.
 */
export function assertWriteReady(
  write: QueuedWrite,
  { uploads, entries }: { uploads: QueuedUpload[]; entries: QueueEntry[] },
): void {
  const unfinishedUploads = filterUploads(uploads, listStorageKeys(write));
  for (const { file, errorCode } of unfinishedUploads) {
    if (errorCode && isPermanentFailure(errorCode)) throw createUploadError(file, errorCode);
  }
  if (unfinishedUploads.length > 0 || isWaitingForProduct(write, entries)) {
    throw new ActionError('unreachable', `A ${write.type} write has an unsent dependency.`);
  }
}
