import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import type { UploadPurpose } from '@/domain/files';
import type { Asset, Product } from '@/domain/product';
import type { ProductDraft } from '@/domain/productDraft';

import type { UserContext } from '../context';
import { findCompletedUploads, getUploadId } from '../media/uploads';

async function getCallerUploads(
  { firestore, userId }: UserContext,
  transaction: Transaction,
  purpose: UploadPurpose,
  storageKeys: string[],
) {
  const filter = { ownerId: userId, purpose, storageKeys };
  const uploads = await findCompletedUploads(firestore, transaction, filter);
  return storageKeys.map((storageKey) => {
    const upload = uploads.find((candidate) => candidate.storageKey === storageKey);
    if (upload) return upload;
    throw new ActionError(
      'upload-incomplete',
      `${storageKey} is not a completed ${purpose} upload of user ${userId}.`,
    );
  });
}

/** Takes only the keys from `draft`. Names and sizes come from the verified upload records. */
export async function resolveDraftFiles(
  context: UserContext,
  transaction: Transaction,
  draft: ProductDraft,
): Promise<Pick<Product, 'coverKey' | 'assets' | 'assetKeys'>> {
  const { coverKey } = draft;
  const assetKeys = [...new Set(draft.assets.map((asset) => asset.storageKey))];
  if (coverKey !== null) await getCallerUploads(context, transaction, 'image', [coverKey]);
  const uploads = await getCallerUploads(context, transaction, 'file', assetKeys);

  const assets = uploads.map(({ storageKey, fileName, bytes }, position): Asset => ({
    id: getUploadId(storageKey),
    kind: 'file',
    storageKey,
    fileName,
    bytes,
    position,
    title: '',
    durationSec: null,
    isSample: false,
  }));
  return { coverKey, assets, assetKeys };
}
