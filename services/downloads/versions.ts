import type { Asset, PublishedProduct } from '@/domain/product';

import type { DownloadFile, Downloads } from './Download';

/**
 * Returns the file that succeeds each of `outdatedFiles`, or `null` for one that was only removed.
 * A creator replaces a file by removing it and adding another, so the two share no id. They are
 * matched by name, and otherwise in order.
 */
export function matchReplacements(
  outdatedFiles: DownloadFile[],
  addedFiles: DownloadFile[],
): (DownloadFile | null)[] {
  const namedMatches = outdatedFiles.map((outdated) =>
    addedFiles.find(({ fileName }) => fileName === outdated.fileName),
  );
  const unmatchedFiles = addedFiles.filter((file) => !namedMatches.includes(file));
  return namedMatches.map((match) => match ?? unmatchedFiles.shift() ?? null);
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
