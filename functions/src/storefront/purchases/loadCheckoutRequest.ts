import type { Answer } from '@/domain/brief';

import { refuseUnlistedProduct } from './briefs/briefRoutes';
import { refusePurchase } from './refusePurchase';
import { parseSlotParameter } from './slotParameter';
import { readSession, redirectToSignIn } from '../accounts/sessions';
import { getCheckoutPath } from '../createStorefrontUrls';
import { quoteOffer } from '../discounts/discountOffers';
import { loadDiscountOffer } from '../discounts/loadDiscountOffer';
import type { NoticeName } from '../notices/notices';
import type { RequestContext } from '../StorefrontEnv';

/** Returns the product, the buyer, her selection and her code's `quote`, or a final response. */
export async function loadCheckoutRequest(c: RequestContext, productId: string, answers: Answer[]) {
  const [listing, session] = await Promise.all([
    c.var.catalog.findListing(productId),
    readSession(c),
  ]);
  if (!listing) return { response: await refuseUnlistedProduct(c, answers) };

  const { product, sellerPage } = listing;
  await loadDiscountOffer(c, product.ownerId, c.req.query('code'));
  const selection = {
    ...parseSlotParameter(product.type === 'booking' ? c.req.query('slot') : undefined),
    answers: product.type === 'commission' ? answers : [],
  };
  const refuse = (name: NoticeName) =>
    refusePurchase(c, name, { productId, sellerPage, selection, email: session?.email });

  if (!c.var.server.paymentGateway.isAvailable) {
    return { response: await refuse('payment-unavailable') };
  }
  if (!session) {
    const returnPath = getCheckoutPath(productId, selection, c.var.discountCode);
    return { response: redirectToSignIn(c, returnPath) };
  }
  return { listing, session, selection, quote: quoteOffer(c, product), refuse };
}
