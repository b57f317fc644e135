import * as z from 'zod';

import { ActionError } from './errors';
import { BYTES_PER_MEGABYTE, limits } from './limits';
import { createTextSchema, failWith } from './validation';

/**
 * An `image` is a cover, a preview or an avatar, and is public. The others are private. A
 * `message` is the image of an inquiry message.
 */
export const uploadPurposeSchema = z.enum(['image', 'file', 'video', 'message']);
export type UploadPurpose = z.infer<typeof uploadPurposeSchema>;

export const contentTypeSchema = z.enum([
  'application/pdf',
  'application/epub+zip',
  'image/jpeg',
  'image/png',
  'video/mp4',
  'video/quicktime',
]);
export type ContentType = z.infer<typeof contentTypeSchema>;

/** The first extension of each type is the usual one. */
export const fileExtensions: Record<ContentType, [string, ...string[]]> = {
  'application/pdf': ['.pdf'],
  'application/epub+zip': ['.epub'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'video/mp4': ['.mp4'],
  'video/quicktime': ['.mov'],
};

interface UploadPolicy {
  /** Selects the error codes. An `image` must also be decodable. */
  kind: 'image' | 'file' | 'video';
  maxBytes: number;
  contentTypes: ContentType[];
}

const IMAGE_POLICY: UploadPolicy = {
  kind: 'image',
  maxBytes: limits.maxImageBytes,
  contentTypes: ['image/jpeg', 'image/png'],
};

export const uploadPolicies: Record<UploadPurpose, UploadPolicy> = {
  image: IMAGE_POLICY,
  message: IMAGE_POLICY,
  file: {
    kind: 'file',
    maxBytes: limits.maxFileBytes,
    contentTypes: ['application/pdf', 'application/epub+zip', 'image/jpeg', 'image/png'],
  },
  video: {
    kind: 'video',
    maxBytes: limits.maxVideoBytes,
    contentTypes: ['video/mp4', 'video/quicktime'],
  },
};

/** `{purpose}/{ownerId}/{uploadId}`, so that a key names its owner. */
export const storageKeySchema = z
  .string()
  .regex(/^(image|file|video|message)(\/[A-Za-z0-9][\w-]{0,127}){2}$/);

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

/** An uploaded file. The server replaces a client's values with the ones that it has verified. */
export const storedFileSchema = z.object({
  storageKey: storageKeySchema,
  fileName: fileNameSchema,
  bytes: z.int().positive(),
  contentType: contentTypeSchema.default('application/pdf'),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

export function getContentTypeByName(fileName: string): ContentType | undefined {
  return contentTypeSchema.options.find((contentType) =>
    fileExtensions[contentType].some((extension) => fileName.toLowerCase().endsWith(extension)),
  );
}

/**
 * Checks what is known before the upload, and returns the type that the name suggests. The server
 * checks the content after the upload.
 */
export function checkUploadRequest({ purpose, fileName, bytes }: UploadRequest): ContentType {
  const { kind, maxBytes, contentTypes } = uploadPolicies[purpose];
  const contentType = getContentTypeByName(fileName);
  if (contentType === undefined || !contentTypes.includes(contentType)) {
    throw new ActionError(
      `${kind}-type-unsupported`,
      `fileName ${fileName} must have the extension of one of: ${contentTypes.join(', ')}.`,
    );
  }
  if (bytes === 0) throw new ActionError('file-empty', `File ${fileName} has 0 bytes.`);
  if (bytes > maxBytes) {
    throw new ActionError(`${kind}-too-large`, `bytes is ${bytes}; the maximum is ${maxBytes}.`);
  }
  return contentType;
}

export function formatFileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1024) return `${kilobytes} KB`;
  const megabytes = bytes / BYTES_PER_MEGABYTE;
  if (Math.round(megabytes) < 1024) return `${megabytes.toFixed(megabytes < 9.95 ? 1 : 0)} MB`;
  return `${Number((megabytes / 1024).toFixed(2))} GB`;
}

export function getStorageKey(purpose: UploadPurpose, ownerId: string, uploadId: string): string {
  return `${purpose}/${ownerId}/${uploadId}`;
}

/** `storageKey` must match `storageKeySchema`. */
export function getUploadPurpose(storageKey: string): UploadPurpose {
  return uploadPurposeSchema.parse(storageKey.split('/')[0]);
}

export function getUploadId(storageKey: string): string {
  return storageKey.slice(storageKey.lastIndexOf('/') + 1);
}
