import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { LOOPBACK_HOST } from '@/dev/addresses';
import type { Outage } from '@/dev/fakes/billing/server/protocol';

/** Serves `app` on a free port. */
export async function startLocalServer(app: { fetch(request: Request): unknown }) {
  let outage: Outage = 'none';
  const handleRequest = getRequestListener(async (request) => {
    if (outage === 'stall') await once(request.signal, 'abort');
    return outage === 'none' ? app.fetch(request) : new Response(null, { status: 503 });
  });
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
