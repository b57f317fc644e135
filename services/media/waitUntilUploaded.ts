import type { StoreApi } from 'zustand/vanilla';

import { createUploadError, filterUploads, type QueuedUpload } from './queuedUploads';

/** Resolves when `store` has no upload of `storageKeys`. Rejects when one of them has failed. */
export function waitUntilUploaded(
  store: StoreApi<{ uploads: QueuedUpload[] }>,
  storageKeys: string[],
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(checkUploads);

    function checkUploads() {
      const uploads = filterUploads(store.getState().uploads, storageKeys);
      const failedUpload = uploads.find(({ errorCode }) => errorCode !== null);
      if (uploads.length > 0 && !failedUpload) return;
      unsubscribe();
      if (failedUpload?.errorCode)
        reject(createUploadError(failedUpload.file, failedUpload.errorCode));
      else resolve();
    }

    checkUploads();
  });
}
