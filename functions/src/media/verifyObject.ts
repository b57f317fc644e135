import { uploadPolicies } from '@/domain/files';

import { detectContentType } from './detectContentType';
import type { Upload } from './uploads';
import type { ObjectStore } from '../adapters/ObjectStore';

async function isDecodableImage(content: Uint8Array): Promise<boolean> {
  // All functions share one bundle, so a static import would slow every cold start.
  const { default: sharp } = await import('sharp');
  try {
    await sharp(content).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
    return true;
  } catch {
    return false;
  }
}

/** Returns `upload` as complete, or as removed with the cause if its object is not acceptable. */
export async function verifyObject(objectStore: ObjectStore, upload: Upload): Promise<Upload> {
  const { storageKey, purpose, bytes } = upload;
  const { kind, contentTypes } = uploadPolicies[purpose];
  if ((await objectStore.getObjectSize(storageKey)) !== bytes) {
    return { ...upload, status: 'removed', errorCode: 'file-unreadable' };
  }

  const contentType = await detectContentType(objectStore, upload);
  if (contentType === undefined || !contentTypes.includes(contentType)) {
    return { ...upload, status: 'removed', errorCode: `${kind}-type-unsupported` };
  }
  if (kind === 'image' && !(await isDecodableImage(await objectStore.readObject(storageKey)))) {
    return { ...upload, status: 'removed', errorCode: 'file-unreadable' };
  }
  return { ...upload, status: 'complete', contentType };
}
