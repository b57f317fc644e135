import {
  collection,
  type Firestore,
  getAggregateFromServer,
  orderBy,
  query,
  sum,
  where,
} from 'firebase/firestore';
import type * as z from 'zod';

import { adCreditBalanceSchema, adCreditEntrySchema } from '@/domain/adCredit';
import { planSchema } from '@/domain/plan';

import type { LiveSource } from '../LiveSource';
import { throwActionError } from './convertFirebaseError';
import { watchPagedQuery, watchQuery } from './watchSnapshots';

export function createBillingRepository(firestore: Firestore) {
  /**
   * Watches a document that the first purchase creates. It uses a query because, during concurrent
   * commits, the emulator's listener on an absent document can miss its creation.
   */
  function watchUserDocument<Model>(
    path: string,
    userId: string,
    schema: z.ZodType<Model>,
  ): LiveSource<Model | null> {
    const source = query(collection(firestore, path), where('userId', '==', userId));
    return ({ onValue, onError }) =>
      watchQuery(source, schema)({ onValue: ([model]) => onValue(model ?? null), onError });
  }

  return {
    watchPlan: (userId: string) => watchUserDocument('plans', userId, planSchema),

    watchAdCreditBalance: (userId: string) =>
      watchUserDocument('adCreditBalances', userId, adCreditBalanceSchema),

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
