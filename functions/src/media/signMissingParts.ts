import type { ActionInput, ActionOutput } from '@/domain/actions';

import type { UserContext } from '../context';
import { listMissingParts } from './listMissingParts';
import { assertUploadActive, getUploadReference } from './uploads';

const PART_URL_LIFETIME_SECONDS = 60 * 60;

export async function signMissingParts(
  { firestore, objectStore, userId }: UserContext,
  { uploadId }: ActionInput<'signMissingParts'>,
): Promise<ActionOutput<'signMissingParts'>> {
  const upload = (await getUploadReference(firestore, userId, uploadId).get()).data();
  assertUploadActive(upload, uploadId);
  // The object also exists if completeUpload was interrupted before it recorded the result.
  if ((await objectStore.getObjectSize(upload.storageKey)) !== null) return { parts: [] };

  const missingParts = listMissingParts(upload.bytes, await objectStore.listParts(upload));
  const parts = await Promise.all(
    missingParts.map(async ({ partNumber, offset, bytes }) => {
      const part = { partNumber, bytes, expiresInSeconds: PART_URL_LIFETIME_SECONDS };
      return { url: await objectStore.signPartUrl(upload, part), offset, bytes };
    }),
  );
  return { parts };
}
