/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { error as logError } from 'firebase-functions/logger';
import { Hono } from 'hono';

import { limits } from '@/domain/limits';

import { AccountCard } from './AccountCard';
import { CheckoutPage } from './CheckoutPage';
import { previewPurchase } from '../../checkout/checkPurchase';
import { createCheckout } from '../../checkout/createCheckout';
import { readSession, redirectToSignIn, type Session } from '../accounts/sessions';
import type { Listing } from '../catalog/createCatalog';
import { consumeRateLimit } from '../consumeRateLimit';
import { createStorefrontUrls, getCheckoutPath } from '../createStorefrontUrls';
import { protectForm } from '../middleware';
import type { NoticeName } from '../notices/notices';
import { renderNotice } from '../notices/renderNotice';
import { getLanguage, type RequestContext, type StorefrontEnv } from '../StorefrontEnv';

/** Another account may be able to make the purchase that these notices refuse. */
const ACCOUNT_NOTICES: NoticeName[] = ['already-owned', 'own-product', 'account-unavailable'];

function refusePurchase(c: RequestContext, name: NoticeName, listing: Listing, session?: Session) {
  const { product, sellerPage } = listing;
  return renderNotice(c, name, {
    sellerPage,
    retryUrl: createStorefrontUrls(c.var.server.storefront.baseUrl).getCheckoutUrl(product.id),
    details: session && ACCOUNT_NOTICES.includes(name) && (
      <AccountCard email={session.email} returnPath={getCheckoutPath(product.id)} />
    ),
  });
}

/** Returns the product and its buyer, or the response that ends the request without them. */
async function loadPurchase(c: RequestContext, productId: string) {
  const [listing, session] = await Promise.all([
    c.var.catalog.findListing(productId),
    readSession(c),
  ]);
  if (!listing) return { response: await renderNotice(c, 'not-for-sale') };
  if (!c.var.server.paymentGateway.isAvailable) {
    return { response: await refusePurchase(c, 'payment-unavailable', listing) };
  }
  if (!session) return { response: redirectToSignIn(c, getCheckoutPath(productId)) };
  return { listing, session };
}

export const checkoutRoutes = new Hono<StorefrontEnv>()
  .get('/:productId', async (c) => {
    const { server } = c.var;
    const { response, listing, session } = await loadPurchase(c, c.req.param('productId'));
    if (response) return response;

    const { failure } = await previewPurchase(server, {
      buyerId: session.userId,
      productId: listing.product.id,
      amountKrw: listing.product.priceKrw,
    });
    if (failure) return refusePurchase(c, failure, listing, session);
    return c.render(<CheckoutPage {...listing} email={session.email} />);
  })
  .post('/:productId', protectForm, async (c) => {
    const { server } = c.var;
    const { response, listing, session } = await loadPurchase(c, c.req.param('productId'));
    if (response) return response;

    const rateLimitKey = `checkout:${session.userId}`;
    if (!(await consumeRateLimit(server, rateLimitKey, limits.maxCheckoutsPerMinute))) {
      return refusePurchase(c, 'too-many-attempts', listing);
    }
    const { amountKrw } = await c.req.parseBody();
    try {
      const result = await createCheckout(server, {
        buyerId: session.userId,
        productId: listing.product.id,
        amountKrw: Number(amountKrw),
        language: getLanguage(c),
      });
      if (result.failure) return await refusePurchase(c, result.failure, listing, session);
      return c.redirect(result.paymentUrl, 303);
    } catch (error) {
      logError(`createCheckout failed for product ${listing.product.id}.`, error);
      return refusePurchase(c, 'payment-unavailable', listing);
    }
  });
