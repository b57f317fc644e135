import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';
import { ActionError, errorCodeSchema } from '@/domain/errors';
import {
  contentTypeSchema,
  storageKeySchema,
  type UploadPurpose,
  uploadPurposeSchema,
} from '@/domain/files';

import { findDocuments } from '../firestore/findDocuments';
import { getParsedCollection } from '../firestore/getParsedCollection';

const uploadBaseSchema = z.object({
  ownerId: z.string(),
  purpose: uploadPurposeSchema,
  storageKey: z.string(),
  multipartId: z.string(),
  fileName: z.string(),
  bytes: z.int(),
  createdAt: timestampSchema,
  /** When `cleanUpUploads` reads the record again. It finds a new record by `createdAt`. */
  nextCheckAt: timestampSchema.nullable().default(null),
  /** The first of the consecutive checks that found no reference. */
  unreferencedSince: timestampSchema.nullable().default(null),
  /** The takedowns that withhold this image from its public URL. */
  takedownIds: z.array(z.string()).default([]),
});

/**
 * `uploads/{ownerId}:{uploadId}`. A removed upload keeps its document, so that its key, which
 * caches and reviewers have seen, never names different content.
 */
const uploadSchema = z.discriminatedUnion('status', [
  uploadBaseSchema.extend({ status: z.literal('pending') }),
  uploadBaseSchema.extend({ status: z.literal('complete'), contentType: contentTypeSchema }),
  uploadBaseSchema.extend({ status: z.literal('removed'), errorCode: errorCodeSchema }),
]);
export type Upload = z.infer<typeof uploadSchema>;
export type CompletedUpload = Extract<Upload, { status: 'complete' }>;

export function getUploadCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'uploads', uploadSchema);
}

export function getUploadReference(firestore: Firestore, ownerId: string, uploadId: string) {
  return getUploadCollection(firestore).doc(`${ownerId}:${uploadId}`);
}

/** `storageKey` must match `storageKeySchema`. */
export function getUploadReferenceByKey(firestore: Firestore, storageKey: string) {
  const [, ownerId = '', uploadId = ''] = storageKey.split('/');
  return getUploadReference(firestore, ownerId, uploadId);
}

/** Throws `not-found` for an unknown upload, and the cause of its removal for a removed one. */
export function assertUploadActive(
  upload: Upload | undefined,
  uploadId: string,
): asserts upload is Exclude<Upload, { status: 'removed' }> {
  if (!upload) throw new ActionError('not-found', `Upload ${uploadId} does not exist.`);
  if (upload.status === 'removed') {
    throw new ActionError(upload.errorCode, `Upload ${uploadId} was removed.`);
  }
}

/** Returns `null` unless `storageKey`, which may be any string, names a verified object. */
export async function getCompletedUpload(
  firestore: Firestore,
  storageKey: string,
): Promise<CompletedUpload | null> {
  if (!storageKeySchema.safeParse(storageKey).success) return null;
  const upload = (await getUploadReferenceByKey(firestore, storageKey).get()).data();
  return upload?.status === 'complete' && upload.storageKey === storageKey ? upload : null;
}

/** Omits each key that is not a completed upload of `ownerId` with this `purpose`. */
export async function findCompletedUploads(
  firestore: Firestore,
  transaction: Transaction,
  filter: { ownerId: string; purpose: UploadPurpose; storageKeys: string[] },
): Promise<CompletedUpload[]> {
  const { ownerId, purpose, storageKeys } = filter;
  const references = storageKeys
    .filter((storageKey) => storageKey.startsWith(`${purpose}/${ownerId}/`))
    .map((storageKey) => getUploadReferenceByKey(firestore, storageKey));
  const uploads = await findDocuments(transaction, references);
  return uploads
    .filter((upload) => upload.status === 'complete')
    .filter((upload) => upload.purpose === purpose);
}
