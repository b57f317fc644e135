import { serve } from '@hono/node-server';
import { Hono } from 'hono';

import { LOOPBACK_HOST } from '@/dev/addresses';
import { createFakePaymentGateway } from '@/dev/fakes/payment/createFakePaymentGateway';
import { timestampSchema } from '@/domain/documents';
import type { Purchase } from '@/functions/src/checkout/checkPurchase';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import { sendPushNotification } from '@/functions/src/notifications/sendPushNotification';
import { paymentRoutes } from '@/functions/src/storefront/purchases/paymentRoutes';
import type { StorefrontEnv } from '@/functions/src/storefront/StorefrontEnv';
import { ACCOUNTING_JOBS } from '@/tests/functions/accounting/jobs';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';

// One function instance. It serves the storefront's payment routes, and calls the other code directly.
const [projectId, gatewayUrl] = process.argv.slice(2);
const context = createTestContext({
  projectId,
  paymentGateway: createFakePaymentGateway(gatewayUrl!),
});

const app = new Hono<StorefrontEnv>()
  .use((c, next) => {
    c.set('server', context);
    return next();
  })
  .route('/payments', paymentRoutes)
  .post('/checkouts', async (c) => {
    const purchase = await c.req.json<Purchase>();
    const slotTime = purchase.slotTime && {
      ...purchase.slotTime,
      startsAt: timestampSchema.parse(purchase.slotTime.startsAt),
    };
    return c.json(await createCheckout(context, { ...purchase, slotTime, language: 'en' }));
  })
  .post('/refunds/:sellerId/:orderId', async (c) => {
    const { sellerId, orderId } = c.req.param();
    const seller = { userId: sellerId, isStaff: false };
    return c.json(await callAction(context, seller, 'refundOrder', { orderId }));
  })
  .post('/notifications/:id', async (c) => {
    await sendPushNotification(context, c.req.param('id'));
    return c.body(null, 204);
  })
  .post('/jobs', async (c) => {
    await Promise.all(ACCOUNTING_JOBS.map((runJob) => runJob(context)));
    return c.body(null, 204);
  });

serve({ fetch: app.fetch, hostname: LOOPBACK_HOST, port: 0 }, ({ port }) => process.send!(port));
// The channel closes when the soak's own process is killed.
process.on('disconnect', () => process.exit());
