import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { checkUploadRequest, getStorageKey, storageKeySchema } from '@/domain/files';

import type { UserContext } from '../context';
import { assertUploadActive, getUploadReference, type Upload } from './uploads';

function assertSameRequest(upload: Upload, input: ActionInput<'createUpload'>): void {
  assertUploadActive(upload, input.uploadId);
  const { purpose, fileName, bytes } = upload;
  if (purpose !== input.purpose || fileName !== input.fileName || bytes !== input.bytes) {
    throw new ActionError('invalid-input', `uploadId ${input.uploadId} names a different file.`);
  }
}

export async function createUpload(
  { clock, firestore, objectStore, userId }: UserContext,
  input: ActionInput<'createUpload'>,
): Promise<void> {
  const { uploadId, purpose, fileName, bytes } = input;
  checkUploadRequest(input);
  const storageKey = getStorageKey(purpose, userId, uploadId);
  if (!storageKeySchema.safeParse(storageKey).success) {
    throw new ActionError('invalid-input', `uploadId ${uploadId} is too long for a storage key.`);
  }

  const uploadReference = getUploadReference(firestore, userId, uploadId);
  const existingUpload = (await uploadReference.get()).data();
  if (existingUpload) {
    assertSameRequest(existingUpload, input);
    return;
  }

  const multipartUpload = await objectStore.createMultipartUpload(storageKey);
  const storedUpload = await firestore.runTransaction(async (transaction) => {
    const concurrentUpload = (await transaction.get(uploadReference)).data();
    if (concurrentUpload) return concurrentUpload;
    const upload: Upload = {
      ...multipartUpload,
      status: 'pending',
      ownerId: userId,
      purpose,
      fileName,
      bytes,
      createdAt: clock.getCurrentTime(),
    };
    transaction.create(uploadReference, upload);
    return upload;
  });

  if (storedUpload.multipartId !== multipartUpload.multipartId) {
    await objectStore.abortMultipartUpload(multipartUpload);
    assertSameRequest(storedUpload, input);
  }
}
