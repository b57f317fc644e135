import { error as logError } from 'firebase-functions/logger';
import { Hono } from 'hono';

import { documentIdSchema } from '@/domain/documents';

import { completeCheckout } from '../../checkout/completeCheckout';
import { createStorefrontUrls } from '../createStorefrontUrls';
import type { StorefrontEnv } from '../StorefrontEnv';

/** Neither route trusts its request for the result: `completeCheckout` asks the gateway. */
export const paymentRoutes = new Hono<StorefrontEnv>()
  // Needs no session, because a bank's app can return the buyer to a different browser.
  .get('/return/:checkoutId', async (c) => {
    const checkoutId = documentIdSchema.safeParse(c.req.param('checkoutId')).data;
    if (checkoutId === undefined) return c.notFound();
    try {
      await completeCheckout(c.var.server, checkoutId);
    } catch (error) {
      // The receipt route shows the checkout as open, and reconciliation finishes it.
      logError(`completeCheckout failed for checkout ${checkoutId}.`, error);
    }
    const urls = createStorefrontUrls(c.var.server.storefront.baseUrl);
    return c.redirect(urls.getReceiptUrl(checkoutId), 303);
  })
  .post('/webhook', async (c) => {
    const { server } = c.var;
    const body = await c.req.text();
    const checkoutId = await server.paymentGateway.verifyWebhook(body, c.req.raw.headers);
    if (checkoutId === null) return c.body(null, 401);
    await completeCheckout(server, checkoutId);
    return c.body(null, 204);
  });
