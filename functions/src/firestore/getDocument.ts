import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';

/** Reads a document that must exist, and otherwise throws `not-found`. */
export async function getDocument<Model extends DocumentData>(
  transaction: Transaction,
  reference: DocumentReference<Model, Model>,
): Promise<Model> {
  const document = (await transaction.get(reference)).data();
  if (!document) throw new ActionError('not-found', `Document ${reference.path} does not exist.`);
  return document;
}
