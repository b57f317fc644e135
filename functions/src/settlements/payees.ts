import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getSellerDetailsCollection } from '../products/collections';

/** Falls back to `userId`, because a deleted account has no name. */
export async function getDisplayName({ firestore }: ServerContext, userId: string) {
  const user = await getCollections(firestore).users.doc(userId).get();
  return user.data()?.displayName || userId;
}

export async function getPayee(context: ServerContext, sellerId: string) {
  const [sellerName, page] = await Promise.all([
    getDisplayName(context, sellerId),
    getCollections(context.firestore).pages.doc(sellerId).get(),
  ]);
  return { sellerId, sellerName, handle: page.data()?.handle ?? null };
}

export async function findPayoutAccount({ firestore }: ServerContext, sellerId: string) {
  const details = await getSellerDetailsCollection(firestore).doc(sellerId).get();
  return details.data()?.payoutAccount ?? null;
}
