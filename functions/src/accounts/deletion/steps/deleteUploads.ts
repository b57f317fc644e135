import { getErrorCode } from '@/domain/errors';

import { removeUpload } from '../../../media/removeUpload';
import { getUploadCollection } from '../../../media/uploads';
import type { DeletionContext } from '../DeletionContext';
import { forEachDocument } from '../forEachDocument';

/** Keeps each upload that a sold product, a post, an order or a message still references. */
export function deleteUploads(context: DeletionContext): Promise<void> {
  const uploads = getUploadCollection(context.firestore).where('ownerId', '==', context.userId);
  return forEachDocument(uploads, async (snapshot) => {
    const { storageKey } = snapshot.data();
    try {
      await removeUpload({ ...context, isStaff: false }, { storageKey });
      await snapshot.ref.delete();
    } catch (error) {
      if (getErrorCode(error) !== 'file-in-use') throw error;
    }
  });
}
