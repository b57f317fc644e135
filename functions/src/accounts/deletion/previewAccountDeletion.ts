import { APPLE_PROVIDER_ID } from '@/domain/account';
import type { DeletionPreview } from '@/domain/accountDeletion';

import type { DeletionContext } from './DeletionContext';
import { findDeletionBlockers } from './findDeletionBlockers';
import { getBillingCollections } from '../../billing/collections';
import { getCollections } from '../../firestore/collections';
import { getMembershipCollection } from '../../memberships/collections';

export async function previewAccountDeletion(context: DeletionContext): Promise<DeletionPreview> {
  const { auth, firestore, userId } = context;
  const { pages, plans } = getCollections(firestore);
  const [blockers, account, page, planSnapshot, adCredit, firstMembership] = await Promise.all([
    findDeletionBlockers(context),
    auth.getUser(userId),
    pages.doc(userId).get(),
    plans.doc(userId).get(),
    getBillingCollections(firestore).adCreditBalances.doc(userId).get(),
    getMembershipCollection(firestore).where('sellerId', '==', userId).limit(1).get(),
  ]);
  const plan = planSnapshot.data();
  return {
    ...blockers,
    hasPage: page.exists,
    hasRenewingMembers: !firstMembership.empty,
    // The store still retries a failed charge after the plan has lapsed.
    hasRenewingSubscription: plan !== undefined && (plan.willRenew || plan.hasPaymentIssue),
    adCreditKrw: adCredit.data()?.balanceKrw ?? 0,
    hasAppleSignIn: account.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID),
  };
}
