import { transitionProduct } from '@/domain/productStatus';

import { getCollections } from '../../../firestore/collections';
import { getDocument } from '../../../firestore/getDocument';
import { getProductSubcollections } from '../../../products/collections';
import { pickReviewedFields } from '../../../products/productFields';
import type { DeletionContext } from '../DeletionContext';
import { deleteDocuments, forEachDocument } from '../forEachDocument';

/** Keeps what buyers and refunds need. A revision is discarded, which releases its files. */
function hideSoldProduct({ firestore }: DeletionContext, productId: string): Promise<void> {
  const { products, publishedProducts } = getCollections(firestore);
  return firestore.runTransaction(async (transaction) => {
    const product = await getDocument(transaction, products.doc(productId));
    const publishedProduct = await getDocument(transaction, publishedProducts.doc(productId));
    const approvedState = transitionProduct(product, { type: 'discard' });
    transaction.update(products.doc(productId), {
      ...pickReviewedFields(publishedProduct),
      ...transitionProduct(approvedState, { type: 'hide' }),
      meetingDetails: '',
      sellerHandle: null,
    });
    transaction.update(publishedProducts.doc(productId), { isVisible: false, meetingDetails: '' });
  });
}

/** The product goes last, because anyone signed in can read the posts and slots of an absent one. */
async function deleteUnsoldProduct({ firestore }: DeletionContext, productId: string) {
  const { products, publishedProducts } = getCollections(firestore);
  for (const subcollection of Object.values(getProductSubcollections(firestore, productId))) {
    await deleteDocuments(subcollection);
  }
  await publishedProducts.doc(productId).delete();
  await products.doc(productId).delete();
}

/** No sale can follow a final deletion, so whether a product has an order no longer changes. */
export function withdrawProducts(context: DeletionContext): Promise<void> {
  const { orders, products } = getCollections(context.firestore);
  return forEachDocument(
    products.where('ownerId', '==', context.userId).select(),
    async ({ id }) => {
      const firstOrder = await orders.where('productId', '==', id).select().limit(1).get();
      await (firstOrder.empty ? deleteUnsoldProduct(context, id) : hideSoldProduct(context, id));
    },
  );
}
