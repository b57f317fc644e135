import type { ActionInput } from '@/domain/actions';
import { getUnreadCountAfterRead, unreadFields } from '@/domain/inquiry';

import { getInquiryCollection } from './collections';
import { getPartyRole } from './getPartyRole';
import { markMessageNotificationsRead } from './messageNotifications';
import type { UserContext } from '../context';
import { getDocument } from '../firestore/getDocument';

export async function markInquiryRead(
  { firestore, userId }: UserContext,
  { inquiryId, seenCount }: ActionInput<'markInquiryRead'>,
): Promise<void> {
  const role = getPartyRole(inquiryId, userId);
  const reference = getInquiryCollection(firestore).doc(inquiryId);

  await firestore.runTransaction(async (transaction) => {
    const inquiry = await getDocument(transaction, reference);
    transaction.update(reference, {
      [unreadFields[role]]: getUnreadCountAfterRead(inquiry, role, seenCount),
    });
  });
  await markMessageNotificationsRead(firestore, { inquiryId, recipientId: userId, seenCount });
}
