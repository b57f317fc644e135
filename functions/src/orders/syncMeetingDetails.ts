import { isUpcoming } from '@/domain/library';
import { limits } from '@/domain/limits';

import { readMeetingDetails } from '../checkout/grantAccess';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { processDocuments } from '../firestore/processDocuments';

/** Copies a product's saved `meetingDetails` to each booking that has not ended. Idempotent. */
export async function syncMeetingDetails(
  { firestore, clock }: ServerContext,
  productId: string,
  meetingDetails: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  const earliestStart = new Date(now.getTime() - limits.maxSlotMinutes * 60_000);
  const query = getCollections(firestore)
    .entitlements.where('productId', '==', productId)
    .where('slotTime.startsAt', '>', earliestStart)
    .orderBy('slotTime.startsAt');

  const errors = await processDocuments(query, async (snapshot) => {
    const entitlement = snapshot.data();
    if (!isUpcoming(entitlement, now) || entitlement.meetingDetails === meetingDetails) return;
    // Read again, because a later edit or a refund may have been committed since the query.
    await firestore.runTransaction(async (transaction) => {
      const currentDetails = await readMeetingDetails(firestore, transaction, entitlement);
      if (!(await transaction.get(snapshot.ref)).exists) return;
      transaction.update(snapshot.ref, { meetingDetails: currentDetails });
    });
  });
  if (errors.length > 0) {
    throw new AggregateError(errors, `syncMeetingDetails failed for ${errors.length} bookings.`);
  }
}
