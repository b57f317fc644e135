import type { Firestore } from 'firebase-admin/firestore';

import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { getEntitlementId, isEntitlementActive } from '@/domain/order';
import { postBodySchema } from '@/domain/post';

import type { UserContext } from '../context';
import { signUploadUrl } from './signUploadUrl';
import { getCompletedUpload } from './uploads';
import { getCollections } from '../firestore/collections';
import { canOpenMessageImage } from '../inquiries/messageImages';
import { markEntitlementOpened } from '../orders/recordOpening';
import { type FileAccess, signStampedCopyUrl } from '../stamps/signStampedCopyUrl';

/** Returns the approved copies that have the file, and the products whose posts have it. */
async function findFileProducts(firestore: Firestore, storageKey: string) {
  const { publishedProducts } = getCollections(firestore);
  const postBodies = firestore.collectionGroup('postBodies');
  const [products, posts] = await Promise.all([
    publishedProducts.where('assetKeys', 'array-contains', storageKey).get(),
    postBodies.where('assetKeys', 'array-contains', storageKey).get(),
  ]);
  return {
    products: products.docs.map((product) => product.data()),
    postProductIds: posts.docs.map((post) => postBodySchema.parse(post.data()).productId),
  };
}

/** Finds the caller's active entitlements whose product, posts or delivery have the file. */
async function getFileAccess(
  { clock, firestore, userId }: UserContext,
  storageKey: string,
): Promise<FileAccess> {
  const { entitlements } = getCollections(firestore);
  const { products, postProductIds } = await findFileProducts(firestore, storageKey);
  const productIds = [...products.map(({ id }) => id), ...postProductIds];
  const snapshots = await Promise.all(
    productIds.map((productId) => entitlements.doc(getEntitlementId(userId, productId)).get()),
  );
  const deliveries = await entitlements
    .where('buyerId', '==', userId)
    .where('deliveryKeys', 'array-contains', storageKey)
    .get();
  const activeEntitlements = [...snapshots, ...deliveries.docs]
    .flatMap((snapshot) => snapshot.data() ?? [])
    .filter((entitlement) => isEntitlementActive(entitlement, clock.getCurrentTime()));
  return { products, entitlements: activeEntitlements };
}

export async function signDownloadUrl(
  context: UserContext,
  { storageKey }: ActionInput<'signDownloadUrl'>,
): Promise<ActionOutput<'signDownloadUrl'>> {
  const { firestore, objectStore, userId, isStaff } = context;
  const upload = await getCompletedUpload(firestore, storageKey);
  if (!upload) throw new ActionError('not-found', `${storageKey} is not a completed upload.`);
  const signOriginal = async () => ({
    url: await signUploadUrl(objectStore, upload),
    stampedCopy: null,
  });

  if (upload.ownerId === userId) return signOriginal();
  if (upload.purpose === 'message') {
    if (await canOpenMessageImage(firestore, userId, storageKey)) return signOriginal();
    throw new ActionError('forbidden', `User ${userId} has not received ${storageKey}.`);
  }

  const access = await getFileAccess(context, storageKey);
  if (!isStaff && access.entitlements.length === 0) {
    throw new ActionError('forbidden', `User ${userId} has no entitlement to ${storageKey}.`);
  }
  // A failure to stamp must not count as an opening, which ends the buyer's right to a refund.
  const download = (await signStampedCopyUrl(context, upload, access)) ?? (await signOriginal());
  await Promise.all(
    access.entitlements.map((entitlement) => markEntitlementOpened(context, entitlement)),
  );
  return download;
}
