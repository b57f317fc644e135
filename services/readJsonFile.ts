import type * as z from 'zod';

import type { AppServices } from './AppServices';

export type StorageServices = Pick<AppServices, 'fileStorage' | 'crashReporter'>;

/** Keeps `text`, which the next write of `path` would replace, and reports why it is unreadable. */
export async function reportInvalidFile(
  { fileStorage, crashReporter }: StorageServices,
  { path, text, error }: { path: string; text: string; error: unknown },
): Promise<void> {
  await fileStorage.writeText(`${path}.invalid`, text);
  crashReporter.reportError(error);
}

/**
 * Returns `null` if the file does not exist. Text that does not match `schema` is copied aside and
 * reported, and also gives `null`, so that the account still opens.
 */
export async function readJsonFile<Content>(
  services: StorageServices,
  path: string,
  schema: z.ZodType<Content>,
): Promise<Content | null> {
  const text = await services.fileStorage.readText(path);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    await reportInvalidFile(services, { path, text, error });
    return null;
  }
}
