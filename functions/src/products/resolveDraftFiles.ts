import type { Transaction } from 'firebase-admin/firestore';

import { hasAssets } from '@/domain/product';
import { assertAssetAllowed } from '@/domain/productAssets';
import type { AssetDraft, ProductDraft } from '@/domain/productDraft';

import type { UserContext } from '../context';
import { verifyFiles } from './verifyFiles';

async function resolveAssets(
  context: UserContext,
  transaction: Transaction,
  { type, assets }: ProductDraft,
): Promise<AssetDraft[]> {
  if (!hasAssets(type)) return [];
  const verifiedAssets = await verifyFiles(context, transaction, ['file', 'video'], assets);
  for (const asset of verifiedAssets) assertAssetAllowed(type, asset);
  return verifiedAssets;
}

/** Returns `draft` with each of its files verified and listed once. */
export async function resolveDraftFiles(
  context: UserContext,
  transaction: Transaction,
  draft: ProductDraft,
): Promise<ProductDraft> {
  const previewKeys = [...new Set(draft.previewKeys)];
  const imageKeys = draft.coverKey === null ? previewKeys : [draft.coverKey, ...previewKeys];
  const images = imageKeys.map((storageKey) => ({ storageKey }));
  await verifyFiles(context, transaction, ['image'], images);
  return { ...draft, previewKeys, assets: await resolveAssets(context, transaction, draft) };
}
