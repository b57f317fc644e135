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

/** Lists the products whose approved copy, or one of whose posts, has the file. */
async function listProductIds(firestore: Firestore, storageKey: string): Promise<string[]> {
  const { publishedProducts } = getCollections(firestore);
  const postBodies = firestore.collectionGroup('postBodies');
  const [products, posts] = await Promise.all([
    publishedProducts.where('assetKeys', 'array-contains', storageKey).get(),
    postBodies.where('assetKeys', 'array-contains', storageKey).get(),
  ]);
  return [
    ...products.docs.map(({ id }) => id),
    ...posts.docs.map((post) => postBodySchema.parse(post.data()).productId),
  ];
}

/** Lists the caller's active entitlements whose product, posts or delivery have the file. */
async function listFileEntitlements({ clock, firestore, userId }: UserContext, storageKey: string) {
  const { entitlements } = getCollections(firestore);
  const productIds = await listProductIds(firestore, storageKey);
  const snapshots = await Promise.all(
    productIds.map((productId) => entitlements.doc(getEntitlementId(userId, productId)).get()),
  );
  const deliveries = await entitlements
    .where('buyerId', '==', userId)
    .where('deliveryKeys', 'array-contains', storageKey)
    .get();
  return [...snapshots, ...deliveries.docs]
    .flatMap((snapshot) => snapshot.data() ?? [])
    .filter((entitlement) => isEntitlementActive(entitlement, clock.getCurrentTime()));
}

export async function signDownloadUrl(
  context: UserContext,
  { storageKey }: ActionInput<'signDownloadUrl'>,
): Promise<ActionOutput<'signDownloadUrl'>> {
  const { firestore, objectStore, userId, isStaff } = context;
  const upload = await getCompletedUpload(firestore, storageKey);
  if (!upload) throw new ActionError('not-found', `${storageKey} is not a completed upload.`);
  const isOwner = upload.ownerId === userId;
  if (upload.purpose === 'message') {
    if (!isOwner && !(await canOpenMessageImage(firestore, userId, storageKey))) {
      throw new ActionError('forbidden', `User ${userId} has not received ${storageKey}.`);
    }
    return { url: await signUploadUrl(objectStore, upload) };
  }
  const entitlements = isOwner ? [] : await listFileEntitlements(context, storageKey);
  if (!isOwner && !isStaff && entitlements.length === 0) {
    throw new ActionError('forbidden', `User ${userId} has no entitlement to ${storageKey}.`);
  }
  await Promise.all(entitlements.map((entitlement) => markEntitlementOpened(context, entitlement)));
  return { url: await signUploadUrl(objectStore, upload) };
}
