import { Hono } from 'hono';

import type { ServerContext } from '../context';

export function createStorefrontApp(context: ServerContext) {
  return new Hono().get('/', (c) => c.text(context.storefront.operatorName));
}
