import { getCounterpartId, type InquiryRole } from '@/domain/inquiry';

import { getCollections } from '../../../firestore/collections';
import { closeInquiries } from '../../../inquiries/closeInquiries';
import {
  getInquiryCollection,
  getMessageCollection,
  getUserBlockReference,
} from '../../../inquiries/collections';
import type { DeletionContext } from '../DeletionContext';
import { deleteDocuments, forEachDocument } from '../forEachDocument';

async function cleanUpThread({ firestore }: DeletionContext, inquiryId: string, role: InquiryRole) {
  const { notifications, users } = getCollections(firestore);
  // The other party's notifications have the sender's name.
  await deleteDocuments(notifications.where('inquiryId', '==', inquiryId));
  await getUserBlockReference(firestore, inquiryId).delete();

  const counterpart = (await users.doc(getCounterpartId(inquiryId, role)).get()).data();
  if (!counterpart?.erasedAt) return;
  await deleteDocuments(getMessageCollection(firestore, inquiryId));
  await getInquiryCollection(firestore).doc(inquiryId).delete();
}

/** The other party keeps a read-only thread. One whose parties are both erased is deleted. */
export async function closeThreads(context: DeletionContext): Promise<void> {
  const { firestore, userId } = context;
  await closeInquiries(firestore, userId);
  for (const role of ['buyer', 'seller'] as const) {
    const threads = getInquiryCollection(firestore).where(`${role}Id`, '==', userId);
    await forEachDocument(threads.select(), ({ id }) => cleanUpThread(context, id, role));
  }
}
