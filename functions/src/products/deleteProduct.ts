import type { Query, Transaction } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { isProductPublic, NEW_PRODUCT_STATE } from '@/domain/productStatus';

import type { UserContext } from '../context';
import { getProductSubcollections } from './collections';
import { lockInsertions } from './insertionLock';
import { findCallerProduct, getCallerPage } from './productChecks';
import { writeVisibility } from './setProductVisibility';
import { OPEN_CHECKOUT_STATUSES } from '../checkout/Checkout';
import { getCheckoutCollection } from '../checkout/collections';
import { queryOwnerDiscounts } from '../discounts/collections';
import { getBlockCollection, getCollections } from '../firestore/collections';
import { getTakedownReference } from '../moderation/collections';
import { markPageChanged } from '../pages/markPageChanged';
import { stopRunningPromotions } from '../promotions/stopPromotions';

const PAGE_SIZE = 500;
/** Deleted documents count toward a transaction's 10 MiB, and a post body can have 700 KB. */
const POST_BODY_PAGE_SIZE = 10;

async function readPage(query: Query, pageSize: number) {
  const { docs } = await query.select().limit(pageSize).get();
  return { references: docs.map(({ ref }) => ref), isFull: docs.length === pageSize };
}

/** The caller must hold the product's lock. Every sale updates it, so that covers its orders. */
async function assertUnsold({ firestore }: UserContext, productId: string): Promise<void> {
  // A refund lowers `salesCount`, but its order stays.
  const orders = getCollections(firestore).orders.where('productId', '==', productId);
  if (!(await orders.limit(1).get()).empty) {
    throw new ActionError('product-sold', `Product ${productId} has an order.`);
  }
  const openCheckouts = getCheckoutCollection(firestore)
    .where('productId', '==', productId)
    .where('status', 'in', OPEN_CHECKOUT_STATUSES);
  if (!(await openCheckouts.limit(1).get()).empty) {
    throw new ActionError('payment-in-progress', `Product ${productId} has an open checkout.`);
  }
}

/**
 * Withdraws the product from sale and review, and deletes a page of what belongs to it. The
 * product goes with the last page. Every writer of slots and posts reads the product in its own
 * transaction, so none can add one afterwards. Returns whether the product is gone.
 */
async function deleteNextPage(
  context: UserContext,
  transaction: Transaction,
  productId: string,
): Promise<boolean> {
  const { firestore, userId } = context;
  const product = await findCallerProduct(context, transaction, productId);
  if (!product) return true;
  // Every block write updates the page, so reading it locks the blocks.
  await getCallerPage(context, transaction);
  await lockInsertions(context, transaction);
  await assertUnsold(context, productId);
  // A checkout can start after that check, but none is charged once the product is hidden. The
  // next transaction therefore sees every checkout that could still be.
  if (isProductPublic(product)) {
    await stopRunningPromotions(context, transaction, { ownerId: userId, productId }, 'hidden');
    writeVisibility(context, transaction, product, { type: 'hide' });
    return false;
  }

  const { slots, posts, postBodies } = getProductSubcollections(firestore, productId);
  const blocks = getBlockCollection(firestore, userId).where('productId', '==', productId);
  const discounts = queryOwnerDiscounts(firestore, userId).where('productId', '==', productId);
  const pages = await Promise.all([
    readPage(discounts, PAGE_SIZE),
    readPage(blocks, PAGE_SIZE),
    readPage(slots, PAGE_SIZE),
    readPage(posts, PAGE_SIZE),
    readPage(postBodies, POST_BODY_PAGE_SIZE),
  ]);
  for (const reference of pages.flatMap(({ references }) => references)) {
    transaction.delete(reference);
  }

  const { products, publishedProducts } = getCollections(firestore);
  const isLastPage = pages.every(({ isFull }) => !isFull);
  transaction.delete(publishedProducts.doc(productId));
  transaction.delete(getTakedownReference(firestore, { ownerId: userId, productId }));
  if (isLastPage) transaction.delete(products.doc(productId));
  else transaction.update(products.doc(productId), NEW_PRODUCT_STATE);
  markPageChanged(firestore, transaction, userId);
  return isLastPage;
}

export async function deleteProduct(
  context: UserContext,
  { productId }: ActionInput<'deleteProduct'>,
): Promise<void> {
  let isDeleted = false;
  while (!isDeleted) {
    isDeleted = await context.firestore.runTransaction((transaction) =>
      deleteNextPage(context, transaction, productId),
    );
  }
}
