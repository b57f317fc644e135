import { getUploadPurpose } from '@/domain/files';
import type { Asset, PublishedProduct } from '@/domain/product';

import { type Download, type DownloadFile, type Downloads, getLatestFile } from './Download';

/** The name is known only for a file that was downloaded. */
type RemovedFile = Pick<DownloadFile, 'storageKey'> & { fileName?: string };

/**
 * Returns the file that succeeds each of `removedFiles`, or `null` for one that was only removed.
 * A creator replaces a file by removing it and adding another, so the two share no id. They are
 * matched by name, and otherwise in order, videos apart from documents.
 */
export function matchReplacements(
  removedFiles: RemovedFile[],
  addedFiles: DownloadFile[],
): (DownloadFile | null)[] {
  const namedMatches = removedFiles.map((removed) =>
    addedFiles.find(({ fileName }) => fileName === removed.fileName),
  );
  const unmatchedFiles = new Set(addedFiles.filter((file) => !namedMatches.includes(file)));

  function takeNextFile({ storageKey }: RemovedFile): DownloadFile | null {
    const purpose = getUploadPurpose(storageKey);
    const file = [...unmatchedFiles].find((item) => getUploadPurpose(item.storageKey) === purpose);
    if (file) unmatchedFiles.delete(file);
    return file ?? null;
  }

  return removedFiles.map((removed, index) => namedMatches[index] ?? takeNextFile(removed));
}

/**
 * Returns the successor in `product` of each removed file, by the removed file's key. The files of
 * `previousKeys` that were never downloaded take part, because they determine the order.
 */
export function findSuccessors(
  { assets, assetKeys }: PublishedProduct,
  previousKeys: string[],
  downloads: Download[],
): Map<string, DownloadFile | null> {
  const knownFiles = new Map(downloads.map(getLatestFile).map((file) => [file.storageKey, file]));
  const removedKeys = [...new Set([...previousKeys, ...knownFiles.keys()])].filter(
    (storageKey) => !assetKeys.includes(storageKey),
  );
  const successors = matchReplacements(
    removedKeys.map((storageKey) => knownFiles.get(storageKey) ?? { storageKey }),
    assets.filter(({ storageKey }) => !previousKeys.includes(storageKey)),
  );
  return new Map(removedKeys.map((storageKey, index) => [storageKey, successors[index] ?? null]));
}

/** Returns the files that stand in for an incomplete replacement, by the replacement's key. */
export function getEarlierFiles(downloads: Downloads): Record<string, DownloadFile> {
  return Object.fromEntries(
    Object.values(downloads).flatMap(({ file, replacement }) =>
      replacement ? [[replacement.storageKey, file]] : [],
    ),
  );
}

/** Points each asset whose download is incomplete at its earlier version, which still opens. */
export function applyEarlierFiles(
  product: PublishedProduct,
  earlierFiles: Record<string, DownloadFile>,
): PublishedProduct {
  if (!product.assetKeys.some((storageKey) => storageKey in earlierFiles)) return product;
  const assets = product.assets.map((asset): Asset => {
    const { storageKey, fileName, bytes, contentType } = earlierFiles[asset.storageKey] ?? asset;
    return { ...asset, storageKey, fileName, bytes, contentType };
  });
  return { ...product, assets };
}
