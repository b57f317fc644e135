import { ActionError, getErrorCode } from '@/domain/errors';
import { assertUploadAllowed, type StoredFile } from '@/domain/files';

import { sendMissingParts, type Upload, type UploadServices } from './sendMissingParts';

/** The first retry is immediate, because an expired URL only needs a new signature. */
const RETRY_DELAYS_MS = [0, 1_000, 3_000];

function assertNotCancelled({ uploadId, abortController }: Upload): void {
  if (abortController.signal.aborted) {
    throw new ActionError('upload-incomplete', `Upload ${uploadId} was cancelled.`);
  }
}

async function attemptUpload(services: UploadServices, upload: Upload): Promise<StoredFile> {
  const { uploadId } = upload;
  const { purpose, fileName, bytes } = upload.file;
  await services.dispatchAction('createUpload', { uploadId, purpose, fileName, bytes });
  await sendMissingParts(services, upload);
  const storedFile = await services.dispatchAction('completeUpload', { uploadId });
  assertNotCancelled(upload);
  return storedFile;
}

/** Retries network failures. An attempt that transfers a part resets the retry count. */
export async function runUpload(services: UploadServices, upload: Upload): Promise<StoredFile> {
  assertUploadAllowed(upload.file);
  let retryIndex = 0;
  for (;;) {
    const bytesBeforeAttempt = upload.transferredBytes;
    try {
      return await attemptUpload(services, upload);
    } catch (error) {
      assertNotCancelled(upload);
      if (upload.transferredBytes > bytesBeforeAttempt) retryIndex = 0;
      const delayMs = RETRY_DELAYS_MS[retryIndex];
      if (getErrorCode(error) !== 'unreachable' || delayMs === undefined) throw error;
      retryIndex += 1;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
}
