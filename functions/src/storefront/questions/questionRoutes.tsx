/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import * as z from 'zod';

import { messageTextSchema } from '@/domain/inquiry';
import { limits } from '@/domain/limits';

import { deleteQuestionDraft, readQuestionDraft, saveQuestionDraft } from './questionDrafts';
import { QuestionPage, QuestionSentPage } from './QuestionPage';
import { sendQuestion } from './sendQuestion';
import { readSession, redirectToSignIn } from '../accounts/sessions';
import { textAreaValueSchema } from '../components/TextArea';
import { consumeRateLimit } from '../consumeRateLimit';
import { createStorefrontUrls, getQuestionPath } from '../createStorefrontUrls';
import { getClientAddress } from '../getClientAddress';
import { protectLongForm } from '../middleware';
import { refuseText } from '../notices/refuseText';
import type { StorefrontEnv } from '../StorefrontEnv';
import type { SendFailure } from '../text/englishMessageText';

const questionValuesSchema = z.object({
  formId: z.uuid().catch(() => randomUUID()),
  text: textAreaValueSchema,
});

const FAILURE_STATUSES: Record<SendFailure, ContentfulStatusCode> = {
  'rate-limited': 429,
  'own-product': 409,
  'account-deleted': 403,
  'inquiry-blocked': 403,
  'inquiry-closed': 403,
  unexpected: 503,
};

/** A visitor writes first. Without a session, the text waits in a draft for the sign-in. */
export const questionRoutes = new Hono<StorefrontEnv>()
  .get('/:productId/sent', async (c) => {
    const listing = await c.var.catalog.findListing(c.req.param('productId'));
    return c.render(<QuestionSentPage listing={listing} />);
  })
  .get('/:productId', async (c) => {
    const productId = c.req.param('productId');
    const [listing, session, text] = await Promise.all([
      c.var.catalog.findListing(productId),
      readSession(c),
      readQuestionDraft(c, productId),
    ]);
    if (!listing) return refuseText(c, 'not-for-sale', text);
    const values = { formId: randomUUID(), text };
    return c.render(<QuestionPage {...listing} email={session?.email} values={values} />);
  })
  .post('/:productId', protectLongForm, async (c) => {
    const { server, catalog } = c.var;
    const productId = c.req.param('productId');
    const values = questionValuesSchema.parse(await c.req.parseBody());
    const [listing, session] = await Promise.all([catalog.findListing(productId), readSession(c)]);
    if (!listing) return refuseText(c, 'not-for-sale', values.text);

    const pageProps = { ...listing, email: session?.email, values };
    function renderFailure(failure: SendFailure) {
      c.status(FAILURE_STATUSES[failure]);
      return c.render(<QuestionPage {...pageProps} failure={failure} />);
    }

    const text = messageTextSchema.safeParse(values.text).data;
    if (!text) {
      c.status(422);
      return c.render(<QuestionPage {...pageProps} isInvalid />);
    }
    if (!session) {
      const rateLimitKey = `question-draft:${getClientAddress(c)}`;
      if (!(await consumeRateLimit(server, rateLimitKey, limits.maxBriefsPerMinute))) {
        return renderFailure('rate-limited');
      }
      await saveQuestionDraft(c, productId, text);
      return redirectToSignIn(c, getQuestionPath(productId));
    }

    const question = {
      buyerId: session.userId,
      product: listing.product,
      formId: values.formId,
      text,
    };
    const failure = await sendQuestion(server, question);
    if (failure) return renderFailure(failure);
    await deleteQuestionDraft(c, productId);
    const urls = createStorefrontUrls(server.storefront.baseUrl);
    return c.redirect(`${urls.getQuestionUrl(productId)}/sent`, 303);
  });
