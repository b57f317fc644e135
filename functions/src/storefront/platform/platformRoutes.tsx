/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { HomePage } from './HomePage';
import { PolicyPage } from './PolicyPage';
import { allowPublicCaching } from '../middleware';
import type { StorefrontEnv } from '../StorefrontEnv';

export const platformRoutes = new Hono<StorefrontEnv>()
  .get('/', allowPublicCaching, (c) => c.render(<HomePage />))
  .get('/-/terms', allowPublicCaching, (c) => c.render(<PolicyPage policy="terms" />))
  .get('/-/privacy', allowPublicCaching, (c) => c.render(<PolicyPage policy="privacy" />));
