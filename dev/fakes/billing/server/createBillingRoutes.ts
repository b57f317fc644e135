import { once } from 'node:events';

import { type Context, Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import * as z from 'zod';

import { isPlanProductId, receiptSchema } from '@/domain/billing';

import { createCustomerFiles, type Customer } from './customers';
import { describePurchase } from './describePurchase';
import {
  outageSchema,
  PRICES_KRW,
  type PurchaseRequest,
  purchaseRequestSchema,
  subscriptionEventSchema,
} from './protocol';
import { readReceiptClaims } from './signedReceipts';
import { applyDueRenewals, applySubscriptionEvent, purchasePlan } from './subscriptions';
import { addTransaction, getTransaction } from './transactions';

function getCustomerView({ subscription, transactions }: Customer) {
  return {
    subscription: subscription && {
      ...subscription,
      isActive: subscription.expiresAt > new Date(),
    },
    unfinishedReceipts: transactions
      .filter(({ isFinished }) => !isFinished)
      .map(({ receipt }) => receipt),
  };
}

function purchaseProduct(customer: Customer, request: PurchaseRequest) {
  const { productId, accountToken, purchasedAt = new Date() } = request;
  return isPlanProductId(productId)
    ? purchasePlan(customer, { productId, accountToken, purchasedAt })
    : addTransaction(customer, productId, accountToken);
}

/** The fake store: `/customers` is what a phone uses, and `/api` is what the verifier uses. */
export function createBillingRoutes({ dataDirectory }: { dataDirectory: string }) {
  const files = createCustomerFiles(dataDirectory);

  function updateCustomer<Result>(customerId: string, update: (customer: Customer) => Result) {
    return files.updateCustomer(customerId, (customer) => {
      applyDueRenewals(customer, new Date());
      return update(customer);
    });
  }

  function handleCommand<Body>(
    bodySchema: z.ZodType<Body>,
    runCommand: (customer: Customer, body: Body) => unknown,
  ) {
    return async (c: Context<object, '/:id'>) => {
      const body = bodySchema.parse(await c.req.json());
      const result = updateCustomer(c.req.param('id'), (customer) => runCommand(customer, body));
      return Response.json(result ?? null);
    };
  }

  /** Returns the request's receipt and its claims, or fails as the customer's outage requires. */
  async function readApiRequest(c: Context) {
    const receipt = receiptSchema.parse(await c.req.json());
    const claims = readReceiptClaims(receipt.token);
    const outage = claims ? updateCustomer(claims.customerId, ({ outage }) => outage) : 'none';
    if (outage === 'stall') await once(c.req.raw.signal, 'abort');
    if (outage !== 'none') throw new HTTPException(503, { message: 'The store has an outage.' });
    return { receipt, claims };
  }

  return new Hono()
    .get('/products', (c) =>
      c.json(Object.entries(PRICES_KRW).map(([productId, priceKrw]) => ({ productId, priceKrw }))),
    )
    .get('/customers/:id', (c) => c.json(updateCustomer(c.req.param('id'), getCustomerView)))
    .post('/customers/:id/purchases', handleCommand(purchaseRequestSchema, purchaseProduct))
    .post(
      '/customers/:id/finish',
      handleCommand(receiptSchema, (customer, receipt) => {
        getTransaction(customer, receipt).isFinished = true;
      }),
    )
    .post(
      '/customers/:id/refund',
      handleCommand(receiptSchema, (customer, receipt) => {
        getTransaction(customer, receipt).isRefunded = true;
      }),
    )
    .post(
      '/customers/:id/subscription',
      handleCommand(z.object({ event: subscriptionEventSchema }), (customer, { event }) =>
        applySubscriptionEvent(customer, event),
      ),
    )
    .post(
      '/customers/:id/outage',
      handleCommand(z.object({ outage: outageSchema }), (customer, { outage }) => {
        customer.outage = outage;
      }),
    )
    .post('/api/verify', async (c) => {
      const { receipt, claims } = await readApiRequest(c);
      if (!claims) return c.json({ kind: 'invalid', reason: 'The signature is invalid.' });
      return c.json(
        updateCustomer(claims.customerId, (customer) =>
          describePurchase(customer, receipt, claims),
        ),
      );
    })
    .post('/api/acknowledge', async (c) => {
      const { receipt, claims } = await readApiRequest(c);
      if (!claims) return c.notFound();
      updateCustomer(claims.customerId, (customer) => {
        getTransaction(customer, receipt).isAcknowledged = true;
      });
      return c.body(null, 204);
    });
}
