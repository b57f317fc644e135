import * as z from 'zod';

import { errorCodeSchema } from '@/domain/errors';

import type { AppServices } from '../AppServices';
import type { FileStorage } from '../FileStorage';
import { queuedWriteSchema } from './queuedWrites';

const queueEntrySchema = z.object({
  id: z.string(),
  write: queuedWriteSchema,
  /** Why the last attempt failed. Only `unreachable` is retried automatically. */
  errorCode: errorCodeSchema.nullable(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

const queueFileSchema = z.object({ version: z.literal(1), entries: z.array(queueEntrySchema) });

/** Text that cannot be parsed is copied aside and reported, so that the account still opens. */
export async function readQueueFile(
  { fileStorage, crashReporter }: Pick<AppServices, 'fileStorage' | 'crashReporter'>,
  path: string,
): Promise<QueueEntry[]> {
  const text = await fileStorage.readText(path);
  if (text === null) return [];
  try {
    return queueFileSchema.parse(JSON.parse(text)).entries;
  } catch (error) {
    await fileStorage.writeText(`${path}.invalid`, text);
    crashReporter.reportError(error);
    return [];
  }
}

export function writeQueueFile(fileStorage: FileStorage, path: string, entries: QueueEntry[]) {
  const content: z.infer<typeof queueFileSchema> = { version: 1, entries };
  return fileStorage.writeText(path, JSON.stringify(content));
}
