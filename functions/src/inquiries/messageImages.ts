import type { Firestore, Query } from 'firebase-admin/firestore';

import { getInquiryRole, messageSchema } from '@/domain/inquiry';

export function getImageMessagesQuery(firestore: Firestore, storageKey: string): Query {
  return firestore.collectionGroup('messages').where('imageKey', '==', storageKey);
}

/** Whether `userId` is a party to a thread in which the image was sent. */
export async function canOpenMessageImage(
  firestore: Firestore,
  userId: string,
  storageKey: string,
): Promise<boolean> {
  const { docs } = await getImageMessagesQuery(firestore, storageKey).get();
  return docs
    .map((snapshot) => messageSchema.parse(snapshot.data()))
    .some(({ inquiryId }) => getInquiryRole(inquiryId, userId) !== null);
}
