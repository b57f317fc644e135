/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { getSchedulePhase } from '@/domain/block';

import { loadDiscountOffer } from './loadDiscountOffer';
import { CreatorPage } from '../catalog/CreatorPage';
import type { StorefrontEnv } from '../StorefrontEnv';

/** The creator's page with a code applied. Unlike `/:handle`, it is never cached. */
export const discountRoutes = new Hono<StorefrontEnv>().get('/:handle/code/:code', async (c) => {
  const page = await c.var.catalog.findPage(c.req.param('handle'));
  if (!page) return c.notFound();

  await loadDiscountOffer(c, page.ownerId, c.req.param('code'));
  const now = c.var.server.clock.getCurrentTime();
  const blocks = page.blocks.filter((block) => getSchedulePhase(block, now) === 'active');
  return c.render(<CreatorPage page={{ ...page, blocks }} />);
});
