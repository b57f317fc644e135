import { type ContentType, fileExtensions, getContentTypeByName } from './files';
import { limits } from './limits';

/** Returns a name that `fileNameSchema` accepts. A long name is truncated before its extension. */
export function normalizeFileName(
  name: string,
  maxLength: number = limits.maxFileNameLength,
): string {
  const fileName = name
    .normalize('NFC')
    .trim()
    .replace(/[\p{Cc}/\\]/gu, '_');
  if (fileName.length <= maxLength) return fileName;

  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
  const stem = fileName.slice(0, maxLength - extension.length);
  // The last code unit can be the first half of a surrogate pair.
  return stem.replace(/[\uD800-\uDBFF]$/, '') + extension;
}

/** Returns `fileName` with an extension of `contentType`, which replaces that of another type. */
export function setFileExtension(fileName: string, contentType: ContentType): string {
  const namedType = getContentTypeByName(fileName);
  if (namedType === contentType) return fileName;
  const stem = namedType ? fileName.slice(0, fileName.lastIndexOf('.')) : fileName;
  return stem + fileExtensions[contentType][0];
}
