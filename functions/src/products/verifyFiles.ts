import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import type { StoredFile, UploadPurpose } from '@/domain/files';

import type { UserContext } from '../context';
import { findCompletedUploads } from '../media/uploads';

/**
 * Checks that each of `files` is a completed upload of the caller with one of `purposes`. Returns
 * each file once, with the name, the size and the type of its upload record.
 */
export async function verifyFiles<File extends { storageKey: string }>(
  { firestore, userId }: UserContext,
  transaction: Transaction,
  purposes: UploadPurpose[],
  files: File[],
): Promise<(File & StoredFile)[]> {
  const filesByKey = new Map(files.map((file) => [file.storageKey, file]));
  const storageKeys = [...filesByKey.keys()];
  const uploadsByPurpose = await Promise.all(
    purposes.map((purpose) =>
      findCompletedUploads(firestore, transaction, { ownerId: userId, purpose, storageKeys }),
    ),
  );
  const uploads = uploadsByPurpose.flat();

  return [...filesByKey.values()].map((file) => {
    const upload = uploads.find(({ storageKey }) => storageKey === file.storageKey);
    if (!upload) {
      throw new ActionError(
        'upload-incomplete',
        `${file.storageKey} is not a completed ${purposes.join(' or ')} upload of user ${userId}.`,
      );
    }
    const { fileName, bytes, contentType } = upload;
    return { ...file, fileName, bytes, contentType };
  });
}
