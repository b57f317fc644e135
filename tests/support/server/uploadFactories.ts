import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getStorageKey, type StoredFile, type UploadPurpose } from '@/domain/files';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';

import { callAction } from './callAction';

export const PDF_CONTENT = Buffer.from(
  [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ].join('\n'),
);

/** An ISO base media file that has only its `ftyp` box and an empty `mdat` box. */
export function createVideoContent(majorBrand: string, ...compatibleBrands: string[]): Buffer {
  const ftypBox = Buffer.from(`\0\0\0\0ftyp${majorBrand}\0\0\0\0${compatibleBrands.join('')}`);
  ftypBox.writeUInt32BE(ftypBox.length);
  return Buffer.concat([ftypBox, Buffer.from('\0\0\0\x08mdat')]);
}

export const MP4_CONTENT = createVideoContent('isom', 'isom', 'avc1');

/** The first entry of a ZIP archive, stored without compression. */
export function createZipContent(entryName: string, text: string): Buffer {
  const header = Buffer.alloc(30);
  header.write('PK\x03\x04');
  header.writeUInt32LE(text.length, 18);
  header.writeUInt32LE(text.length, 22);
  header.writeUInt16LE(entryName.length, 26);
  return Buffer.concat([header, Buffer.from(entryName + text)]);
}

export const EPUB_CONTENT = createZipContent('mimetype', 'application/epub+zip');

interface UploadOverrides {
  purpose?: UploadPurpose;
  fileName?: string;
  content?: Uint8Array;
}

export function createImageContent(format: 'jpeg' | 'png' | 'webp' = 'jpeg'): Promise<Buffer> {
  return sharp({ create: { width: 1600, height: 1200, channels: 3, background: '#047857' } })
    .toFormat(format)
    .toBuffer();
}

export function putPart(part: { url: string; offset: number; bytes: number }, content: Uint8Array) {
  const body = new Uint8Array(content.subarray(part.offset, part.offset + part.bytes));
  return fetch(part.url, { method: 'PUT', body });
}

/** Creates a pending upload and signs its parts, without sending them. */
export async function startUpload(
  context: ServerContext,
  owner: Caller,
  { purpose = 'file', fileName = 'score.pdf', content = PDF_CONTENT }: UploadOverrides = {},
) {
  const uploadId = randomUUID();
  const bytes = content.length;
  await callAction(context, owner, 'createUpload', { uploadId, purpose, fileName, bytes });
  const { parts } = await callAction(context, owner, 'signMissingParts', { uploadId });
  return { uploadId, parts, storageKey: getStorageKey(purpose, owner.userId, uploadId) };
}

export async function uploadFile(
  context: ServerContext,
  owner: Caller,
  { content = PDF_CONTENT, ...overrides }: UploadOverrides = {},
): Promise<StoredFile> {
  const { uploadId, parts } = await startUpload(context, owner, { content, ...overrides });
  await Promise.all(parts.map((part) => putPart(part, content)));
  return callAction(context, owner, 'completeUpload', { uploadId });
}

export async function uploadImage(
  context: ServerContext,
  owner: Caller,
  { fileName = 'cover.jpg', content }: Omit<UploadOverrides, 'purpose'> = {},
): Promise<StoredFile> {
  content ??= await createImageContent();
  return uploadFile(context, owner, { purpose: 'image', fileName, content });
}

export function uploadVideo(context: ServerContext, owner: Caller): Promise<StoredFile> {
  return uploadFile(context, owner, {
    purpose: 'video',
    fileName: 'lesson.mp4',
    content: MP4_CONTENT,
  });
}
