/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { type Answer, checkBrief } from '@/domain/brief';
import { limits } from '@/domain/limits';

import { AnswerList } from './AnswerList';
import { findBriefDraft, saveBriefDraft } from './briefDrafts';
import { BriefPage } from './BriefPage';
import { readSubmittedAnswers } from './readSubmittedAnswers';
import { consumeRateLimit } from '../../consumeRateLimit';
import { loadDiscountOffer } from '../../discounts/loadDiscountOffer';
import { getClientAddress } from '../../getClientAddress';
import { protectLongForm } from '../../middleware';
import { renderNotice } from '../../notices/renderNotice';
import { getRequestUrls, type RequestContext, type StorefrontEnv } from '../../StorefrontEnv';

/** Shows `answers` back, so that the visitor can copy what she wrote. */
export function refuseUnlistedProduct(c: RequestContext, answers: Answer[] = []) {
  const details = answers.length > 0 && (
    <div class="card">
      <AnswerList answers={answers} />
    </div>
  );
  return renderNotice(c, 'not-for-sale', { details });
}

/** Needs no session: a visitor writes the brief of a commission before she signs in. */
export const briefRoutes = new Hono<StorefrontEnv>()
  .get('/:productId/brief', async (c) => {
    const productId = c.req.param('productId');
    const [listing, draft] = await Promise.all([
      c.var.catalog.findListing(productId),
      findBriefDraft(c, productId),
    ]);
    if (listing?.product.type !== 'commission') return refuseUnlistedProduct(c, draft?.answers);
    await loadDiscountOffer(c, listing.product.ownerId, c.req.query('code'));
    const brief = draft && checkBrief(listing.product.questions, draft.answers);
    return c.render(<BriefPage {...listing} brief={brief} />);
  })
  .post('/:productId/brief', protectLongForm, async (c) => {
    const { server, catalog } = c.var;
    const answers = await readSubmittedAnswers(c);
    const listing = await catalog.findListing(c.req.param('productId'));
    if (listing?.product.type !== 'commission') return refuseUnlistedProduct(c, answers);
    await loadDiscountOffer(c, listing.product.ownerId, c.req.query('code'));

    const brief = checkBrief(listing.product.questions, answers);
    if (!brief.isValid) {
      c.status(422);
      return c.render(<BriefPage {...listing} brief={brief} />);
    }
    const rateLimitKey = `brief:${getClientAddress(c)}`;
    if (!(await consumeRateLimit(server, rateLimitKey, limits.maxBriefsPerMinute))) {
      c.status(429);
      return c.render(<BriefPage {...listing} brief={brief} isRateLimited />);
    }
    await saveBriefDraft(c, listing.product.id, brief.answers);
    return c.redirect(getRequestUrls(c).getCheckoutUrl(listing.product.id), 303);
  });
