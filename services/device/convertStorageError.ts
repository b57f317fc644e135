import { Paths } from 'expo-file-system';

import { ActionError } from '@/domain/errors';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';

/** The systems refuse an app's writes before the free space reaches zero. */
const RESERVED_BYTES = 100 * BYTES_PER_MEGABYTE;

/**
 * Returns `storage-full` if `requiredBytes` do not fit on the disk, and otherwise `error`. The
 * native errors have no code for a full disk, and iOS translates their messages.
 */
export function convertStorageError(error: unknown, requiredBytes = 0): unknown {
  const { availableDiskSpace } = Paths;
  if (availableDiskSpace >= requiredBytes + RESERVED_BYTES) return error;
  const message = `The disk has ${availableDiskSpace} free bytes; ${requiredBytes} are required.`;
  return new ActionError('storage-full', message, { cause: error });
}
