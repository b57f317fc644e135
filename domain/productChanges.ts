import type { Asset, Product } from './product';

type ReviewedContent = Pick<Product, 'title' | 'priceKrw' | 'assets'>;

/** One difference between the approved copy of a product and its revision. */
export type ProductChange =
  | { kind: 'title'; before: string; after: string }
  | { kind: 'price'; before: number | null; after: number | null }
  | { kind: 'added' | 'removed'; asset: Asset }
  | { kind: 'renamed'; asset: Asset; before: string }
  | { kind: 'reordered' }
  | { kind: 'sample'; before: Asset | null; after: Asset | null };

/** A lesson has a title. Other assets are shown under their file name. */
export function getAssetName({ title, fileName }: Asset): string {
  return title || fileName;
}

function findAsset(assets: Asset[], { storageKey }: Asset): Asset | undefined {
  return assets.find((asset) => asset.storageKey === storageKey);
}

function listAssetChanges(before: Asset[], after: Asset[]): ProductChange[] {
  const changes: ProductChange[] = [];
  for (const asset of after) {
    const approvedAsset = findAsset(before, asset);
    if (!approvedAsset) changes.push({ kind: 'added', asset });
    else if (approvedAsset.title !== asset.title) {
      changes.push({ kind: 'renamed', asset, before: getAssetName(approvedAsset) });
    }
  }
  for (const asset of before) {
    if (!findAsset(after, asset)) changes.push({ kind: 'removed', asset });
  }
  return changes;
}

/** Compares only the assets of both versions, because adding or removing one shifts the others. */
function isReordered(before: Asset[], after: Asset[]): boolean {
  const keptBefore = before.filter((asset) => findAsset(after, asset));
  const keptAfter = after.filter((asset) => findAsset(before, asset));
  return keptAfter.some(({ storageKey }, index) => storageKey !== keptBefore[index]?.storageKey);
}

function findSample({ assets }: ReviewedContent): Asset | null {
  return assets.find(({ isSample }) => isSample) ?? null;
}

/** Lists how `revision` differs from `approved` in what staff review. */
export function listProductChanges(
  approved: ReviewedContent,
  revision: ReviewedContent,
): ProductChange[] {
  const changes: ProductChange[] = [];
  if (approved.title !== revision.title) {
    changes.push({ kind: 'title', before: approved.title, after: revision.title });
  }
  if (approved.priceKrw !== revision.priceKrw) {
    changes.push({ kind: 'price', before: approved.priceKrw, after: revision.priceKrw });
  }
  changes.push(...listAssetChanges(approved.assets, revision.assets));
  if (isReordered(approved.assets, revision.assets)) changes.push({ kind: 'reordered' });

  const sample = { before: findSample(approved), after: findSample(revision) };
  if (sample.before?.storageKey !== sample.after?.storageKey) {
    changes.push({ kind: 'sample', ...sample });
  }
  return changes;
}

/** Whether the product has an approved copy, and a later version that is in review or rejected. */
export function hasOpenRevision({ hasPublishedCopy, reviewState }: Product): boolean {
  return hasPublishedCopy && reviewState !== 'approved';
}
