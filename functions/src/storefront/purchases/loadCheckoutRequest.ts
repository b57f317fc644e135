import type { Answer } from '@/domain/brief';

import { refuseUnlistedProduct } from './briefs/briefRoutes';
import { refusePurchase } from './refusePurchase';
import { parseSlotParameter } from './slotParameter';
import { readSession, redirectToSignIn } from '../accounts/sessions';
import { getCheckoutPath } from '../createStorefrontUrls';
import type { NoticeName } from '../notices/notices';
import type { RequestContext } from '../StorefrontEnv';

/** Returns the product, its buyer and her selection, or the response that ends the request. */
export async function loadCheckoutRequest(c: RequestContext, productId: string, answers: Answer[]) {
  const [listing, session] = await Promise.all([
    c.var.catalog.findListing(productId),
    readSession(c),
  ]);
  if (!listing) return { response: await refuseUnlistedProduct(c, answers) };

  const { product, sellerPage } = listing;
  const selection = {
    ...parseSlotParameter(product.type === 'booking' ? c.req.query('slot') : undefined),
    answers: product.type === 'commission' ? answers : [],
  };
  const refuse = (name: NoticeName) =>
    refusePurchase(c, name, { productId, sellerPage, selection, email: session?.email });

  if (!c.var.server.paymentGateway.isAvailable) {
    return { response: await refuse('payment-unavailable') };
  }
  if (!session) return { response: redirectToSignIn(c, getCheckoutPath(productId, selection)) };
  return { listing, session, selection, refuse };
}
