import {
  collection,
  type Firestore,
  getAggregateFromServer,
  orderBy,
  query,
  sum,
  where,
} from 'firebase/firestore';

import { adCreditBalanceSchema, adCreditEntrySchema } from '@/domain/adCredit';
import { planSchema } from '@/domain/plan';

import { throwActionError } from './convertFirebaseError';
import { watchFirstResult, watchPagedQuery } from './watchSnapshots';

export function createBillingRepository(firestore: Firestore) {
  const createUserQuery = (path: string, userId: string) =>
    query(collection(firestore, path), where('userId', '==', userId));

  return {
    watchPlan: (userId: string) => watchFirstResult(createUserQuery('plans', userId), planSchema),

    watchAdCreditBalance: (userId: string) =>
      watchFirstResult(createUserQuery('adCreditBalances', userId), adCreditBalanceSchema),

    watchAdCreditLedger(userId: string, itemCount: number) {
      const source = query(
        collection(firestore, 'adCreditLedger'),
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
      );
      return watchPagedQuery(source, adCreditEntrySchema, itemCount);
    },

    /** Sums the sales and the refunds from `startsAt` on the server, and reads no document. */
    async sumSales(sellerId: string, startsAt: Date) {
      const source = query(
        collection(firestore, 'settlementEntries'),
        where('sellerId', '==', sellerId),
        where('createdAt', '>=', startsAt),
      );
      const fields = { grossKrw: sum('grossKrw'), refundsKrw: sum('refundsKrw') };
      const snapshot = await getAggregateFromServer(source, fields).catch(throwActionError);
      return snapshot.data();
    },
  };
}
