import * as z from 'zod';

import { ActionError } from './errors';
import { BYTES_PER_MEGABYTE, limits } from './limits';
import { createTextSchema, failWith } from './validation';

/** An `image` is a cover or an avatar, and is public. A `file` is sold, and is private. */
export const uploadPurposeSchema = z.enum(['image', 'file']);
export type UploadPurpose = z.infer<typeof uploadPurposeSchema>;

interface UploadPolicy {
  maxBytes: number;
  extensions: string[];
  contentTypes: string[];
}

export const uploadPolicies: Record<UploadPurpose, UploadPolicy> = {
  image: {
    maxBytes: limits.maxImageBytes,
    extensions: ['jpg', 'jpeg', 'png'],
    contentTypes: ['image/jpeg', 'image/png'],
  },
  file: { maxBytes: limits.maxFileBytes, extensions: ['pdf'], contentTypes: ['application/pdf'] },
};

/** `{purpose}/{ownerId}/{uploadId}`, so that a key names its owner. */
export const storageKeySchema = z.string().regex(/^(image|file)(\/[A-Za-z0-9][\w-]{0,127}){2}$/);

export const fileNameSchema = createTextSchema(limits.maxFileNameLength, 'file-name-invalid').regex(
  /^[^\p{Cc}/\\]+$/u,
  failWith('file-name-invalid'),
);

export const uploadRequestSchema = z.object({
  purpose: uploadPurposeSchema,
  fileName: fileNameSchema,
  bytes: z.int().nonnegative(),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

/** A completed upload whose size and type the server has verified. */
export const storedFileSchema = z.object({
  storageKey: storageKeySchema,
  fileName: fileNameSchema,
  bytes: z.int().positive(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** Checks what is known before the upload. The server checks the content after it. */
export function assertUploadAllowed({ purpose, fileName, bytes }: UploadRequest): void {
  const { maxBytes, extensions } = uploadPolicies[purpose];
  if (!extensions.some((extension) => fileName.toLowerCase().endsWith(`.${extension}`))) {
    throw new ActionError(
      `${purpose}-type-unsupported`,
      `fileName ${fileName} must end with one of: ${extensions.join(', ')}.`,
    );
  }
  if (bytes === 0) throw new ActionError('file-empty', `File ${fileName} has 0 bytes.`);
  if (bytes > maxBytes) {
    throw new ActionError(`${purpose}-too-large`, `bytes is ${bytes}; the maximum is ${maxBytes}.`);
  }
}

export function formatFileSize(bytes: number): string {
  if (bytes < BYTES_PER_MEGABYTE) return `${Math.ceil(bytes / 1024)} KB`;
  const megabytes = bytes / BYTES_PER_MEGABYTE;
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}

export function getStorageKey(purpose: UploadPurpose, ownerId: string, uploadId: string): string {
  return `${purpose}/${ownerId}/${uploadId}`;
}
