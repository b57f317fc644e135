import * as z from 'zod';

import { errorCodeSchema } from '@/domain/errors';

import type { FileStorage } from '../FileStorage';
import { readJsonFile, reportInvalidFile, type StorageServices } from '../readJsonFile';
import { queuedWriteSchema } from './queuedWrites';

const queueEntrySchema = z.object({
  id: z.string(),
  write: queuedWriteSchema,
  /** Why the last attempt failed. `unreachable` and `rate-limited` are retried automatically. */
  errorCode: errorCodeSchema.nullable(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

const queueFileSchema = z.object({ version: z.literal(1), entries: z.array(z.unknown()) });

/** Parses each entry on its own, so that an unreadable one does not discard the others. */
export async function readQueueFile(
  services: StorageServices,
  path: string,
): Promise<QueueEntry[]> {
  const file = await readJsonFile(services, path, queueFileSchema);
  const results = (file?.entries ?? []).map((entry) => queueEntrySchema.safeParse(entry));
  const error = results.find(({ success }) => !success)?.error;
  if (error) await reportInvalidFile(services, { path, text: JSON.stringify(file), error });
  return results.flatMap(({ data }) => data ?? []);
}

export function writeQueueFile(fileStorage: FileStorage, path: string, entries: QueueEntry[]) {
  const content: z.infer<typeof queueFileSchema> = { version: 1, entries };
  return fileStorage.writeText(path, JSON.stringify(content));
}
