import { ActionError, type ErrorCode } from '@/domain/errors';
import type { StoredFile } from '@/domain/files';

import { estimateSecondsLeft } from './estimateSecondsLeft';

/** Sending the same file again cannot succeed after these. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'file-type-unsupported',
  'image-type-unsupported',
  'video-type-unsupported',
  'file-unreadable',
  'invalid-input',
  'not-found',
  'upload-cancelled',
];

/** A file that has its storage key, and that the server has not accepted yet. */
export interface QueuedUpload {
  file: StoredFile;
  /** The local copy, which is deleted after a permanent failure. */
  uri: string | null;
  status: 'waiting' | 'sending' | 'failed';
  /** Why the status is `failed`. */
  errorCode: ErrorCode | null;
  transferredBytes: number;
  secondsLeft: number | null;
  /** The first progress report since the last start, from which the speed is measured. */
  firstProgress: { timeMs: number; transferredBytes: number } | null;
}

export function createQueuedUpload(file: StoredFile, uri: string | null): QueuedUpload {
  const progress = { transferredBytes: 0, secondsLeft: null, firstProgress: null };
  return { file, uri, status: 'waiting', errorCode: null, ...progress };
}

export function isPermanentFailure(errorCode: ErrorCode | null): boolean {
  return errorCode !== null && PERMANENT_ERROR_CODES.includes(errorCode);
}

export function isRetryable({ status, errorCode }: QueuedUpload): boolean {
  return status === 'failed' && !isPermanentFailure(errorCode);
}

export function filterUploads(uploads: QueuedUpload[], storageKeys: string[]): QueuedUpload[] {
  return uploads.filter(({ file }) => storageKeys.includes(file.storageKey));
}

export function createUploadError(file: StoredFile, errorCode: ErrorCode): ActionError {
  return new ActionError(errorCode, `The upload of ${file.storageKey} failed with ${errorCode}.`);
}

export function recordProgress(upload: QueuedUpload, transferredBytes: number, timeMs: number) {
  const firstProgress = upload.firstProgress ?? { timeMs, transferredBytes };
  const progressSinceStart = {
    transferredBytes: transferredBytes - firstProgress.transferredBytes,
    totalBytes: upload.file.bytes - firstProgress.transferredBytes,
  };
  const secondsLeft = estimateSecondsLeft(progressSinceStart, timeMs - firstProgress.timeMs);
  return { transferredBytes, secondsLeft, firstProgress };
}
