/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { CreatorPage } from './CreatorPage';
import { allowPublicCaching } from '../middleware';
import type { StorefrontEnv } from '../StorefrontEnv';

export const catalogRoutes = new Hono<StorefrontEnv>().get(
  '/:handle',
  allowPublicCaching,
  async (c) => {
    const page = await c.var.catalog.findPage(c.req.param('handle'));
    return page ? c.render(<CreatorPage page={page} />) : c.notFound();
  },
);
