import type { ActionInput } from '@/domain/actions';

import type { UserContext } from '../context';
import { getProductSubcollections } from './collections';
import { invalidateReview } from './invalidateReview';
import { findCallerProduct } from './productChecks';

export async function deletePost(
  context: UserContext,
  { productId, postId }: ActionInput<'deletePost'>,
): Promise<void> {
  const { firestore } = context;
  const { posts, postBodies } = getProductSubcollections(firestore, productId);
  await firestore.runTransaction(async (transaction) => {
    const product = await findCallerProduct(context, transaction, productId);
    if (!product || !(await transaction.get(posts.doc(postId))).exists) return;

    transaction.delete(posts.doc(postId));
    transaction.delete(postBodies.doc(postId));
    invalidateReview(firestore, transaction, product);
  });
}
