import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';

import { LOOPBACK_HOST } from '@/dev/addresses';
import { createPaymentRoutes } from '@/dev/fakes/payment/createPaymentRoutes';
import { createPaymentStore, wasCaptured } from '@/dev/fakes/payment/createPaymentStore';
import type { Supervisor } from '@/dev/launcher/supervise';

const TIMEOUT_PROBABILITY = 0.05;

/** A payment that the gateway has captured. */
export interface Charge {
  checkoutId: string;
  amountKrw: number;
  isRefunded: boolean;
}

/** Starts an empty fake gateway, whose API times out at random until `stopTimeouts`. */
export async function startGateway(supervisor: Supervisor) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'madang-soak-'));
  supervisor.addCleanup(() => rm(dataDirectory, { recursive: true, force: true }));
  let timeoutProbability = TIMEOUT_PROBABILITY;
  let timeoutCount = 0;

  const app = new Hono()
    .use('/payment/api/*', async (c, next) => {
      if (Math.random() >= timeoutProbability) return next();
      timeoutCount += 1;
      // Half of the calls that time out have taken effect.
      if (Math.random() < 0.5) await next();
      c.res = new Response('Gateway Timeout', { status: 504 });
    })
    .route('/payment', createPaymentRoutes({ dataDirectory }));
  const server = serve({ fetch: app.fetch, hostname: LOOPBACK_HOST, port: 0 });
  supervisor.addCleanup(() => void server.close());
  await once(server, 'listening');

  async function listCharges(): Promise<Charge[]> {
    const store = createPaymentStore(dataDirectory);
    return (await readdir(dataDirectory)).flatMap((fileName) => {
      const checkoutId = path.parse(fileName).name;
      const payment = store.readPayment(checkoutId);
      if (!wasCaptured(payment)) return [];
      const isRefunded = payment.status === 'refunded';
      return { checkoutId, amountKrw: payment.request!.amountKrw, isRefunded };
    });
  }

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    listCharges,
    getTimeoutCount: () => timeoutCount,
    stopTimeouts() {
      timeoutProbability = 0;
    },
  };
}
