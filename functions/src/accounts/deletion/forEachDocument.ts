import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { processDocuments } from '../../firestore/processDocuments';

/** `processDocuments`, which then rejects if any document failed. */
export async function forEachDocument<Model extends DocumentData>(
  query: Query<Model, Model>,
  processDocument: (snapshot: QueryDocumentSnapshot<Model, Model>) => Promise<unknown>,
): Promise<void> {
  const errors = await processDocuments(query, processDocument);
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} documents failed.`);
}

/** Reads only ids, and deletes each document by itself, so the documents' size does not matter. */
export function deleteDocuments(query: Query): Promise<void> {
  return forEachDocument(query.select(), ({ ref }) => ref.delete());
}
