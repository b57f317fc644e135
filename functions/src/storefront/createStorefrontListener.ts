import type { IncomingMessage, ServerResponse } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import { createResponseCache } from './caching/createResponseCache';
import { createStorefrontApp } from './createStorefrontApp';
import type { ServerContext } from '../context';

/** The storefront as a Node request listener. A cached page is sent without entering the app. */
export function createStorefrontListener(context: ServerContext) {
  const responseCache = createResponseCache(context.clock);
  const app = createStorefrontApp(context, responseCache);
  const sendAppResponse = getRequestListener(app.fetch, { overrideGlobalObjects: false });

  return async (request: IncomingMessage, response: ServerResponse): Promise<void> => {
    if (!responseCache.sendStoredResponse(request, response)) {
      await sendAppResponse(request, response);
    }
  };
}
