import { collection, doc, type Firestore, limit, orderBy, query, where } from 'firebase/firestore';

import {
  getUserBlockId,
  type InquiryRole,
  inquirySchema,
  messageSchema,
  parseInquiryId,
  unreadFields,
  userBlockSchema,
} from '@/domain/inquiry';
import { orderSchema } from '@/domain/order';

import { watchDocument, watchFirstResult, watchPagedQuery, watchQuery } from './watchSnapshots';
import { watchInquirySummary } from './watchUnreadSummaries';

export function createInquiriesRepository(firestore: Firestore) {
  const inquiries = collection(firestore, 'inquiries');

  return {
    /** `role` is that of the signed-in user, whom the rules require the query to name. */
    watchInquiry(inquiryId: string, role: InquiryRole) {
      const source = query(
        inquiries,
        where('id', '==', inquiryId),
        where(`${role}Id`, '==', parseInquiryId(inquiryId)[`${role}Id`]),
      );
      return watchFirstResult(source, inquirySchema);
    },

    watchInquiries(userId: string, role: InquiryRole, itemCount: number) {
      const source = query(
        inquiries,
        where(`${role}Id`, '==', userId),
        orderBy('lastMessageAt', 'desc'),
      );
      return watchPagedQuery(source, inquirySchema, itemCount);
    },

    watchUnreadSummary(userId: string, role: InquiryRole) {
      const source = query(
        inquiries,
        where(`${role}Id`, '==', userId),
        where(unreadFields[role], '>', 0),
      );
      return watchInquirySummary(source, role);
    },

    /** Newest first. */
    watchMessages(inquiryId: string, itemCount: number) {
      const source = query(collection(inquiries, inquiryId, 'messages'), orderBy('sentAt', 'desc'));
      return watchPagedQuery(source, messageSchema, itemCount);
    },

    watchUserBlock: (inquiryId: string) =>
      watchDocument(doc(firestore, 'userBlocks', getUserBlockId(inquiryId)), userBlockSchema),

    /** For the seller. The result holds at most the buyer's latest order of the product. */
    watchRelatedOrders(inquiryId: string) {
      const { buyerId, sellerId, productId } = parseInquiryId(inquiryId);
      const source = query(
        collection(firestore, 'orders'),
        where('sellerId', '==', sellerId),
        where('buyerId', '==', buyerId),
        where('productId', '==', productId),
        orderBy('createdAt', 'desc'),
        limit(1),
      );
      return watchQuery(source, orderSchema);
    },
  };
}
