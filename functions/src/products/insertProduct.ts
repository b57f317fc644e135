import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';
import type { ProductContent } from '@/domain/productDraft';
import { NEW_PRODUCT_STATE } from '@/domain/productStatus';

import type { UserContext } from '../context';
import { getCallerPage } from './productChecks';
import { getCollections } from '../firestore/collections';

/** Creates a draft of the caller, who must have a page and be under the product limit. */
export async function insertProduct(
  context: UserContext,
  transaction: Transaction,
  productId: string,
  content: ProductContent,
): Promise<void> {
  const { clock, firestore, userId } = context;
  const { products } = getCollections(firestore);
  await getCallerPage(context, transaction);

  // This document serializes the caller's insertions. A count inside the transaction would
  // instead lock every counted product, against sales and edits too.
  const lockReference = firestore.doc(`productInsertionLocks/${userId}`);
  await transaction.get(lockReference);
  const { count } = (await products.where('ownerId', '==', userId).count().get()).data();
  if (count >= limits.maxProductCount) {
    throw new ActionError('too-many-products', `User ${userId} already has ${count} products.`);
  }

  transaction.set(lockReference, { productId });
  transaction.create(products.doc(productId), {
    ...content,
    ...NEW_PRODUCT_STATE,
    id: productId,
    ownerId: userId,
    revision: 1,
    sellerHandle: null,
    salesCount: 0,
    submittedAt: null,
    createdAt: clock.getCurrentTime(),
  });
}
