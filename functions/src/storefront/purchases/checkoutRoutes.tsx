/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { error as logError } from 'firebase-functions/logger';
import { Hono } from 'hono';

import { checkBrief } from '@/domain/brief';
import { limits } from '@/domain/limits';

import { findBriefDraft } from './briefs/briefDrafts';
import { BriefPage } from './briefs/BriefPage';
import { briefRoutes } from './briefs/briefRoutes';
import { readSubmittedAnswers } from './briefs/readSubmittedAnswers';
import { CheckoutPage } from './CheckoutPage';
import { loadCheckoutRequest } from './loadCheckoutRequest';
import { previewPurchase } from '../../checkout/checkPurchase';
import { createCheckout } from '../../checkout/createCheckout';
import { consumeRateLimit } from '../consumeRateLimit';
import { getRedemption } from '../discounts/discountOffers';
import { protectLongForm } from '../middleware';
import { getLanguage, type StorefrontEnv } from '../StorefrontEnv';

export const checkoutRoutes = new Hono<StorefrontEnv>()
  .route('/', briefRoutes)
  .get('/:productId', async (c) => {
    const productId = c.req.param('productId');
    const draft = await findBriefDraft(c, productId);
    const request = await loadCheckoutRequest(c, productId, draft?.answers ?? []);
    if (request.response) return request.response;

    const { listing, session, selection, quote, refuse } = request;
    const { failure } = await previewPurchase(c.var.server, {
      ...selection,
      buyerId: session.userId,
      productId,
      amountKrw: listing.product.priceKrw,
      redemption: null,
    });
    if (failure) return refuse(failure);

    const brief = checkBrief(listing.product.questions, selection.answers);
    if (listing.product.type === 'commission' && !brief.isValid) {
      return c.render(<BriefPage {...listing} brief={draft && brief} />);
    }
    const now = c.var.server.clock.getCurrentTime();
    return c.render(
      <CheckoutPage
        {...listing}
        selection={selection}
        quote={quote}
        codeInput={c.req.query('code')}
        email={session.email}
        now={now}
      />,
    );
  })
  .post('/:productId', protectLongForm, async (c) => {
    const { server } = c.var;
    const productId = c.req.param('productId');
    const request = await loadCheckoutRequest(c, productId, await readSubmittedAnswers(c));
    if (request.response) return request.response;

    const { session, selection, quote, refuse } = request;
    const rateLimitKey = `checkout:${session.userId}`;
    if (!(await consumeRateLimit(server, rateLimitKey, limits.maxCheckoutsPerMinute))) {
      return refuse('too-many-attempts');
    }
    if (quote?.refusal === 'rate-limited') return refuse('too-many-attempts');
    if (quote?.refusal) return refuse('discount-unavailable');

    const { amountKrw, discountKrw } = await c.req.parseBody();
    const redemption = getRedemption(quote);
    // An unchanged total can hide a new price, at which a membership would renew.
    if (redemption && redemption.discountKrw !== Number(discountKrw)) {
      return refuse('price-changed');
    }
    try {
      const result = await createCheckout(server, {
        ...selection,
        buyerId: session.userId,
        productId,
        amountKrw: Number(amountKrw),
        redemption,
        language: getLanguage(c),
      });
      return result.failure ? await refuse(result.failure) : c.redirect(result.paymentUrl, 303);
    } catch (error) {
      logError(`createCheckout failed for product ${productId}.`, error);
      return refuse('payment-unavailable');
    }
  });
