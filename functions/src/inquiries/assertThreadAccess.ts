import type { Firestore } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import { type InquiryKey, parseInquiryId } from '@/domain/inquiry';

import { getInquiryCollection } from './collections';
import { getPartyRole } from './getPartyRole';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

async function hasOrder(firestore: Firestore, { buyerId, sellerId, productId }: InquiryKey) {
  const orders = await getCollections(firestore)
    .orders.where('sellerId', '==', sellerId)
    .where('buyerId', '==', buyerId)
    .where('productId', '==', productId)
    .limit(1)
    .get();
  return !orders.empty;
}

async function isProductPublic(firestore: Firestore, { sellerId, productId }: InquiryKey) {
  const product = (await getCollections(firestore).publishedProducts.doc(productId).get()).data();
  return product?.ownerId === sellerId && product.isVisible;
}

/**
 * Either party can use a thread that exists. A seller opens a new one only from an order, and a
 * buyer also from a public product.
 */
export async function assertThreadAccess(
  { firestore, userId }: UserContext,
  inquiryId: string,
): Promise<void> {
  const role = getPartyRole(inquiryId, userId);
  const key = parseInquiryId(inquiryId);
  if ((await getInquiryCollection(firestore).doc(inquiryId).get()).exists) return;
  if (await hasOrder(firestore, key)) return;
  if (role === 'buyer' && (await isProductPublic(firestore, key))) return;
  throw new ActionError('forbidden', `The ${role} ${userId} cannot open inquiry ${inquiryId}.`);
}
