import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { timestampSchema } from '@/domain/documents';
import { getOrderEntitlementId } from '@/domain/order';

import { type Checkout, checkoutSchema } from './Checkout';
import { getParsedCollection } from '../firestore/getParsedCollection';
import { getProductSubcollections } from '../products/collections';

/** Immutable. A settlement is the sum of the entries of its seller and `period`. */
const settlementEntrySchema = z.object({
  id: z.string(),
  kind: z.literal('sale'),
  sellerId: z.string(),
  orderId: z.string(),
  period: z.string(),
  grossKrw: z.int(),
  commissionKrw: z.int(),
  refundsKrw: z.int(),
  netKrw: z.int(),
  createdAt: timestampSchema,
});

const reservationSchema = z.object({ checkoutId: z.string() });

export function getCheckoutCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'checkouts', checkoutSchema);
}

export function getSettlementEntryCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'settlementEntries', settlementEntrySchema);
}

/** A checkout holds the id of its future entitlement from `reserved` until `paid` or `failed`. */
export function getReservationReference(firestore: Firestore, checkout: Checkout) {
  return getParsedCollection(firestore, 'purchaseReservations', reservationSchema).doc(
    getOrderEntitlementId(checkout),
  );
}

export function getSlotReference(firestore: Firestore, productId: string, slotId: string) {
  return getProductSubcollections(firestore, productId).slots.doc(slotId);
}
