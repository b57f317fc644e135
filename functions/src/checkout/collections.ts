import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { getOrderEntitlementId } from '@/domain/order';

import { type Checkout, checkoutSchema } from './Checkout';
import { getParsedCollection } from '../firestore/getParsedCollection';
import { getProductSubcollections } from '../products/collections';

const reservationSchema = z.object({ checkoutId: z.string() });

export function getCheckoutCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'checkouts', checkoutSchema);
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
