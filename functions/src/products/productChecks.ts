import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import type { Page } from '@/domain/page';
import type { Product, ProductType } from '@/domain/product';
import { listMissingFields } from '@/domain/productDraft';

import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';

function assertProductOwner(product: Product, userId: string): void {
  if (product.ownerId !== userId) {
    throw new ActionError('forbidden', `User ${userId} does not own product ${product.id}.`);
  }
}

export function assertProductType(product: Product, expectedType: ProductType): void {
  if (product.type !== expectedType) {
    throw new ActionError(
      'invalid-input',
      `Product ${product.id} has type ${product.type}; expected ${expectedType}.`,
    );
  }
}

export function assertProductComplete(
  product: Product,
): asserts product is Product & { priceKrw: number } {
  const fields = listMissingFields(product).map(({ field }) => field);
  if (fields.length > 0) {
    throw new ActionError(
      'product-incomplete',
      `Product ${product.id} lacks ${fields.join(', ')}.`,
    );
  }
}

export async function getCallerPage(
  { firestore, userId }: UserContext,
  transaction: Transaction,
): Promise<Page> {
  const page = (await transaction.get(getCollections(firestore).pages.doc(userId))).data();
  if (!page) throw new ActionError('page-required', `User ${userId} has not claimed a handle.`);
  return page;
}

export async function getCallerProduct(
  { firestore, userId }: UserContext,
  transaction: Transaction,
  productId: string,
): Promise<Product> {
  const product = await getDocument(transaction, getCollections(firestore).products.doc(productId));
  assertProductOwner(product, userId);
  return product;
}

/** Like `getCallerProduct`, but returns `undefined` for a product that does not exist. */
export async function findCallerProduct(
  { firestore, userId }: UserContext,
  transaction: Transaction,
  productId: string,
): Promise<Product | undefined> {
  const product = (await transaction.get(getCollections(firestore).products.doc(productId))).data();
  if (product) assertProductOwner(product, userId);
  return product;
}
