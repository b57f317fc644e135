/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { ProductPage } from './ProductPage';
import { allowPublicCaching } from '../middleware';
import { renderNotice } from '../notices/renderNotice';
import type { StorefrontEnv } from '../StorefrontEnv';

export const productRoutes = new Hono<StorefrontEnv>().get(
  '/:handle/p/:productId',
  allowPublicCaching,
  async (c) => {
    const [sellerPage, product] = await Promise.all([
      c.var.catalog.findPage(c.req.param('handle')),
      c.var.catalog.findProduct(c.req.param('productId')),
    ]);
    if (!sellerPage) return c.notFound();
    if (product?.ownerId !== sellerPage.ownerId) {
      return renderNotice(c, 'not-for-sale', { sellerPage });
    }
    return c.render(<ProductPage product={product} sellerPage={sellerPage} />);
  },
);
