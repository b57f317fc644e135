import { randomUUID } from 'node:crypto';

import type { StoredFile } from '@/domain/files';
import type { AssetDraft } from '@/domain/productDraft';
import type { ServerContext } from '@/functions/src/context';

import type { SeedUser } from './accounts';
import { renderJpeg } from './art/svg';
import type { SeedFile } from './files/seedFiles';
import { runActionAs } from './seedContext';
import { fetchOrThrow } from '../fakes/fetchOrThrow';

async function uploadFile(
  context: ServerContext,
  owner: SeedUser,
  { purpose, fileName, createContent }: SeedFile,
): Promise<StoredFile> {
  const content = await createContent();
  const uploadId = randomUUID();
  const request = { uploadId, purpose, fileName, bytes: content.length };
  await runActionAs(context, owner, 'createUpload', request);
  const { parts } = await runActionAs(context, owner, 'signMissingParts', { uploadId });
  for (const { url, offset, bytes } of parts) {
    await fetchOrThrow(url, { method: 'PUT', body: content.slice(offset, offset + bytes) });
  }
  return runActionAs(context, owner, 'completeUpload', { uploadId });
}

export function uploadFiles(
  context: ServerContext,
  owner: SeedUser,
  files: SeedFile[] = [],
): Promise<AssetDraft[]> {
  return Promise.all(
    files.map(async (file) => {
      const { title = '', durationSec = null, isSample = false } = file;
      return { ...(await uploadFile(context, owner, file)), title, durationSec, isSample };
    }),
  );
}

/** Returns the storage key of `svg` as a JPEG image. */
export async function uploadDrawing(context: ServerContext, owner: SeedUser, svg: string) {
  const createContent = () => renderJpeg(svg);
  const image = await uploadFile(context, owner, {
    purpose: 'image',
    fileName: 'image.jpg',
    createContent,
  });
  return image.storageKey;
}
