import { setFileExtension } from '@/domain/fileNames';

import type { CompletedUpload } from './uploads';
import type { ObjectStore } from '../adapters/ObjectStore';

const FILE_URL_LIFETIME_SECONDS = 15 * 60;
/** A player requests ranges for as long as the video is open. */
const VIDEO_URL_LIFETIME_SECONDS = 6 * 60 * 60;

/** Signs a download without checking access. The name's extension follows the verified type. */
export function signUploadUrl(objectStore: ObjectStore, upload: CompletedUpload): Promise<string> {
  const { storageKey, purpose, fileName, contentType } = upload;
  return objectStore.signDownloadUrl(storageKey, {
    fileName: setFileExtension(fileName, contentType),
    contentType,
    expiresInSeconds: purpose === 'video' ? VIDEO_URL_LIFETIME_SECONDS : FILE_URL_LIFETIME_SECONDS,
  });
}
