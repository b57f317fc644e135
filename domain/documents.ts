import * as z from 'zod';

/** An id that is safe as one segment of a document path, a storage key or a URL. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,255}$/);

const firestoreTimestampSchema = z
  .custom<{ toDate(): Date }>(
    (value) => typeof (value as { toDate?: unknown } | null | undefined)?.toDate === 'function',
  )
  .transform((timestamp) => timestamp.toDate());

/**
 * Reads a point in time from Firestore (a `Timestamp` of either SDK), from the cache (a `Date`),
 * and from an action's input or the write queue's file (ISO 8601 text).
 */
export const timestampSchema = z.union([
  firestoreTimestampSchema,
  z.date(),
  z.iso.datetime().transform((text) => new Date(text)),
]);
