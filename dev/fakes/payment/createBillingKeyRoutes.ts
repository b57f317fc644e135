import { Hono } from 'hono';
import * as z from 'zod';

import { type PaymentStore, wasCaptured } from './createPaymentStore';
import { BILLING_KEY_PREFIX, billingKeyStatusSchema } from './protocol';

const authorizationSchema = z.object({ checkoutId: z.string(), amountKrw: z.int().positive() });
const statusChangeSchema = z.object({ status: billingKeyStatusSchema });

/** A key's status is stored with the payment that issued it. */
export function createBillingKeyRoutes(store: PaymentStore) {
  const getIssuerId = (billingKey: string) => billingKey.replace(BILLING_KEY_PREFIX, '');

  return new Hono()
    .post('/:key/authorize', async (c) => {
      const { checkoutId, amountKrw } = authorizationSchema.parse(await c.req.json());
      const payment = store.readPayment(checkoutId);
      if (payment.status !== 'pending') return c.json({ status: payment.status });

      const issuer = store.readPayment(getIssuerId(c.req.param('key')));
      const isChargeable =
        wasCaptured(issuer) && issuer.request?.isRecurring && issuer.billingKeyStatus === 'active';
      const status = isChargeable ? 'authorized' : 'declined';
      const request = issuer.request && {
        ...issuer.request,
        checkoutId,
        amountKrw,
        isRecurring: false,
      };
      store.writePayment(checkoutId, { ...payment, status, request });
      return c.json({ status });
    })
    .post('/:key/status', async (c) => {
      const { status } = statusChangeSchema.parse(await c.req.json());
      const issuerId = getIssuerId(c.req.param('key'));
      const issuer = store.readPayment(issuerId);
      if (issuer.billingKeyStatus !== 'deleted') {
        store.writePayment(issuerId, { ...issuer, billingKeyStatus: status });
      }
      return c.body(null, 204);
    });
}
