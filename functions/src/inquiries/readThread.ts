import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { parseInquiryId } from '@/domain/inquiry';
import { getPageTitle } from '@/domain/page';

import { getInquiryCollection, getUserBlockReference } from './collections';
import { getCollections } from '../firestore/collections';
import { findDocuments } from '../firestore/findDocuments';

/** Reads the thread, its block, and its current names, which are `null` once a party is deleted. */
export async function readThread(
  firestore: Firestore,
  transaction: Transaction,
  inquiryId: string,
) {
  const { users, pages, publishedProducts } = getCollections(firestore);
  const { buyerId, sellerId, productId } = parseInquiryId(inquiryId);
  const [[inquiry], [block], [buyer, seller], [page], [product]] = await Promise.all([
    findDocuments(transaction, [getInquiryCollection(firestore).doc(inquiryId)]),
    findDocuments(transaction, [getUserBlockReference(firestore, inquiryId)]),
    findDocuments(transaction, [users.doc(buyerId), users.doc(sellerId)]),
    findDocuments(transaction, [pages.doc(sellerId)]),
    findDocuments(transaction, [publishedProducts.doc(productId)]),
  ]);
  const isBlocked = block !== undefined && block.blockerIds.length > 0;
  if (!buyer || !seller || buyer.deletedAt || seller.deletedAt) {
    return { inquiry, isBlocked, names: null };
  }

  const names = {
    buyerName: buyer.displayName,
    sellerName: page ? getPageTitle(page) : seller.displayName,
    sellerAvatarKey: page?.avatarKey ?? null,
    // A thread outlives its product, whose id another creator can then use.
    productTitle: product?.ownerId === sellerId ? product.title : (inquiry?.productTitle ?? ''),
  };
  return { inquiry, isBlocked, names };
}
