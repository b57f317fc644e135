import { bodyLimit } from 'hono/body-limit';
import { every } from 'hono/combine';
import { csrf } from 'hono/csrf';
import { createMiddleware } from 'hono/factory';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import type { RequestContext, StorefrontEnv } from './StorefrontEnv';

/** Refuses a form that another site submitted, or that is too large to be one of ours. */
function createFormProtection(maxBytes: number) {
  return every(
    csrf({
      origin: (origin, c: RequestContext) =>
        origin === new URL(c.var.server.storefront.baseUrl).origin,
    }),
    bodyLimit({ maxSize: maxBytes }),
  );
}

export const protectForm = createFormProtection(16 * 1024);

/** The longest valid form, a brief, is 1 MB of encoded Hangul. A longer one gets its errors back. */
export const protectLongForm = createFormProtection(4 * BYTES_PER_MEGABYTE);

/** For pages that are the same for every visitor. A cache revalidates them by their ETag. */
export const allowPublicCaching = createMiddleware<StorefrontEnv>(async (c, next) => {
  await next();
  if (c.res.ok && !c.var.discountOffer) c.header('Cache-Control', 'public, no-cache');
});
