import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';

import { LOOPBACK_HOST } from '@/dev/addresses';
import type { Outage } from '@/dev/fakes/billing/server/protocol';

/** Serves `routes` on a free port. */
export async function startLocalServer(routes: Hono) {
  let outage: Outage = 'none';
  const app = new Hono()
    .use(async (c, next) => {
      if (outage === 'stall') await once(c.req.raw.signal, 'abort');
      return outage === 'none' ? next() : c.text('Service Unavailable', 503);
    })
    .route('/', routes);
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    setOutage: (nextOutage: Outage) => {
      outage = nextOutage;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
