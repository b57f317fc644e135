import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { getEntitlementId, isEntitlementActive } from '@/domain/order';

import type { UserContext } from '../context';
import { getCompletedUpload } from './uploads';
import { getCollections } from '../firestore/collections';

const DOWNLOAD_URL_LIFETIME_SECONDS = 15 * 60;

async function isEntitledToFile({ clock, firestore, userId }: UserContext, storageKey: string) {
  const { entitlements, publishedProducts } = getCollections(firestore);
  const products = await publishedProducts.where('assetKeys', 'array-contains', storageKey).get();
  const snapshots = await Promise.all(
    products.docs.map(({ id }) => entitlements.doc(getEntitlementId(userId, id)).get()),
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

  const url = await objectStore.signDownloadUrl(storageKey, {
    fileName: upload.fileName,
    contentType: upload.contentType,
    expiresInSeconds: DOWNLOAD_URL_LIFETIME_SECONDS,
  });
  return { url };
}
