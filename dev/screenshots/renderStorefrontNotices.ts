import { EMPTY_SELECTION } from '@/domain/order';
import type { ServerContext } from '@/functions/src/context';
import { createStorefrontApp } from '@/functions/src/storefront/createStorefrontApp';
import { type NoticeName, notices } from '@/functions/src/storefront/notices/notices';
import { refusePurchase } from '@/functions/src/storefront/purchases/refusePurchase';

/** Renders every notice through an extra route, since a healthy stack reaches few of them. */
export async function renderStorefrontNotices(
  context: ServerContext,
  handle: string,
  locale: string,
): Promise<{ name: string; html: string }[]> {
  const app = createStorefrontApp(context);
  app.get('/-/notices/preview/:name', async (c) =>
    refusePurchase(c, c.req.param('name') as NoticeName, {
      productId: 'product',
      sellerPage: await c.var.catalog.findPage(handle),
      selection: EMPTY_SELECTION,
      email: 'alex@example.com',
    }),
  );

  return Promise.all(
    Object.keys(notices).map(async (name) => {
      const headers = { 'Accept-Language': locale };
      const response = await app.request(`/-/notices/preview/${name}`, { headers });
      return { name, html: await response.text() };
    }),
  );
}
