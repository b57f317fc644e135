import { purchaseInFakeStore } from '@/dev/fakes/billing/server/purchaseInFakeStore';
import type { accountActions } from '@/domain/actions/accountActions';
import type { billingActions } from '@/domain/actions/billingActions';
import type { pageActions } from '@/domain/actions/pageActions';
import type { ServerContext } from '@/functions/src/context';
import { createIdToken } from '@/tests/support/server/deletionFactories';
import { createAccount, createHandle, createUser } from '@/tests/support/server/userFactories';

import type { ActionCases } from './ActionCase';
import type { Parties } from './createParties';

type Name = keyof typeof accountActions | keyof typeof billingActions | keyof typeof pageActions;

export async function createAccountCases(
  context: ServerContext,
  { seller, stranger, buyer, staff }: Parties,
): Promise<ActionCases<Name>> {
  const [newAccount, deletedUser, receipt] = await Promise.all([
    createAccount(context),
    createUser(context),
    purchaseInFakeStore(context, seller.userId, 'ad_credit_10000'),
  ]);
  const { store, productId } = receipt;

  return {
    createUserProfile: { caller: newAccount, input: { displayName: 'Jun', language: 'ko' } },
    registerPushToken: { caller: buyer, input: { token: 'device-token', platform: 'ios' } },
    unregisterPushToken: { caller: buyer, input: { token: 'device-token' } },
    previewAccountDeletion: { caller: seller, input: {} },
    stopMemberRenewals: { caller: seller, input: {} },
    deleteAccount: {
      caller: deletedUser,
      input: { idToken: await createIdToken(context, deletedUser), appleCode: 'apple-code' },
      wrongUsers: { callers: { stranger, staff }, code: 'account-mismatch' },
    },
    claimHandle: { caller: buyer, input: { handle: createHandle() } },
    changeHandle: {
      caller: seller,
      input: { handle: seller.handle },
      wrongUsers: { callers: { stranger }, code: 'handle-unavailable' },
    },
    preparePurchase: { caller: seller, input: { store, productId } },
    recordPurchase: {
      caller: seller,
      input: { receipt },
      wrongUsers: { callers: { stranger, staff }, code: 'receipt-other-account' },
    },
    syncPlan: { caller: seller, input: {} },
  };
}
