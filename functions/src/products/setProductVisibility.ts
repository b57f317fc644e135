import type { ActionInput } from '@/domain/actions';
import { transitionProduct } from '@/domain/productStatus';

import type { UserContext } from '../context';
import { getCallerProduct } from './productChecks';
import { getCollections } from '../firestore/collections';
import { markPageChanged } from '../pages/markPageChanged';

export async function setProductVisibility(
  context: UserContext,
  { productId, isVisible }: ActionInput<'setProductVisibility'>,
): Promise<void> {
  const { firestore, userId } = context;
  const { products, publishedProducts } = getCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const product = await getCallerProduct(context, transaction, productId);
    const state = transitionProduct(product, { type: isVisible ? 'show' : 'hide' });
    transaction.update(products.doc(productId), state);
    transaction.update(publishedProducts.doc(productId), { isVisible });
    markPageChanged(firestore, transaction, userId);
  });
}
