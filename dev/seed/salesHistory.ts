import { addSeoulMonths, getSeoulDayRange, getSettlementPeriod } from '@/domain/dates';
import type { ServerContext } from '@/functions/src/context';
import { closeSettlements } from '@/functions/src/settlements/closeSettlements';
import { createPayoutInput } from '@/tests/support/server/settlementFactories';

import { accounts, pastBuyers, type SeedUser } from './accounts';
import { miraProducts } from './miraProducts';
import { backdateContext, runActionAs } from './seedContext';
import { purchaseProduct } from '../fakes/payment/purchaseProduct';

const { jazzPiano, fridayScores, voicings, seoulAfterDark, riverEvening, lateBeginner, twoHands } =
  miraProducts;
const PRODUCTS = [
  jazzPiano,
  seoulAfterDark,
  voicings,
  fridayScores,
  riverEvening,
  twoHands,
  lateBeginner,
];

/** In days. Each is older than the unread notifications, and most of the last 30 days have one. */
const SALE_AGES = [
  94.3, 90.1, 87.4, 83.2, 80.5, 76.2, 73.3, 71.1, 67.4, 64.2, 61.3, 59.1, 56.5, 53.2, 51.4, 48.1,
  46.3, 44.2, 42.5, 40.1, 37.3, 36.2, 33.4, 31.1, 29.3, 28.2, 26.1, 25.4, 24.3, 22.2, 22.4, 18.3,
  17.2, 17.5, 14.1, 12.3, 12.1, 10.5, 7.4, 5.1, 3.3, 3.1,
];

/** In days, by the age of the refunded sale. */
const REFUND_AGES = new Map([
  [73.3, 70.2],
  [44.2, 38.1],
  [25.4, 24.1],
  [12.3, 6.2],
]);

const CLOSING_TIME_MS = 65 * 60_000;
const PAYOUT_DAY = 10;
const HISTORY_MONTH_COUNT = 3;

/** The counts of buyers and products are coprime, so no buyer gets a product twice. */
async function seedBuyerSales(context: ServerContext, buyer: SeedUser, buyerIndex: number) {
  for (const [index, daysAgo] of SALE_AGES.entries()) {
    if (index % pastBuyers.length !== buyerIndex) continue;
    const { productId } = PRODUCTS[index % PRODUCTS.length] ?? jazzPiano;
    const request = { buyerId: buyer.userId, productId };
    const orderId = await purchaseProduct(backdateContext(context, daysAgo), request);
    const refundAge = REFUND_AGES.get(daysAgo);
    if (refundAge === undefined) continue;
    await runActionAs(backdateContext(context, refundAge), accounts.mira, 'refundOrder', {
      orderId,
    });
  }
}

/** Stops the clock at 01:05 in Seoul on `day` of `period`, or now if that is in the future. */
function stopClock(context: ServerContext, period: string, day: number): ServerContext {
  const midnight = getSeoulDayRange(`${period}-${String(day).padStart(2, '0')}`).start;
  const time = new Date(Math.min(midnight.getTime() + CLOSING_TIME_MS, Date.now()));
  return { ...context, clock: { getCurrentTime: () => time } };
}

/** Runs the job on the first of each month. The latest settlement stays pending. */
async function seedSettlements(context: ServerContext): Promise<void> {
  for (let monthsAgo = HISTORY_MONTH_COUNT - 1; monthsAgo >= 0; monthsAgo--) {
    const period = getSettlementPeriod(addSeoulMonths(new Date(), -monthsAgo));
    await closeSettlements(stopClock(context, period, 1));
    const input = await createPayoutInput(context, accounts.mira.userId);
    if (monthsAgo === 0 || input.amountKrw <= 0) continue;
    const payoutContext = stopClock(context, period, PAYOUT_DAY);
    const { payoutId } = input;
    await runActionAs(payoutContext, accounts.staff, 'recordPayout', input);
    await runActionAs(payoutContext, accounts.staff, 'completeTransfer', { payoutId });
  }
}

/** Must follow every other purchase, because it closes their months. */
export async function seedSalesHistory(context: ServerContext): Promise<void> {
  await Promise.all(pastBuyers.map((buyer, index) => seedBuyerSales(context, buyer, index)));
  await seedSettlements(context);
}
