import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { serve, type ServerType } from '@hono/node-server';
import { Hono } from 'hono';

import { LOOPBACK_HOST } from '@/dev/addresses';
import { createFakePaymentGateway } from '@/dev/fakes/payment/createFakePaymentGateway';
import { createPaymentRoutes } from '@/dev/fakes/payment/createPaymentRoutes';
import { decidePayment } from '@/dev/fakes/payment/decidePayment';
import { setBillingKeyStatus } from '@/dev/fakes/payment/setBillingKeyStatus';
import { unavailablePaymentGateway } from '@/functions/src/adapters/unavailablePaymentGateway';

import { testPaymentGatewayContract } from './paymentGatewayContract';

describe('the fake gateway', () => {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'madang-payment-'));
  let server: ServerType;
  let serverUrl: string;
  let handleWebhook: (webhook: { body: string; headers: Headers }) => void;

  beforeAll(async () => {
    const app = new Hono()
      .route('/payment', createPaymentRoutes({ dataDirectory }))
      .post('/webhook', async (c) => {
        handleWebhook({ body: await c.req.text(), headers: c.req.raw.headers });
        return c.body(null, 204);
      });
    server = serve({ fetch: app.fetch, hostname: LOOPBACK_HOST, port: 0 });
    await once(server, 'listening');
    serverUrl = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  });

  afterAll(async () => {
    await once(server.close(), 'close');
    rmSync(dataDirectory, { recursive: true });
  });

  testPaymentGatewayContract(() => ({
    gateway: createFakePaymentGateway(serverUrl),
    webhookUrl: `${serverUrl}/webhook`,
    decidePayment,
    declineBillingKey: (billingKey) => setBillingKeyStatus(serverUrl, billingKey, 'declining'),
    async receiveWebhook(paymentUrl) {
      const webhook = new Promise<Parameters<typeof handleWebhook>[0]>((resolve) => {
        handleWebhook = resolve;
      });
      const body = new URLSearchParams({ decision: 'approve' });
      await fetch(paymentUrl, { method: 'POST', body, redirect: 'manual' });
      return webhook;
    },
  }));

  test('a payment survives a restart', async () => {
    await createFakePaymentGateway(serverUrl).voidPayment('checkout-1');

    const response = await createPaymentRoutes({ dataDirectory }).request('/api/checkout-1');

    expect(await response.json()).toMatchObject({ status: 'voided' });
  });
});

describe('the release gateway', () => {
  test('captures nothing', async () => {
    await expect(unavailablePaymentGateway.capturePayment('checkout-1', 20_000)).rejects.toThrow(
      'No PaymentGateway is connected',
    );
  });

  test('accepts no webhook', async () => {
    expect(await unavailablePaymentGateway.verifyWebhook('{}', new Headers())).toBeNull();
  });
});
