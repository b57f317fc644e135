import { storageKeySchema } from '@/domain/files';

/** Lists the storage keys at any depth of `content`, a queued write or a form's draft. */
export function listStorageKeys(content: unknown): string[] {
  if (typeof content === 'object' && content !== null) {
    return Object.values(content).flatMap(listStorageKeys);
  }
  const { success, data } = storageKeySchema.safeParse(content);
  return success ? [data] : [];
}
