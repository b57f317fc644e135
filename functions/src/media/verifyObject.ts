import { fileTypeFromBuffer } from 'file-type/core';

import { uploadPolicies } from '@/domain/files';

import type { Upload } from './uploads';
import type { ObjectStore } from '../adapters/ObjectStore';

/** The sample size that file-type uses for streams. */
const TYPE_SAMPLE_BYTES = 4_100;
/** pdf.js, the app's viewer, finds the header within this prefix. file-type needs it at offset 0. */
const PDF_HEADER_SEARCH_BYTES = 1_024;

async function detectContentType(content: Uint8Array): Promise<string | undefined> {
  const fileType = await fileTypeFromBuffer(content);
  const hasPdfHeader = Buffer.from(content.subarray(0, PDF_HEADER_SEARCH_BYTES)).includes('%PDF-');
  return fileType?.mime ?? (hasPdfHeader ? 'application/pdf' : undefined);
}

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
  if ((await objectStore.getObjectSize(storageKey)) !== bytes) {
    return { ...upload, status: 'removed', errorCode: 'file-unreadable' };
  }

  const isImage = purpose === 'image';
  const content = await objectStore.readObject(storageKey, isImage ? undefined : TYPE_SAMPLE_BYTES);
  const contentType = await detectContentType(content);
  if (contentType === undefined || !uploadPolicies[purpose].contentTypes.includes(contentType)) {
    return { ...upload, status: 'removed', errorCode: `${purpose}-type-unsupported` };
  }
  if (isImage && !(await isDecodableImage(content))) {
    return { ...upload, status: 'removed', errorCode: 'file-unreadable' };
  }
  return { ...upload, status: 'complete', contentType };
}
