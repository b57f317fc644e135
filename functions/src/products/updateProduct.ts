import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import type { Product, PublishedProduct } from '@/domain/product';
import type { ProductContent } from '@/domain/productDraft';
import {
  isProductRevised,
  isProductSubmitted,
  isProductUnderReview,
  transitionProduct,
} from '@/domain/productStatus';

import type { UserContext } from '../context';
import { assertProductComplete, getCallerPage } from './productChecks';
import { pickLiveFields } from './productFields';
import { getCollections } from '../firestore/collections';
import { markPageChanged } from '../pages/markPageChanged';

function assertEditAllowed(
  product: Product,
  publishedProduct: PublishedProduct | undefined,
  content: ProductContent,
): void {
  if (product.submittedAt !== null && content.type !== product.type) {
    throw new ActionError(
      'product-type-locked',
      `Product ${product.id} was submitted with type ${product.type}; received ${content.type}.`,
    );
  }
  if (isProductSubmitted(product)) assertProductComplete({ ...product, ...content });
  // A rejected revision may be incomplete, but not in a field that goes live at once.
  if (publishedProduct) {
    assertProductComplete({ ...product, ...publishedProduct, ...pickLiveFields(content) });
  }
}

/** Applies `content` to the working copy, and its live fields to the approved copy. */
export async function updateProduct(
  context: UserContext,
  transaction: Transaction,
  product: Product,
  content: ProductContent,
): Promise<void> {
  const { clock, firestore } = context;
  const { products, publishedProducts } = getCollections(firestore);
  const publishedProduct = (await transaction.get(publishedProducts.doc(product.id))).data();
  assertEditAllowed(product, publishedProduct, content);

  const liveFields = pickLiveFields(content);
  const hasLiveChanges = JSON.stringify(liveFields) !== JSON.stringify(pickLiveFields(product));
  const revision = product.revision + 1;
  const changes: Partial<Product> = { ...content };

  if (isProductRevised(product, content)) {
    const isRestored = publishedProduct && !isProductRevised(publishedProduct, content);
    const state = transitionProduct(product, { type: isRestored ? 'discard' : 'revise' });
    Object.assign(changes, state, { revision });
    if (product.reviewState === 'approved') {
      changes.sellerHandle = (await getCallerPage(context, transaction)).handle;
      changes.submittedAt = clock.getCurrentTime();
    }
  } else if (hasLiveChanges && isProductUnderReview(product)) {
    changes.revision = revision;
  }
  transaction.update(products.doc(product.id), changes);

  if (publishedProduct && hasLiveChanges) {
    transaction.update(publishedProducts.doc(product.id), liveFields);
    markPageChanged(firestore, transaction, product.ownerId);
  }
}
