/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import * as z from 'zod';

import type { PublishedProduct } from '@/domain/product';

import { listSlotDays } from './listSlotDays';
import { ProductPage } from './ProductPage';
import { SellerDetailsPage } from './SellerDetailsPage';
import type { ServerContext } from '../../context';
import { signSampleUrl } from '../../media/signSampleUrl';
import { getSellerDetailsCollection } from '../../products/collections';
import { discountRoutes } from '../discounts/discountRoutes';
import { loadDiscountOffer } from '../discounts/loadDiscountOffer';
import { allowPublicCaching } from '../middleware';
import { renderNotice } from '../notices/renderNotice';
import type { StorefrontEnv } from '../StorefrontEnv';

/** Firestore cannot represent the end of a day in the year 9999. */
const dateParameterSchema = z.iso.date().startsWith('2');

/** A browser applies `media-src` to a sample's URL, and to the signed URL that it redirects to. */
async function getVideoOrigins(server: ServerContext, product: PublishedProduct) {
  if (!product.assets.some(({ isSample, kind }) => isSample && kind === 'video')) return undefined;
  const signedUrl = await signSampleUrl(server, product);
  if (signedUrl === null) return undefined;
  return [server.storefront.baseUrl, signedUrl].map((url) => new URL(url).origin);
}

export const productRoutes = new Hono<StorefrontEnv>()
  .route('/', discountRoutes)
  .get('/-/samples/:productId', async (c) => {
    const listing = await c.var.catalog.findListing(c.req.param('productId'));
    const signedUrl = listing && (await signSampleUrl(c.var.server, listing.product));
    return signedUrl ? c.redirect(signedUrl) : c.notFound();
  })
  .get('/:handle/seller', allowPublicCaching, async (c) => {
    const sellerPage = await c.var.catalog.findPage(c.req.param('handle'));
    if (!sellerPage) return c.notFound();
    const reference = getSellerDetailsCollection(c.var.server.firestore).doc(sellerPage.ownerId);
    const identity = (await reference.get()).data()?.identity;
    return c.render(<SellerDetailsPage sellerPage={sellerPage} identity={identity} />);
  })
  .get('/:handle/p/:productId', allowPublicCaching, async (c) => {
    const { server, catalog } = c.var;
    const [sellerPage, product] = await Promise.all([
      catalog.findPage(c.req.param('handle')),
      catalog.findProduct(c.req.param('productId')),
    ]);
    if (!sellerPage) return c.notFound();
    await loadDiscountOffer(c, sellerPage.ownerId, c.req.query('code'));
    if (product?.ownerId !== sellerPage.ownerId) {
      return renderNotice(c, 'not-for-sale', { sellerPage });
    }

    const fromDate = dateParameterSchema.safeParse(c.req.query('date')).data;
    const slotPage =
      product.type === 'booking' ? await listSlotDays(server, product, fromDate) : undefined;
    const videoOrigins = await getVideoOrigins(server, product);
    return c.render(
      <ProductPage
        product={product}
        sellerPage={sellerPage}
        slotPage={slotPage}
        videoOrigins={videoOrigins}
      />,
    );
  });
