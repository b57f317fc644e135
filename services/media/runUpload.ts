import { ActionError, type ErrorCode, getErrorCode } from '@/domain/errors';
import type { StoredFile } from '@/domain/files';

import { sendMissingParts, type Upload, type UploadServices } from './sendMissingParts';

/** The first retry is immediate, because an expired URL only needs a new signature. */
const RETRY_DELAYS_MS = [0, 1_000, 3_000];
/** After `upload-incomplete`, the server has lost parts, which the next attempt sends again. */
const RETRIED_CODES: ErrorCode[] = ['unreachable', 'upload-incomplete'];

function assertNotAborted({ file }: Upload, signal: AbortSignal): void {
  if (signal.aborted) {
    throw new ActionError('upload-cancelled', `Upload ${file.uploadId} was aborted.`);
  }
}

async function attemptUpload(services: UploadServices, upload: Upload, signal: AbortSignal) {
  const { uploadId, purpose, fileName, bytes } = upload.file;
  assertNotAborted(upload, signal);
  await services.dispatchAction('createUpload', { uploadId, purpose, fileName, bytes });
  assertNotAborted(upload, signal);
  await sendMissingParts(services, upload, signal);
  assertNotAborted(upload, signal);
  return services.dispatchAction('completeUpload', { uploadId });
}

/** Retries network failures. An attempt that transfers a part resets the retry count. */
export async function runUpload(
  services: UploadServices,
  upload: Upload,
  signal: AbortSignal,
): Promise<StoredFile> {
  let retryIndex = 0;
  for (;;) {
    const bytesBeforeAttempt = upload.transferredBytes;
    try {
      return await attemptUpload(services, upload, signal);
    } catch (error) {
      assertNotAborted(upload, signal);
      if (upload.transferredBytes > bytesBeforeAttempt) retryIndex = 0;
      const delayMs = RETRY_DELAYS_MS[retryIndex];
      if (!RETRIED_CODES.includes(getErrorCode(error)) || delayMs === undefined) throw error;
      retryIndex += 1;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
}
