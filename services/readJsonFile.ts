import type * as z from 'zod';

import type { AppServices } from './AppServices';

export type StorageServices = Pick<AppServices, 'fileStorage' | 'crashReporter'>;

/**
 * Returns `null` if the file does not exist. Text that does not match `schema` is copied aside and
 * reported, and also gives `null`, so that the account still opens.
 */
export async function readJsonFile<Content>(
  { fileStorage, crashReporter }: StorageServices,
  path: string,
  schema: z.ZodType<Content>,
): Promise<Content | null> {
  const text = await fileStorage.readText(path);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    await fileStorage.writeText(`${path}.invalid`, text);
    crashReporter.reportError(error);
    return null;
  }
}
