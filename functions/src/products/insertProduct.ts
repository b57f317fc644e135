import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';
import type { ProductContent } from '@/domain/productDraft';
import { NEW_PRODUCT_STATE } from '@/domain/productStatus';

import type { UserContext } from '../context';
import { countBeforeInsertion, recordInsertion } from './insertionLock';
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

  const ownProducts = products.where('ownerId', '==', userId);
  const count = await countBeforeInsertion(context, transaction, ownProducts);
  if (count >= limits.maxProductCount) {
    throw new ActionError('too-many-products', `User ${userId} already has ${count} products.`);
  }

  recordInsertion(context, transaction);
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
