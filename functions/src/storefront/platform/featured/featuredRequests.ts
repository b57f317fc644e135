import { error as logError } from 'firebase-functions/logger';

import { documentIdSchema } from '@/domain/documents';
import { isPromotionRunning } from '@/domain/promotion';
import { getProductUrl } from '@/domain/storefrontUrls';

import type { FeaturedListing } from './createFeaturedRotation';
import { getPromotionCollection } from '../../../promotions/collections';
import { countPromotionEvents } from '../../insights/countPromotionEvents';
import { renderNotice } from '../../notices/renderNotice';
import type { RequestContext } from '../../StorefrontEnv';

/** Counts a view of each result. A failed read is logged, and the home page has no Featured list. */
export async function takeFeaturedListings(c: RequestContext): Promise<FeaturedListing[]> {
  const listings = await c.var.featuredRotation.takeListings().catch((error: unknown) => {
    logError('The Featured list was not read.', error);
    return [];
  });
  const promotions = listings.map(({ promotion }) => promotion);
  await countPromotionEvents(c, 'view', promotions);
  return listings;
}

/** The link of a promotion that has ended still leads to its product, and counts nothing. */
export async function redirectToPromotedProduct(c: RequestContext) {
  const { firestore, clock, storefront } = c.var.server;
  const promotionId = documentIdSchema.safeParse(c.req.param('promotionId')).data;
  if (promotionId === undefined) return c.notFound();
  const promotion = (await getPromotionCollection(firestore).doc(promotionId).get()).data();
  if (!promotion) return c.notFound();
  const listing = await c.var.catalog.findListing(promotion.productId);
  if (!listing) return renderNotice(c, 'not-for-sale');

  if (isPromotionRunning(promotion, clock.getCurrentTime())) {
    await countPromotionEvents(c, 'tap', [promotion]);
  }
  return c.redirect(
    getProductUrl(storefront.baseUrl, listing.sellerPage.handle, promotion.productId),
  );
}
