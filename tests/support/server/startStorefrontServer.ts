import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/addresses';
import type { ServerContext } from '@/functions/src/context';
import { createStorefrontListener } from '@/functions/src/storefront/createStorefrontListener';

/** Starts a bare Node server on a free loopback port. */
export async function startServer(createListener: (baseUrl: string) => RequestListener) {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const baseUrl = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  server.on('request', createListener(baseUrl));
  return { baseUrl, close: () => server.close().closeAllConnections() };
}

export function startStorefrontServer(context: ServerContext) {
  return startServer((baseUrl) => {
    const storefront = { ...context.storefront, baseUrl };
    const handleRequest = createStorefrontListener({ ...context, storefront });
    return (request, response) => void handleRequest(request, response);
  });
}
