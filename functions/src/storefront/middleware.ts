import { bodyLimit } from 'hono/body-limit';
import { every } from 'hono/combine';
import { csrf } from 'hono/csrf';
import { createMiddleware } from 'hono/factory';

import type { RequestContext, StorefrontEnv } from './StorefrontEnv';

const MAX_FORM_BYTES = 16 * 1024;

/** Refuses a form that another site submitted, or that is too large to be one of ours. */
export const protectForm = every(
  csrf({
    origin: (origin, c: RequestContext) =>
      origin === new URL(c.var.server.storefront.baseUrl).origin,
  }),
  bodyLimit({ maxSize: MAX_FORM_BYTES }),
);

/** For pages that are the same for every visitor. A cache revalidates them by their ETag. */
export const allowPublicCaching = createMiddleware<StorefrontEnv>(async (c, next) => {
  await next();
  if (c.res.ok) c.header('Cache-Control', 'public, no-cache');
});
