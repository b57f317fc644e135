import { getStorageKey } from '@/domain/files';

import type { MediaStore, UploadTask } from '../MediaStore';
import { runUpload } from './runUpload';
import type { Upload, UploadServices } from './sendMissingParts';

interface MediaStoreServices extends UploadServices {
  /** Returns the signed-in user, whose id is part of the storage key that `cancel` removes. */
  getUserId: () => Promise<string>;
}

/** The id is not a secret, and needs to be unique only among one user's uploads. */
function createUploadId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

export function createMediaStore(services: MediaStoreServices): MediaStore {
  const { dispatchAction, getUserId } = services;
  const unfinishedUploads = new Map<string, Upload>();

  async function remove(storageKey: string): Promise<void> {
    await dispatchAction('removeUpload', { storageKey });
  }

  async function cancelUpload(upload: Upload, result: UploadTask['result']): Promise<void> {
    upload.abortController.abort();
    unfinishedUploads.delete(upload.uploadId);
    // A `createUpload` in flight could otherwise arrive after the removal.
    await Promise.allSettled([result]);
    await remove(getStorageKey(upload.file.purpose, await getUserId(), upload.uploadId));
  }

  function startTask(upload: Upload): UploadTask {
    const result = runUpload(services, upload).then((storedFile) => {
      unfinishedUploads.delete(upload.uploadId);
      return storedFile;
    });
    return {
      id: upload.uploadId,
      result,
      cancel() {
        // A failed removal leaves only unreferenced parts, which the user cannot act on.
        cancelUpload(upload, result).catch(() => undefined);
      },
    };
  }

  return {
    upload(file, onProgress) {
      const upload: Upload = {
        uploadId: createUploadId(),
        file,
        onProgress,
        abortController: new AbortController(),
        transferredBytes: 0,
      };
      unfinishedUploads.set(upload.uploadId, upload);
      return startTask(upload);
    },

    resume(id) {
      const upload = unfinishedUploads.get(id);
      if (!upload) throw new Error(`No unfinished upload has the id ${id}.`);
      return startTask(upload);
    },

    async getDownloadUrl(storageKey) {
      const { url } = await dispatchAction('signDownloadUrl', { storageKey });
      return url;
    },

    remove,
  };
}
