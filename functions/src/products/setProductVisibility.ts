import type { ActionInput } from '@/domain/actions';
import { transitionProduct } from '@/domain/productStatus';

import type { UserContext } from '../context';
import { assertProductOwner } from './productChecks';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';
import { markPageChanged } from '../pages/markPageChanged';

export async function setProductVisibility(
  { firestore, userId }: UserContext,
  { productId, isVisible }: ActionInput<'setProductVisibility'>,
): Promise<void> {
  const { products, publishedProducts } = getCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const product = await getDocument(transaction, products.doc(productId));
    assertProductOwner(product, userId);

    const state = transitionProduct(product, { type: isVisible ? 'show' : 'hide' });
    transaction.update(products.doc(productId), state);
    transaction.update(publishedProducts.doc(productId), { isVisible });
    markPageChanged(firestore, transaction, userId);
  });
}
