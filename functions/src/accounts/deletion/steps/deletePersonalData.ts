import { deleteDiscounts } from '../../../discounts/deleteDiscounts';
import { getBlockCollection } from '../../../firestore/collections';
import { deleteInsights } from '../../../insights/deleteInsights';
import { getModerationCollections } from '../../../moderation/collections';
import type { DeletionContext } from '../DeletionContext';
import { deleteDocuments, forEachDocument } from '../forEachDocument';

/** The collections in which the account's document has the user id as its id. */
const COLLECTIONS_BY_USER_ID = [
  'adCreditBalances',
  'notificationPrefs',
  'plans',
  'productInsertionLocks',
  'sellerDetails',
];

export async function deletePersonalData({ firestore, userId }: DeletionContext): Promise<void> {
  const getOwnDocuments = (path: string, field: string) =>
    firestore.collection(path).where(field, '==', userId);
  const queries = [
    getBlockCollection(firestore, userId),
    getOwnDocuments('entitlements', 'buyerId'),
    getOwnDocuments('notifications', 'recipientId'),
    getOwnDocuments('packChecks', 'userId'),
    getOwnDocuments('takedowns', 'ownerId'),
    // A paid checkout is part of its order's record.
    getOwnDocuments('checkouts', 'buyerId').where('status', '==', 'failed'),
    firestore.collection('userBlocks').where('blockerIds', 'array-contains', userId),
  ];
  for (const query of queries) await deleteDocuments(query);
  for (const path of COLLECTIONS_BY_USER_ID) await firestore.doc(`${path}/${userId}`).delete();
  await deleteDiscounts(firestore, userId);
  await deleteInsights(firestore, userId);

  // A report stays as evidence, but must not lead staff to the handle's next owner.
  const { reports } = getModerationCollections(firestore);
  await forEachDocument(reports.where('reportedUserId', '==', userId).select(), ({ ref }) =>
    ref.update({ handle: null }),
  );
}
