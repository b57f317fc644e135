import { Hono } from 'hono';
import * as z from 'zod';

import {
  appleDecisionSchema,
  authorizationRequestSchema,
  createCallbackFields,
} from './createCallbackFields';
import { renderAuthorizePage, renderCallbackPage } from './renderApplePages';
import { revocationRoutes } from './revocationRoutes';

const formSchema = z.object({
  decision: appleDecisionSchema,
  sub: z.string(),
  email: z.string(),
  firstName: z.string(),
  lastName: z.string(),
});

/** Stands in for `https://appleid.apple.com/auth/authorize`. */
export const appleRoutes = new Hono()
  .route('/revocations', revocationRoutes)
  .get('/authorize', (c) => {
    const { error } = authorizationRequestSchema.safeParse(c.req.query());
    return error ? c.text(z.prettifyError(error), 400) : c.html(renderAuthorizePage());
  })
  .post('/authorize', async (c) => {
    const request = authorizationRequestSchema.parse(c.req.query());
    const { decision, ...user } = formSchema.parse(await c.req.parseBody());
    const fields = createCallbackFields(request, user, decision);
    return c.html(renderCallbackPage(request.redirect_uri, fields));
  });
