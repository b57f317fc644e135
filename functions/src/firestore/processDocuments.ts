import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const PAGE_SIZE = 25;

/**
 * Runs `processDocument` on every result of `query`, one page at a time. A failure does not stop
 * the others. Logs and returns each failure: a scheduled function logs only its error's message.
 */
export async function processDocuments<Model extends DocumentData>(
  query: Query<Model, Model>,
  processDocument: (snapshot: QueryDocumentSnapshot<Model, Model>) => Promise<unknown>,
): Promise<Error[]> {
  const pageQuery = query.limit(PAGE_SIZE);
  const errors: Error[] = [];

  let { docs } = await pageQuery.get();
  while (docs.length > 0) {
    await Promise.all(
      docs.map((snapshot) =>
        processDocument(snapshot).catch((cause: unknown) => {
          const message = `Processing of ${snapshot.ref.path} failed.`;
          logger.error(message, cause);
          errors.push(new Error(message, { cause }));
        }),
      ),
    );
    ({ docs } = await pageQuery.startAfter(docs.at(-1)).get());
  }
  return errors;
}
