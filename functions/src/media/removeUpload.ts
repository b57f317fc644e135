import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import type { UserContext } from '../context';
import { isUploadReferenced } from './isUploadReferenced';
import { getUploadReferenceByKey } from './uploads';

export async function removeUpload(
  { firestore, objectStore, userId }: UserContext,
  { storageKey }: ActionInput<'removeUpload'>,
): Promise<void> {
  const uploadReference = getUploadReferenceByKey(firestore, storageKey);
  const removedUpload = await firestore.runTransaction(async (transaction) => {
    const upload = (await transaction.get(uploadReference)).data();
    if (upload?.storageKey !== storageKey) return null;
    if (upload.ownerId !== userId) {
      throw new ActionError('forbidden', `User ${userId} does not own ${storageKey}.`);
    }
    if (
      upload.status === 'complete' &&
      (await isUploadReferenced(firestore, transaction, upload))
    ) {
      throw new ActionError(
        'file-in-use',
        `A product, post, checkout, order, page or message references ${storageKey}.`,
      );
    }
    transaction.set(uploadReference, { ...upload, status: 'removed', errorCode: 'not-found' });
    return upload;
  });
  if (!removedUpload) return;

  await objectStore.abortMultipartUpload(removedUpload);
  await objectStore.deleteObject(storageKey);
}
