import type { BillingProductId, Receipt } from '@/domain/billing';
import { runAction } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';

import { createFakeStoreClient } from './createFakeStoreClient';
import { FAKE_STORE } from './protocol';
import { getFakesUrl, LOOPBACK_HOST } from '../../../addresses';

/** Buys, records and finishes a purchase as the app does. The store account's id is `userId`. */
export async function purchaseInFakeStore(
  context: ServerContext,
  userId: string,
  productId: BillingProductId,
): Promise<Receipt> {
  const caller = { userId, isStaff: false };
  const store = createFakeStoreClient(getFakesUrl(LOOPBACK_HOST), userId);
  const { accountToken } = await runAction(context, caller, {
    action: 'preparePurchase',
    input: { store: FAKE_STORE, productId },
  });
  const purchasedAt = context.clock.getCurrentTime();
  const receipt = await store.purchaseProduct({ productId, accountToken, purchasedAt });
  await runAction(context, caller, { action: 'recordPurchase', input: { receipt } });
  await store.finishTransaction(receipt);
  return receipt;
}
