import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { isUploadReferenced } from './isUploadReferenced';
import type { Upload } from './uploads';

export const DAY_MS = 24 * 60 * 60 * 1_000;
const RETENTION_MS = 30 * DAY_MS;
const REFERENCED_CHECK_INTERVAL_MS = 30 * DAY_MS;

/** A removed upload stays due until its object is deleted, so an interrupted run is repeated. */
async function getCheckedUpload(
  { clock, firestore }: ServerContext,
  transaction: Transaction,
  upload: Upload,
): Promise<Upload> {
  const now = clock.getCurrentTime();
  if (upload.status === 'removed') return { ...upload, nextCheckAt: now };
  if (upload.status === 'pending') {
    return { ...upload, status: 'removed', errorCode: 'upload-incomplete', nextCheckAt: now };
  }
  if (await isUploadReferenced(firestore, transaction, upload)) {
    const nextCheckAt = new Date(now.getTime() + REFERENCED_CHECK_INTERVAL_MS);
    return { ...upload, unreferencedSince: null, nextCheckAt };
  }
  const unreferencedSince = upload.unreferencedSince ?? now;
  // Every run checks an unreferenced upload, so that a reference in between restarts its 30 days.
  return now.getTime() - unreferencedSince.getTime() < RETENTION_MS
    ? { ...upload, unreferencedSince, nextCheckAt: now }
    : { ...upload, status: 'removed', errorCode: 'not-found', nextCheckAt: now };
}

/** Deletes an upload that is pending or long unreferenced, or else schedules its next check. */
export async function cleanUpUpload(
  context: ServerContext,
  reference: DocumentReference<Upload, Upload>,
): Promise<void> {
  const { firestore, objectStore } = context;
  const upload = await firestore.runTransaction(async (transaction) => {
    const storedUpload = (await transaction.get(reference)).data();
    if (!storedUpload) return null;
    const checkedUpload = await getCheckedUpload(context, transaction, storedUpload);
    transaction.set(reference, checkedUpload);
    return checkedUpload;
  });
  if (upload?.status !== 'removed') return;

  await objectStore.abortMultipartUpload(upload);
  await objectStore.deleteObject(upload.storageKey);
  // The key of an abandoned upload never named content, so its phone may start it again.
  if (upload.errorCode === 'upload-incomplete') await reference.delete();
  else await reference.update({ nextCheckAt: null });
}
