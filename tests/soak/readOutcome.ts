import type { Query } from 'firebase-admin/firestore';

import { slotSchema } from '@/domain/slot';
import { getCheckoutCollection } from '@/functions/src/checkout/collections';
import type { ServerContext } from '@/functions/src/context';
import { getDiscountCollection } from '@/functions/src/discounts/collections';
import { getCollections } from '@/functions/src/firestore/collections';
import { getLedgerBalanceKrw } from '@/tests/functions/accounting/ledger';

import type { Catalog } from './createCatalog';
import type { Charge } from './startGateway';

export type Outcome = Awaited<ReturnType<typeof readOutcome>>;

async function readAll<Model>(query: Query<Model>): Promise<Model[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** `charges` are the gateway's own records. Everything else is read from Firestore. */
export async function readOutcome(context: ServerContext, { sellers }: Catalog, charges: Charge[]) {
  const { firestore, clock } = context;
  const { orders, entitlements } = getCollections(firestore);
  return {
    charges,
    readAt: clock.getCurrentTime(),
    checkouts: await readAll(getCheckoutCollection(firestore)),
    orders: await readAll(orders),
    entitlements: await readAll(entitlements),
    discounts: await readAll(getDiscountCollection(firestore)),
    slots: slotSchema.array().parse(await readAll(firestore.collectionGroup('slots'))),
    ledgerBalanceKrw: await getLedgerBalanceKrw(context, sellers),
  };
}
