import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { type StoredFile, storedFileSchema } from '@/domain/files';

import type { ObjectStore } from '../adapters/ObjectStore';
import type { UserContext } from '../context';
import { listMissingParts } from './listMissingParts';
import { assertUploadActive, getUploadReference, type Upload } from './uploads';
import { verifyObject } from './verifyObject';
import { getDocument } from '../firestore/getDocument';

/** Ends the multipart upload, which invalidates its part URLs before the content is verified. */
async function assembleObject(objectStore: ObjectStore, upload: Upload): Promise<void> {
  try {
    const parts = await objectStore.listParts(upload);
    const missingPartCount = listMissingParts(upload.bytes, parts).length;
    if (missingPartCount > 0) {
      throw new ActionError(
        'upload-incomplete',
        `Upload ${upload.storageKey} lacks ${missingPartCount} part(s).`,
      );
    }
    await objectStore.completeMultipartUpload(upload, parts);
  } catch (error) {
    // An interrupted or concurrent call may have assembled the object already.
    if ((await objectStore.getObjectSize(upload.storageKey)) === null) throw error;
  }
}

export async function completeUpload(
  { firestore, objectStore, userId }: UserContext,
  { uploadId }: ActionInput<'completeUpload'>,
): Promise<StoredFile> {
  const uploadReference = getUploadReference(firestore, userId, uploadId);
  const upload = (await uploadReference.get()).data();
  assertUploadActive(upload, uploadId);
  if (upload.status === 'complete') return storedFileSchema.parse(upload);

  await assembleObject(objectStore, upload);
  const verifiedUpload = await verifyObject(objectStore, upload);
  const storedUpload = await firestore.runTransaction(async (transaction) => {
    const currentUpload = await getDocument(transaction, uploadReference);
    if (currentUpload.status !== 'pending') return currentUpload;
    if (currentUpload.multipartId !== upload.multipartId) {
      throw new ActionError('upload-incomplete', `Upload ${uploadId} has been restarted.`);
    }
    transaction.set(uploadReference, verifiedUpload);
    return verifiedUpload;
  });

  if (storedUpload.status === 'removed') await objectStore.deleteObject(upload.storageKey);
  assertUploadActive(storedUpload, uploadId);
  return storedFileSchema.parse(storedUpload);
}
