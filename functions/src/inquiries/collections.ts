import type { Firestore } from 'firebase-admin/firestore';

import { getUserBlockId, inquirySchema, messageSchema, userBlockSchema } from '@/domain/inquiry';

import { getParsedCollection } from '../firestore/getParsedCollection';

export function getInquiryCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'inquiries', inquirySchema);
}

export function getMessageCollection(firestore: Firestore, inquiryId: string) {
  return getParsedCollection(firestore, `inquiries/${inquiryId}/messages`, messageSchema);
}

export function getUserBlockReference(firestore: Firestore, inquiryId: string) {
  const userBlocks = getParsedCollection(firestore, 'userBlocks', userBlockSchema);
  return userBlocks.doc(getUserBlockId(inquiryId));
}
