import type { Transaction } from 'firebase-admin/firestore';

import type { Selection } from '@/domain/order';
import type { PublishedProduct } from '@/domain/product';
import { getSlotAvailability } from '@/domain/slot';

import type { CheckoutFailure } from './Checkout';
import { getSlotReference } from './collections';
import type { ServerContext } from '../context';

const AVAILABILITY_FAILURES = { open: null, full: 'sold-out', closed: 'slot-closed' } as const;

/** Returns why the chosen slot cannot be booked at the time that the buyer saw, or `null`. */
export async function checkSlot(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  product: PublishedProduct,
  { slotId, slotTime }: Selection,
): Promise<CheckoutFailure | null> {
  if (slotId === null || slotTime === null) return 'slot-required';
  const slot = (await transaction.get(getSlotReference(firestore, product.id, slotId))).data();
  if (!slot) return 'slot-changed';

  const isUnchanged =
    slot.startsAt.getTime() === slotTime.startsAt.getTime() && slot.minutes === slotTime.minutes;
  if (!isUnchanged) return 'slot-changed';
  return AVAILABILITY_FAILURES[
    getSlotAvailability(slot, product.noticeMinutes, clock.getCurrentTime())
  ];
}
