import type { Transaction } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';

import type { UserContext } from '../context';
import { getProductSubcollections } from './collections';
import { countBeforeInsertion, recordInsertion } from './insertionLock';
import { invalidateReview } from './invalidateReview';
import { planSlotChanges } from './planSlotChanges';
import { assertProductType, getCallerProduct } from './productChecks';
import { findDocuments } from '../firestore/findDocuments';

/** Returns the ids of the booked slots whose change was refused. */
async function applySlotChanges(
  context: UserContext,
  transaction: Transaction,
  { productId, changes }: ActionInput<'changeSlots'>,
): Promise<string[]> {
  const { clock, firestore, userId } = context;
  const product = await getCallerProduct(context, transaction, productId);
  assertProductType(product, 'booking');

  const now = clock.getCurrentTime();
  const { slots } = getProductSubcollections(firestore, productId);
  const references = Object.keys(changes).map((slotId) => slots.doc(slotId));
  const storedSlots = await findDocuments(transaction, references);
  const { writes, refusedSlotIds, futureCountChange } = planSlotChanges(storedSlots, changes, now);

  if (futureCountChange > 0) {
    const futureSlots = slots.where('startsAt', '>', now);
    const count = await countBeforeInsertion(context, transaction, futureSlots);
    if (count + futureCountChange > limits.maxFutureSlotCount) {
      throw new ActionError(
        'too-many-slots',
        `Product ${productId} has ${count} future slots, and changes adds ${futureCountChange}.`,
      );
    }
  }

  for (const { slotId, storedSlot, draft } of writes) {
    const reference = slots.doc(slotId);
    if (!draft) transaction.delete(reference);
    else if (storedSlot) transaction.update(reference, draft);
    else
      transaction.create(reference, {
        ...draft,
        id: slotId,
        productId,
        ownerId: userId,
        booked: 0,
      });
  }
  if (writes.length > 0) {
    recordInsertion(context, transaction);
    invalidateReview(firestore, transaction, product);
  }
  return refusedSlotIds;
}

/** Queued changes merge into one call, so a slot booked meanwhile must not undo the others. */
export async function changeSlots(
  context: UserContext,
  input: ActionInput<'changeSlots'>,
): Promise<void> {
  const refusedSlotIds = await context.firestore.runTransaction((transaction) =>
    applySlotChanges(context, transaction, input),
  );
  if (refusedSlotIds.length > 0) {
    throw new ActionError('slot-booked', `Slots ${refusedSlotIds.join(', ')} have bookings.`);
  }
}
