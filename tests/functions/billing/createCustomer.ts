import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { getFakesUrl, LOOPBACK_HOST } from '@/dev/addresses';
import { createFakeStoreClient } from '@/dev/fakes/billing/server/createFakeStoreClient';
import { purchaseInFakeStore } from '@/dev/fakes/billing/server/purchaseInFakeStore';
import type { BillingProductId, Receipt } from '@/domain/billing';
import { getActiveTier } from '@/domain/plan';
import { appendAdCreditEntries } from '@/functions/src/billing/appendAdCreditEntries';
import { getBillingCollections } from '@/functions/src/billing/collections';
import { getAccountToken } from '@/functions/src/billing/getAccountToken';
import { getCollections } from '@/functions/src/firestore/collections';
import { callAction } from '@/tests/support/server/callAction';
import type { TestContext } from '@/tests/support/server/createTestContext';
import { createUser, type TestUser } from '@/tests/support/server/userFactories';

/** A user and her account in the fake store. Without `existingUser`, the user is new. */
export async function createCustomer(context: TestContext, existingUser?: TestUser) {
  const user = existingUser ?? (await createUser(context));
  const { userId } = user;
  const { adCreditBalances, adCreditLedger } = getBillingCollections(context.firestore);
  const store = createFakeStoreClient(getFakesUrl(LOOPBACK_HOST), userId);
  const accountToken = getAccountToken(userId);

  async function getPlan() {
    return (await getCollections(context.firestore).plans.doc(userId).get()).data() ?? null;
  }

  return {
    user,
    store,
    accountToken,
    getPlan,
    /** Pays in the store, and does not tell the server. */
    payInStore: (productId: BillingProductId) => store.purchaseProduct({ productId, accountToken }),
    purchaseProduct: (productId: BillingProductId) =>
      purchaseInFakeStore(context, userId, productId),
    recordReceipt: (receipt: Receipt) => callAction(context, user, 'recordPurchase', { receipt }),
    getTier: async () => getActiveTier(await getPlan(), context.clock.getCurrentTime()),
    getBalanceKrw: async () => (await adCreditBalances.doc(userId).get()).data()?.balanceKrw ?? 0,
    spendCredit: (amountKrw: number) =>
      context.firestore.runTransaction((transaction) =>
        appendAdCreditEntries(context.firestore, transaction, userId, [
          {
            id: randomUUID(),
            deltaKrw: -amountKrw,
            reason: 'spend',
            productTitle: null,
            createdAt: context.clock.getCurrentTime(),
          },
        ]),
      ),
    async listLedgerEntries() {
      const { docs } = await adCreditLedger.where('userId', '==', userId).get();
      return docs.map((snapshot) => snapshot.data());
    },
    async setClockAfterRenewal(hourCount: number) {
      const renewsAt = (await getPlan())?.renewsAt;
      context.clock.setCurrentTime(dayjs(renewsAt).add(hourCount, 'hour').toDate());
    },
  };
}
