import * as z from 'zod';

/** An id that is safe as one segment of a document path, a storage key or a URL. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,255}$/);

/** Reads a Firestore `Timestamp` of either SDK. Both SDKs store a `Date` as a `Timestamp`. */
export const timestampSchema = z
  .custom<{ toDate(): Date }>(
    (value) => typeof value === 'object' && value !== null && 'toDate' in value,
  )
  .transform((timestamp) => timestamp.toDate());
