import type { Firestore } from 'firebase-admin/firestore';

import { getInquiryCollection } from './collections';
import { processDocuments } from '../firestore/processDocuments';

/**
 * Makes the threads of a deleted account read-only, and removes its name and avatar from them.
 * Call it after setting `deletedAt`. It is safe to repeat.
 */
export async function closeInquiries(firestore: Firestore, userId: string): Promise<void> {
  const inquiries = getInquiryCollection(firestore);
  const buyerErrors = await processDocuments(inquiries.where('buyerId', '==', userId), ({ ref }) =>
    ref.update({ isClosed: true, buyerName: '' }),
  );
  const sellerErrors = await processDocuments(
    inquiries.where('sellerId', '==', userId),
    ({ ref }) => ref.update({ isClosed: true, sellerName: '', sellerAvatarKey: null }),
  );
  const errors = [...buyerErrors, ...sellerErrors];
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} thread(s) of user ${userId} stay open.`);
  }
}
