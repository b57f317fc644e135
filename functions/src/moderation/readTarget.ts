import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import { getPageTitle, type Page } from '@/domain/page';
import type { Product } from '@/domain/product';
import type { TakedownSubject, TakedownTarget } from '@/domain/takedown';

import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';

export interface TargetDocuments {
  page: Page;
  /** `null` if the target is the page. */
  product: Product | null;
  subject: TakedownSubject;
}

/** Throws `not-found` unless the page exists, and the product belongs to its owner. */
export async function readTarget(
  firestore: Firestore,
  transaction: Transaction,
  { ownerId, productId }: TakedownTarget,
): Promise<TargetDocuments> {
  const { pages, products } = getCollections(firestore);
  const product = productId ? await getDocument(transaction, products.doc(productId)) : null;
  if (product && product.ownerId !== ownerId) {
    throw new ActionError('not-found', `User ${ownerId} has no product ${product.id}.`);
  }
  const page = await getDocument(transaction, pages.doc(ownerId));
  const title = product ? product.title : getPageTitle(page);
  return { page, product, subject: { ownerId, productId, handle: page.handle, title } };
}
