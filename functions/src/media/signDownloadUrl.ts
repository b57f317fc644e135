import type { Firestore } from 'firebase-admin/firestore';

import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { getEntitlementId, isEntitlementActive } from '@/domain/order';
import { postBodySchema } from '@/domain/post';

import type { UserContext } from '../context';
import { signUploadUrl } from './signUploadUrl';
import { getCompletedUpload } from './uploads';
import { getCollections } from '../firestore/collections';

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

async function isEntitledToFile({ clock, firestore, userId }: UserContext, storageKey: string) {
  const { entitlements } = getCollections(firestore);
  const productIds = await listProductIds(firestore, storageKey);
  const snapshots = await Promise.all(
    productIds.map((productId) => entitlements.doc(getEntitlementId(userId, productId)).get()),
  );
  return snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    .some((entitlement) => isEntitlementActive(entitlement, clock.getCurrentTime()));
}

export async function signDownloadUrl(
  context: UserContext,
  { storageKey }: ActionInput<'signDownloadUrl'>,
): Promise<ActionOutput<'signDownloadUrl'>> {
  const { firestore, objectStore, userId, isStaff } = context;
  const upload = await getCompletedUpload(firestore, storageKey);
  if (!upload) throw new ActionError('not-found', `${storageKey} is not a completed upload.`);
  if (upload.ownerId !== userId && !isStaff && !(await isEntitledToFile(context, storageKey))) {
    throw new ActionError('forbidden', `User ${userId} has no entitlement to ${storageKey}.`);
  }
  return { url: await signUploadUrl(objectStore, upload) };
}
