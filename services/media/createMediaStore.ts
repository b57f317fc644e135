import { getUploadId } from '@/domain/files';

import type { MediaStore, UploadTask } from '../MediaStore';
import { runUpload } from './runUpload';
import type { Upload, UploadServices } from './sendMissingParts';

export function createMediaStore(services: UploadServices): MediaStore {
  const { dispatchAction } = services;
  const unfinishedUploads = new Map<string, Upload>();

  function startTask(upload: Upload): UploadTask {
    const abortController = new AbortController();
    const result = runUpload(services, upload, abortController.signal).then((storedFile) => {
      unfinishedUploads.delete(upload.file.uploadId);
      return storedFile;
    });
    return { result, abort: () => abortController.abort() };
  }

  function signDownload(storageKey: string) {
    return dispatchAction('signDownloadUrl', { storageKey });
  }

  return {
    upload(file, onProgress) {
      const upload: Upload = { file, onProgress, transferredBytes: 0 };
      unfinishedUploads.set(file.uploadId, upload);
      return startTask(upload);
    },

    resume(id) {
      const upload = unfinishedUploads.get(id);
      if (!upload) throw new Error(`No unfinished upload has the id ${id}.`);
      return startTask(upload);
    },

    async getDownloadUrl(storageKey) {
      return (await signDownload(storageKey)).url;
    },

    signDownload,

    async remove(storageKey) {
      unfinishedUploads.delete(getUploadId(storageKey));
      await dispatchAction('removeUpload', { storageKey });
    },
  };
}
