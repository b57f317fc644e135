import * as z from 'zod';

import { getContentTypeByName, storageKeySchema, storedFileSchema } from '@/domain/files';
import { stampedCopyInfoSchema } from '@/domain/stamp';

import { getAccountDirectory, type ListedFile } from '../FileStorage';
import { readJsonFile, type StorageServices } from '../readJsonFile';
import {
  type DownloadEntry,
  type Downloads,
  type DownloadsState,
  getCopyBytes,
  getDownloadDirectory,
  QUEUED_STATE,
} from './Download';
import { findPurchasedFile, type PurchasedFile } from './purchasedFiles';

const fileSchema = storedFileSchema.extend({ title: z.string().optional() });

const indexSchema = z.object({
  version: z.literal(1),
  entries: z.array(
    z.object({
      file: fileSchema,
      productId: z.string().nullable(),
      isTemporary: z.boolean(),
      replacement: fileSchema.nullable(),
      stampedCopy: stampedCopyInfoSchema.nullable().default(null),
    }),
  ),
  versions: z.record(z.string(), z.array(z.string())),
});

function getIndexPath(userId: string): string {
  return `${getAccountDirectory(userId)}/downloads.json`;
}

export async function writeDownloadIndex(
  { fileStorage }: StorageServices,
  userId: string,
  { downloads, versions }: DownloadsState,
): Promise<void> {
  const index = indexSchema.parse({ version: 1, entries: Object.values(downloads), versions });
  await fileStorage.writeText(getIndexPath(userId), JSON.stringify(index));
}

/** For a file without an entry, which is how version 0.1 stored every download. */
function createEntry(storageKey: string, listed: ListedFile, purchased?: PurchasedFile) {
  const contentType = getContentTypeByName(listed.path) ?? 'application/pdf';
  const unknownFile = { storageKey, fileName: 'download', bytes: listed.bytes, contentType };
  return {
    file: purchased?.file ?? unknownFile,
    productId: purchased?.productId ?? null,
    isTemporary: false,
    replacement: null,
    stampedCopy: null,
  } satisfies DownloadEntry;
}

/** A download is complete only if its file is on the disk. Deletes partial and temporary files. */
export async function restoreDownloads(
  services: StorageServices,
  userId: string,
  purchasedFiles: PurchasedFile[],
): Promise<DownloadsState> {
  const { fileStorage, crashReporter } = services;
  const index = await readJsonFile(services, getIndexPath(userId), indexSchema);
  const entries = new Map(index?.entries.map((entry) => [entry.file.storageKey, entry]));
  const versions = index?.versions ?? {};
  const downloads: Downloads = {};

  for (const [storageKey, entry] of entries) {
    if (!entry.isTemporary && !entry.replacement)
      downloads[storageKey] = { ...entry, ...QUEUED_STATE };
  }
  for (const listed of await fileStorage.listFiles(getDownloadDirectory(userId))) {
    const storageKey = listed.path.replace(/\.(mp4|mov)$/, '');
    const entry =
      entries.get(storageKey) ??
      createEntry(storageKey, listed, findPurchasedFile(purchasedFiles, storageKey));
    const isComplete =
      storageKeySchema.safeParse(storageKey).success && listed.bytes === getCopyBytes(entry);
    if (!isComplete || listed.bytes === 0 || entry.isTemporary) {
      await fileStorage.removeFile(listed.uri).catch(crashReporter.reportError);
      continue;
    }
    downloads[storageKey] = { ...entry, ...QUEUED_STATE, status: 'complete', uri: listed.uri };
    if (entry.productId === null) continue;
    versions[entry.productId] ??= purchasedFiles
      .filter(({ productId }) => productId === entry.productId)
      .map(({ file }) => file.storageKey);
  }
  return { downloads, versions };
}
