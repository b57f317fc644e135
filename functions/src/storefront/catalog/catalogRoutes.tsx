/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { getSchedulePhase } from '@/domain/block';
import type { PublishedPage } from '@/domain/publishedPage';
import { getPageUrl } from '@/domain/storefrontUrls';

import { CreatorPage } from './CreatorPage';
import { allowPublicCaching } from '../middleware';
import type { RequestContext, StorefrontEnv } from '../StorefrontEnv';

const PLATFORM_SEGMENT = '-';

function redirectToHandle(c: RequestContext, handle: string): Response {
  const { pathname, search } = new URL(c.req.url);
  const subpath = pathname.replace(/^\/[^/]*/, '');
  return c.redirect(`${getPageUrl(c.var.server.storefront.baseUrl, handle)}${subpath}${search}`);
}

/** The times after `now` at which a block appears or disappears, in milliseconds. */
function listScheduleChanges({ blocks }: PublishedPage, now: Date): number[] {
  return blocks
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .flatMap((time) => (time && time > now ? [time.getTime()] : []));
}

/** Must be mounted before every other route below a handle. */
export const catalogRoutes = new Hono<StorefrontEnv>()
  .get('/:handle', allowPublicCaching, async (c) => {
    const address = await c.var.catalog.findAddress(c.req.param('handle'));
    if (!address) return c.notFound();
    if ('currentHandle' in address) return redirectToHandle(c, address.currentHandle);

    const { page, expiresAt } = address;
    const now = c.var.server.clock.getCurrentTime();
    const blocks = page.blocks.filter((block) => getSchedulePhase(block, now) === 'active');
    c.set(
      'reusableUntil',
      new Date(Math.min(expiresAt.getTime(), ...listScheduleChanges(page, now))),
    );
    return c.render(<CreatorPage page={{ ...page, blocks }} />);
  })
  .get('/:handle/*', async (c, next) => {
    if (c.req.param('handle') === PLATFORM_SEGMENT) return next();
    const address = await c.var.catalog.findAddress(c.req.param('handle'));
    if (!address) return c.notFound();
    return 'currentHandle' in address ? redirectToHandle(c, address.currentHandle) : next();
  });
