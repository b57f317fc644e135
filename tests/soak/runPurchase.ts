import { randomInt } from 'node:crypto';

import { createPurchase } from '@/dev/fakes/payment/createPurchase';
import { decidePayment } from '@/dev/fakes/payment/decidePayment';
import { type Decision, SIGNATURE_HEADER, signWebhook } from '@/dev/fakes/payment/protocol';
import type { Purchase } from '@/functions/src/checkout/checkPurchase';
import type { createCheckout } from '@/functions/src/checkout/createCheckout';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';

import { type Catalog, DISCOUNT_CODE } from './createCatalog';
import type { WorkerPool } from './startWorkerPool';

const PROBABILITIES = { discount: 0.3, secondTab: 0.15, noPayment: 0.06, refund: 0.1, jobs: 0.02 };
const MAX_ATTEMPT_COUNT = 3;

export interface Soak {
  context: ServerContext;
  catalog: Catalog;
  pool: WorkerPool;
}

function drawEvent(name: keyof typeof PROBABILITIES): boolean {
  return Math.random() < PROBABILITIES[name];
}

function drawItem<Item>(items: Item[]): Item {
  return items[randomInt(items.length)]!;
}

/** Repeats a failed request, as a buyer does. */
async function sendWithRetries(pool: WorkerPool, route: string, init: RequestInit) {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const body = await pool.sendRequest(route, init);
    if (body !== null) return body;
  }
  return null;
}

/** Every trigger and every refund arrives twice, at the same time. */
function sendTwice(pool: WorkerPool, route: string) {
  return Promise.all([pool.sendRequest(route), pool.sendRequest(route)]);
}

/** Two webhooks race the browser's return. */
function reportPayment(pool: WorkerPool, checkoutId: string) {
  const body = JSON.stringify({ checkoutId });
  const webhook = { body, headers: { [SIGNATURE_HEADER]: signWebhook(body) } };
  return Promise.all([
    pool.sendRequest(`/payments/return/${checkoutId}`, { method: 'GET' }),
    pool.sendRequest('/payments/webhook', webhook),
    pool.sendRequest('/payments/webhook', webhook),
  ]);
}

async function attemptPurchase({ context, pool }: Soak, purchase: Purchase): Promise<void> {
  const body = await sendWithRetries(pool, '/checkouts', { body: JSON.stringify(purchase) });
  if (body === null) return;
  const result = JSON.parse(body) as Awaited<ReturnType<typeof createCheckout>>;
  if (result.failure) return;

  const { checkoutId, paymentUrl } = result;
  const failure = drawItem<Decision>(['decline', 'cancel', 'timeout']);
  await decidePayment(paymentUrl, drawEvent('noPayment') ? failure : 'approve');
  await reportPayment(pool, checkoutId);

  const order = (await getCollections(context.firestore).orders.doc(checkoutId).get()).data();
  if (!order) return;
  await sendTwice(pool, `/notifications/${order.id}_order-paid`);
  if (drawEvent('refund')) await sendTwice(pool, `/refunds/${order.sellerId}/${order.id}`);
}

/** One random buyer tries to buy one random product. */
export async function runPurchase(soak: Soak): Promise<void> {
  const { context, catalog, pool } = soak;
  const { id: productId, type, slotIds } = drawItem(catalog.products);
  const request = {
    buyerId: drawItem(catalog.buyers).userId,
    productId,
    slotId: type === 'booking' ? drawItem(slotIds) : undefined,
    answers: { song: 'Moon River' },
  };
  const fullPricePurchase = await createPurchase(context, request);
  // A buyer whose code is used up pays the full price.
  const purchase = drawEvent('discount')
    ? await createPurchase(context, { ...request, discountCode: DISCOUNT_CODE }).catch(
        () => fullPricePurchase,
      )
    : fullPricePurchase;

  await Promise.all([
    attemptPurchase(soak, purchase),
    drawEvent('secondTab') && attemptPurchase(soak, purchase),
    drawEvent('jobs') && sendTwice(pool, '/jobs'),
  ]);
}
