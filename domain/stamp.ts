import * as z from 'zod';

import type { StoredFile } from './files';
import { limits } from './limits';
import { type Asset, hasAssets, type Product, type ProductType } from './product';

/** Describes a buyer's stamped copy of a file. `bytes` differs from the size of the original. */
export const stampedCopyInfoSchema = z.object({ orderId: z.string(), bytes: z.int() });
export type StampedCopyInfo = z.infer<typeof stampedCopyInfoSchema>;

/** Whether a product of `type` can have PDF assets. */
export function supportsStamps(type: ProductType): boolean {
  return hasAssets(type) && type !== 'lecture';
}

export function isPdfTooLargeToStamp({ contentType, bytes }: StoredFile): boolean {
  return contentType === 'application/pdf' && bytes > limits.maxStampedFileBytes;
}

/** Lists the assets that a buyer receives stamped, unless they are encrypted or damaged. */
export function listStampedAssets(product: Pick<Product, 'isStampEnabled' | 'assets'>): Asset[] {
  if (!product.isStampEnabled) return [];
  return product.assets.filter(
    (asset) =>
      asset.contentType === 'application/pdf' && !asset.isSample && !isPdfTooLargeToStamp(asset),
  );
}
