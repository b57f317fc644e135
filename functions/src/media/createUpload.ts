import type { Firestore } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { checkUploadRequest, getStorageKey, storageKeySchema } from '@/domain/files';
import { limits } from '@/domain/limits';

import type { ObjectStore } from '../adapters/ObjectStore';
import type { UserContext } from '../context';
import {
  assertUploadActive,
  getUploadCollection,
  getUploadReference,
  type Upload,
} from './uploads';

function assertSameRequest(upload: Upload, input: ActionInput<'createUpload'>): void {
  assertUploadActive(upload, input.uploadId);
  const { purpose, fileName, bytes } = upload;
  if (purpose !== input.purpose || fileName !== input.fileName || bytes !== input.bytes) {
    throw new ActionError('invalid-input', `uploadId ${input.uploadId} names a different file.`);
  }
}

async function hasStoredContent(objectStore: ObjectStore, upload: Upload): Promise<boolean> {
  // In this order, a concurrent completion is seen either as parts or as the object.
  return (
    (await objectStore.listParts(upload)).length > 0 ||
    (await objectStore.getObjectSize(upload.storageKey)) !== null
  );
}

async function assertPendingCountAllowed(firestore: Firestore, userId: string): Promise<void> {
  const query = getUploadCollection(firestore)
    .where('ownerId', '==', userId)
    .where('status', '==', 'pending');
  const { count } = (await query.count().get()).data();
  if (count >= limits.maxPendingUploadCount) {
    const message = `User ${userId} has ${count} pending uploads; the maximum is ${limits.maxPendingUploadCount}.`;
    throw new ActionError('too-many-uploads', message);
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
    if (await hasStoredContent(objectStore, existingUpload)) return;
  } else {
    await assertPendingCountAllowed(firestore, userId);
  }

  // An upload without content starts again, because the bucket may have aborted it.
  const multipartUpload = await objectStore.createMultipartUpload(storageKey);
  const storedUpload = await firestore.runTransaction(async (transaction) => {
    const currentUpload = (await transaction.get(uploadReference)).data();
    const isReplaceable =
      currentUpload?.status === 'pending' &&
      currentUpload.multipartId === existingUpload?.multipartId;
    if (currentUpload && !isReplaceable) return currentUpload;
    const upload: Upload = {
      ...multipartUpload,
      status: 'pending',
      ownerId: userId,
      purpose,
      fileName,
      bytes,
      createdAt: clock.getCurrentTime(),
      nextCheckAt: null,
      unreferencedSince: null,
      takedownIds: [],
    };
    transaction.set(uploadReference, upload);
    return upload;
  });

  if (storedUpload.multipartId !== multipartUpload.multipartId) {
    await objectStore.abortMultipartUpload(multipartUpload);
    assertSameRequest(storedUpload, input);
  } else if (existingUpload) {
    await objectStore.abortMultipartUpload(existingUpload);
  }
}
