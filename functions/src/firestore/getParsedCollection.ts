import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';
import type * as z from 'zod';

/** Returns a reference whose reads are parsed by `schema` and whose writes are typed by it. */
export function getParsedCollection<Model extends DocumentData>(
  firestore: Firestore,
  path: string,
  schema: z.ZodType<Model>,
): CollectionReference<Model, Model> {
  return firestore.collection(path).withConverter<Model, Model>({
    toFirestore: (model: Model) => model,
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  });
}
