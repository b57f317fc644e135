import type { Firestore } from 'firebase-admin/firestore';

import type { Inquiry } from '@/domain/inquiry';

import { getInquiryCollection } from './collections';
import { processDocuments } from '../firestore/processDocuments';

/**
 * Makes the threads of a deleted account read-only, and removes its name and avatar from them.
 * Call it after setting `deletedAt`. It is safe to repeat.
 */
export async function closeInquiries(firestore: Firestore, userId: string): Promise<void> {
  const inquiries = getInquiryCollection(firestore);
  const closeThreads = (field: 'buyerId' | 'sellerId', changes: Partial<Inquiry>) =>
    processDocuments(inquiries.where(field, '==', userId), ({ ref }) =>
      firestore.runTransaction(async (transaction) => {
        // The erasure of the other party can have deleted the thread since the query.
        if (!(await transaction.get(ref)).exists) return;
        transaction.update(ref, { ...changes, isClosed: true });
      }),
    );

  const buyerErrors = await closeThreads('buyerId', { buyerName: '' });
  const sellerErrors = await closeThreads('sellerId', { sellerName: '', sellerAvatarKey: null });
  const errors = [...buyerErrors, ...sellerErrors];
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} thread(s) of user ${userId} stay open.`);
  }
}
