import { randomUUID } from 'expo-crypto';

import { type ErrorCode, getErrorCode } from '@/domain/errors';
import { checkUploadRequest, fileNameSchema } from '@/domain/files';
import type { LocalFile } from '@/services/FilePicker';
import { estimateSecondsLeft } from '@/services/media/estimateSecondsLeft';

/** The key of the sentence that explains a failure. */
type UploadFailure = `errors.${ErrorCode}` | 'validation.file-name-invalid';

const TRANSIENT_FAILURES: UploadFailure[] = [
  'errors.unreachable',
  'errors.unexpected',
  'errors.upload-incomplete',
];

/** A picked file that is not stored yet. */
export interface FileUpload {
  id: string;
  file: LocalFile;
  status: 'waiting' | 'sending' | 'failed';
  failure: UploadFailure | null;
  transferredBytes: number;
  secondsLeft: number | null;
  /** The first progress report since the last start or resume, from which speed is measured. */
  attemptStart: { timeMs: number; transferredBytes: number } | null;
}

export function getUploadFailure(error: unknown): UploadFailure {
  return `errors.${getErrorCode(error)}`;
}

function checkFile(file: LocalFile): UploadFailure | null {
  try {
    checkUploadRequest(file);
  } catch (error) {
    return getUploadFailure(error);
  }
  return fileNameSchema.safeParse(file.fileName).success ? null : 'validation.file-name-invalid';
}

/** A file that the server would refuse fails at once, instead of waiting for its turn. */
export function createFileUpload(file: LocalFile): FileUpload {
  const failure = checkFile(file);
  const progress = { transferredBytes: 0, secondsLeft: null, attemptStart: null };
  return { id: randomUUID(), file, status: failure ? 'failed' : 'waiting', failure, ...progress };
}

export function recordProgress(upload: FileUpload, transferredBytes: number, timeMs: number) {
  const attemptStart = upload.attemptStart ?? { timeMs, transferredBytes };
  const attemptProgress = {
    transferredBytes: transferredBytes - attemptStart.transferredBytes,
    totalBytes: upload.file.bytes - attemptStart.transferredBytes,
  };
  const secondsLeft = estimateSecondsLeft(attemptProgress, timeMs - attemptStart.timeMs);
  return { ...upload, transferredBytes, secondsLeft, attemptStart };
}

export function isUploadActive({ status }: FileUpload): boolean {
  return status !== 'failed';
}

export function isUploadResumable({ failure }: FileUpload): boolean {
  return failure !== null && TRANSIENT_FAILURES.includes(failure);
}
