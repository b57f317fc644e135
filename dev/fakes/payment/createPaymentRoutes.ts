import { Hono } from 'hono';
import * as z from 'zod';

import { createBillingKeyRoutes } from './createBillingKeyRoutes';
import { createPaymentStore, wasCaptured } from './createPaymentStore';
import {
  BILLING_KEY_PREFIX,
  decisionSchema,
  paymentRequestSchema,
  SIGNATURE_HEADER,
  signWebhook,
} from './protocol';
import { renderPaymentPage } from './renderPaymentPage';

const captureSchema = z.object({ amountKrw: z.int() });

const DECISION_STATUSES = {
  approve: 'authorized',
  decline: 'declined',
  cancel: 'cancelled',
} as const;

async function sendWebhook(webhookUrl: string, checkoutId: string): Promise<void> {
  const body = JSON.stringify({ checkoutId });
  const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: signWebhook(body) };
  try {
    await fetch(webhookUrl, { method: 'POST', headers, body });
  } catch (error) {
    console.warn(`The payment webhook for checkout ${checkoutId} was not delivered.`, error);
  }
}

/** The fake gateway's API and hosted page. */
export function createPaymentRoutes({ dataDirectory }: { dataDirectory: string }) {
  const store = createPaymentStore(dataDirectory);

  function applyDecision(checkoutId: string, decision: unknown): boolean {
    const payment = store.readPayment(checkoutId);
    const choice = decisionSchema.parse(decision);
    if (payment.status !== 'pending' || choice === 'timeout') return false;
    store.writePayment(checkoutId, { ...payment, status: DECISION_STATUSES[choice] });
    return true;
  }

  return new Hono()
    .route('/api/billing-keys', createBillingKeyRoutes(store))
    .get('/api/:id', (c) => c.json(store.readPayment(c.req.param('id'))))
    .post('/api/:id/create', async (c) => {
      const request = paymentRequestSchema.parse(await c.req.json());
      const payment = store.readPayment(request.checkoutId);
      if (!payment.request) store.writePayment(request.checkoutId, { ...payment, request });
      return c.json({ status: payment.status });
    })
    .post('/api/:id/capture', async (c) => {
      const { amountKrw } = captureSchema.parse(await c.req.json());
      const payment = store.readPayment(c.req.param('id'));
      const { status, request } = payment;
      if (status !== 'authorized' || request?.amountKrw !== amountKrw) return c.json({ status });
      store.writePayment(c.req.param('id'), { ...payment, status: 'captured' });
      return c.json({ status: 'captured' });
    })
    .get('/api/:id/billing-key', (c) => {
      const { status, request } = store.readPayment(c.req.param('id'));
      return status === 'captured' && request?.isRecurring
        ? c.text(`${BILLING_KEY_PREFIX}${request.checkoutId}`)
        : c.text('Only a captured, recurring payment has a billing key.', 409);
    })
    .post('/api/:id/void', (c) => {
      const payment = store.readPayment(c.req.param('id'));
      const { status } = payment;
      if (wasCaptured(payment)) return c.text('A captured payment cannot be voided.', 409);
      if (status === 'declined' || status === 'cancelled') return c.json({ status });
      store.writePayment(c.req.param('id'), { ...payment, status: 'voided' });
      return c.json({ status: 'voided' });
    })
    .post('/api/:id/refund', (c) => {
      const payment = store.readPayment(c.req.param('id'));
      if (payment.status !== 'captured') return c.json({ status: payment.status });
      store.writePayment(c.req.param('id'), { ...payment, status: 'refunded' });
      return c.json({ status: 'refunded' });
    })
    .post('/pay/:id/decision', async (c) => {
      applyDecision(c.req.param('id'), (await c.req.parseBody()).decision);
      return c.body(null, 204);
    })
    .get('/pay/:id', (c) => {
      const { request } = store.readPayment(c.req.param('id'));
      return request ? c.html(renderPaymentPage(request)) : c.notFound();
    })
    .post('/pay/:id', async (c) => {
      const { request } = store.readPayment(c.req.param('id'));
      if (!request) return c.notFound();
      if (applyDecision(request.checkoutId, (await c.req.parseBody()).decision)) {
        // As with a real gateway, the webhook races the browser's return.
        void sendWebhook(request.webhookUrl, request.checkoutId);
      }
      return c.redirect(request.returnUrl, 303);
    });
}
