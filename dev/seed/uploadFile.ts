import { randomUUID } from 'node:crypto';

import type { StoredFile, UploadPurpose } from '@/domain/files';
import type { ServerContext } from '@/functions/src/context';

import type { SeedUser } from './accounts';
import { runActionAs } from './seedContext';
import { fetchOrThrow } from '../fakes/fetchOrThrow';

export async function uploadFile(
  context: ServerContext,
  owner: SeedUser,
  { purpose, fileName, content }: { purpose: UploadPurpose; fileName: string; content: Uint8Array },
): Promise<StoredFile> {
  const uploadId = randomUUID();
  const request = { uploadId, purpose, fileName, bytes: content.length };
  await runActionAs(context, owner, 'createUpload', request);
  const { parts } = await runActionAs(context, owner, 'signMissingParts', { uploadId });
  for (const { url, offset, bytes } of parts) {
    await fetchOrThrow(url, { method: 'PUT', body: content.slice(offset, offset + bytes) });
  }
  return runActionAs(context, owner, 'completeUpload', { uploadId });
}
