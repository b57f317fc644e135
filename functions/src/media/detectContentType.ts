import { fileTypeFromBuffer } from 'file-type/core';

import { type ContentType, contentTypeSchema } from '@/domain/files';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import type { Upload } from './uploads';
import type { ObjectStore } from '../adapters/ObjectStore';

/** The sample size that file-type uses for streams. */
const TYPE_SAMPLE_BYTES = 4_100;
/** pdf.js, the app's viewer, finds the header within this prefix. file-type needs it at offset 0. */
const PDF_HEADER_SEARCH_BYTES = 1_024;
/** A ZIP archive ends with the names of its entries. This suffix holds about 10,000. */
const ZIP_DIRECTORY_BYTES = BYTES_PER_MEGABYTE;
/** Apple's editors and some Android cameras write these brands into `.mp4` files. */
const MP4_VARIANTS = ['video/x-m4v', 'video/3gpp'];

/** Readers open an EPUB whose `mimetype` entry is not the first, which file-type reports as ZIP. */
async function hasEpubEntries(objectStore: ObjectStore, { storageKey, bytes }: Upload) {
  const range = { offset: Math.max(bytes - ZIP_DIRECTORY_BYTES, 0), bytes: ZIP_DIRECTORY_BYTES };
  const directory = Buffer.from(await objectStore.readObject(storageKey, range));
  return directory.includes('META-INF/container.xml') && directory.includes('.opf');
}

/** Returns `undefined` unless the object's content has one of the accepted types. */
export async function detectContentType(
  objectStore: ObjectStore,
  upload: Upload,
): Promise<ContentType | undefined> {
  const range = { offset: 0, bytes: TYPE_SAMPLE_BYTES };
  const sample = Buffer.from(await objectStore.readObject(upload.storageKey, range));
  const mimeType = (await fileTypeFromBuffer(sample))?.mime;

  if (mimeType === undefined) {
    const hasPdfHeader = sample.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');
    return hasPdfHeader ? 'application/pdf' : undefined;
  }
  if (mimeType === 'application/zip') {
    return (await hasEpubEntries(objectStore, upload)) ? 'application/epub+zip' : undefined;
  }
  return MP4_VARIANTS.includes(mimeType) ? 'video/mp4' : contentTypeSchema.safeParse(mimeType).data;
}
