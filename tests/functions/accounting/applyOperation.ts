import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import { purchaseInFakeStore } from '@/dev/fakes/billing/server/purchaseInFakeStore';
import { createPurchase } from '@/dev/fakes/payment/createPurchase';
import { decidePayment } from '@/dev/fakes/payment/decidePayment';
import { shiftFromSeoul, shiftToSeoul } from '@/domain/dates';
import { getPayoutRefusal } from '@/domain/settlementPayout';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';
import { getMembershipCollection } from '@/functions/src/memberships/collections';
import { renewMemberships } from '@/functions/src/memberships/renewMemberships';
import { callAction } from '@/tests/support/server/callAction';

import type { Marketplace } from './createMarketplace';
import { ACCOUNTING_JOBS } from './jobs';
import type { Operation } from './operations';
import { interruptStep, type Moment, simulateCrash, type Step } from '../checkout/interruptStep';

type OperationOf<Kind> = Extract<Operation, { kind: Kind }>;

function selectItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length]!;
}

/** Ignores a failure of `run` only if `crash` has happened. */
async function runWithCrash(
  context: ServerContext,
  crash: { moment: Moment; step: Step } | null,
  run: (context: ServerContext) => Promise<unknown>,
): Promise<void> {
  const interrupt = jest.fn(simulateCrash);
  try {
    await run(crash ? interruptStep(context, crash.moment, crash.step, interrupt) : context);
  } catch (error) {
    if (interrupt.mock.calls.length === 0) throw error;
  }
}

async function sellProduct({ context, buyers, products }: Marketplace, sale: OperationOf<'sale'>) {
  const purchase = await createPurchase(context, {
    buyerId: selectItem(buyers, sale.buyerIndex).userId,
    productId: selectItem(products, sale.productIndex).id,
    answers: { song: 'Moon River' },
    discountCode: sale.discountCode,
  });
  const result = await createCheckout(context, { ...purchase, language: 'en' });
  if (result.failure === 'already-owned') return;
  if (result.failure) throw new Error(`createCheckout was refused: ${result.failure}.`);
  await decidePayment(result.paymentUrl, 'approve');
  await runWithCrash(context, sale.crash, (server) => completeCheckout(server, result.checkoutId));
}

async function refundOrder({ context, staff }: Marketplace, refund: OperationOf<'refund'>) {
  const { docs } = await getCollections(context.firestore).orders.orderBy('createdAt').get();
  if (docs.length === 0) return;
  const orderId = selectItem(docs, refund.orderIndex).id;
  await runWithCrash(context, refund.crash, (server) =>
    callAction(server, staff, 'refundOrder', { orderId }),
  );
}

function advanceClock({ context: { clock } }: Marketplace, time: Date): void {
  if (time > clock.getCurrentTime()) clock.setCurrentTime(time);
}

async function renewNextMembership(marketplace: Marketplace, { crash }: OperationOf<'renewal'>) {
  const { context } = marketplace;
  const query = getMembershipCollection(context.firestore).orderBy('nextChargeAt').limit(1);
  const membership = (await query.get()).docs[0]?.data();
  if (membership) advanceClock(marketplace, membership.nextChargeAt);
  await runWithCrash(context, crash, renewMemberships);
}

function reachMonthEnd(marketplace: Marketplace, offsetMinutes: number): void {
  const seoulTime = shiftToSeoul(marketplace.context.clock.getCurrentTime());
  const monthEnd = seoulTime.startOf('month').add(1, 'month');
  advanceClock(marketplace, shiftFromSeoul(monthEnd.add(offsetMinutes, 'minute')));
}

/** Jest does not print the `errors` of an `AggregateError`. */
function throwWithCauses(error: unknown): never {
  throw new Error(inspect(error, { depth: 4 }));
}

async function runJobs({ context }: Marketplace, runCount: number): Promise<void> {
  for (const runJob of ACCOUNTING_JOBS) {
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
      await runJob(context).catch(throwWithCauses);
    }
  }
}

async function recordPayouts({ context, staff }: Marketplace) {
  const { payouts } = await callAction(context, staff, 'listDuePayouts', { cursor: null });
  for (const payout of payouts) {
    if (getPayoutRefusal(payout, staff.userId)) continue;
    const { sellerId, amountKrw, settlements } = payout;
    const settlementIds = settlements.map(({ id }) => id);
    const input = { payoutId: randomUUID(), sellerId, settlementIds, amountKrw };
    await callAction(context, staff, 'recordPayout', input);
  }
}

export async function applyOperation(marketplace: Marketplace, operation: Operation) {
  // Orders are selected by `createdAt`, so distinct times make a run reproducible.
  const { clock } = marketplace.context;
  clock.setCurrentTime(new Date(clock.getCurrentTime().getTime() + 1));

  switch (operation.kind) {
    case 'sale':
      return sellProduct(marketplace, operation);
    case 'refund':
      return refundOrder(marketplace, operation);
    case 'renewal':
      return renewNextMembership(marketplace, operation);
    case 'plan-change': {
      const { userId } = selectItem(marketplace.sellers, operation.sellerIndex);
      return purchaseInFakeStore(marketplace.context, userId, operation.productId);
    }
    case 'month-end':
      reachMonthEnd(marketplace, operation.offsetMinutes);
      return;
    case 'jobs':
      return runJobs(marketplace, operation.runCount);
    case 'payout':
      return recordPayouts(marketplace);
  }
}
