import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore';

/** Reads `references` in one request, and omits the documents that do not exist. */
export async function findDocuments<Model extends DocumentData>(
  transaction: Transaction,
  references: DocumentReference<Model, Model>[],
): Promise<Model[]> {
  if (references.length === 0) return [];
  const snapshots = await transaction.getAll(...references);
  return snapshots.map((snapshot) => snapshot.data()).filter((document) => document !== undefined);
}
