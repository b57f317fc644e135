import type { PublishedProduct } from '@/domain/product';

import type { ServerContext } from '../context';
import { signUploadUrl } from './signUploadUrl';
import { getCompletedUpload } from './uploads';

/** For any visitor. Returns `null` if `product` is hidden or has no free sample. */
export async function signSampleUrl(
  { firestore, objectStore }: ServerContext,
  product: PublishedProduct,
): Promise<string | null> {
  const sample = product.assets.find(({ isSample }) => isSample);
  if (!product.isVisible || !sample) return null;
  const upload = await getCompletedUpload(firestore, sample.storageKey);
  return upload && signUploadUrl(objectStore, upload);
}
