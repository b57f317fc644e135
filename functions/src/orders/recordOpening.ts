import * as logger from 'firebase-functions/logger';

import type { ActionInput } from '@/domain/actions';
import { type Entitlement, isEntitlementActive } from '@/domain/order';

import { getBuyerEntitlement, getCurrentOrderId } from './orderReads';
import type { ServerContext, UserContext } from '../context';
import { getCollections } from '../firestore/collections';

/**
 * Dates the first opening of `entitlement` on its current order. A failed write is only logged,
 * so that it never blocks a download, and the next opening repeats it.
 */
export async function markEntitlementOpened(
  { firestore, clock }: ServerContext,
  entitlement: Entitlement,
): Promise<void> {
  const openedAt = clock.getCurrentTime();
  if (entitlement.openedAt || !isEntitlementActive(entitlement, openedAt)) return;

  const { orders, entitlements } = getCollections(firestore);
  const orderId = await getCurrentOrderId(firestore, entitlement);
  // In a transaction, the parallel downloads of one purchase would wait for each other's locks.
  await firestore
    .batch()
    .update(orders.doc(orderId), { openedAt })
    .update(entitlements.doc(entitlement.id), { openedAt })
    .commit()
    .catch((error: unknown) =>
      logger.warn(`The opening of order ${orderId} was not recorded.`, error),
    );
}

export async function recordOpening(
  context: UserContext,
  { entitlementId }: ActionInput<'recordOpening'>,
): Promise<void> {
  await markEntitlementOpened(context, await getBuyerEntitlement(context, entitlementId));
}
