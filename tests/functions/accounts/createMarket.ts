import dayjs from 'dayjs';

import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getSettlementPeriod } from '@/domain/dates';
import { finishAccountDeletions } from '@/functions/src/accounts/deletion/finishAccountDeletions';
import type { ServerContext } from '@/functions/src/context';
import { callAction } from '@/tests/support/server/callAction';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import { createProduct, type DraftOverrides } from '@/tests/support/server/productFactories';
import { closePeriods, createPayoutInput } from '@/tests/support/server/settlementFactories';
import { listSlots } from '@/tests/support/server/storedDocuments';
import {
  createSeller,
  createStaff,
  createUser,
  type TestUser,
} from '@/tests/support/server/userFactories';

/** Runs the job as it runs five minutes later. */
export function runDeletionJob(context: ServerContext): Promise<void> {
  const jobTime = dayjs(context.clock.getCurrentTime()).add(5, 'minute').toDate();
  return finishAccountDeletions({ ...context, clock: { getCurrentTime: () => jobTime } });
}

/** A seller and a buyer in an empty project, on the system clock, which ID tokens also use. */
export async function createMarket() {
  const context = await createEmptyTestContext();
  const [seller, buyer] = await Promise.all([createSeller(context), createUser(context)]);

  async function sellProduct(draft: DraftOverrides = {}, from: TestUser = seller, to = buyer) {
    const product = await createProduct(context, from, draft);
    const orderId = await purchaseProduct(context, {
      buyerId: to.userId,
      productId: product.id,
      slotId: (await listSlots(context, product.id))[0]?.id,
      answers: { song: 'Moon River' },
    });
    return { product, orderId };
  }

  async function payOutSeller() {
    await closePeriods(context, seller.userId, [
      getSettlementPeriod(context.clock.getCurrentTime()),
    ]);
    const input = await createPayoutInput(context, seller.userId);
    const staff = await createStaff(context);
    await callAction(context, staff, 'recordPayout', input);
    await callAction(context, staff, 'completeTransfer', { payoutId: input.payoutId });
  }

  const readDocument = async (path: string) => (await context.firestore.doc(path).get()).data();
  return { context, seller, buyer, sellProduct, payOutSeller, readDocument };
}
