import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { getEntitlementId } from '@/domain/order';

import type { UserContext } from '../context';
import { getMembershipCollection } from './collections';
import { endMembership } from './membershipWrites';
import { getCollections } from '../firestore/collections';

/** Does not call the gateway, so that a member can cancel while it is unreachable. */
export async function cancelMembership(
  { firestore, userId }: UserContext,
  { productId }: ActionInput<'cancelMembership'>,
): Promise<void> {
  const id = getEntitlementId(userId, productId);
  await firestore.runTransaction(async (transaction) => {
    const membership = (await transaction.get(getMembershipCollection(firestore).doc(id))).data();
    if (membership) {
      endMembership(firestore, transaction, membership, membership.nextChargeAt);
      return;
    }
    const entitlement = await transaction.get(getCollections(firestore).entitlements.doc(id));
    if (entitlement.data()?.productType !== 'membership') {
      throw new ActionError('not-found', `User ${userId} is not a member of product ${productId}.`);
    }
  });
}
