import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { documentIdSchema } from '@/domain/documents';
import { getErrorCode } from '@/domain/errors';

import { readUnverifiedClaims } from './apple/appleResponse';
import { hasUnlinkedAccount } from './apple/signInWithApple';
import { countClientSignIn } from './attemptLimits';
import { getCollections } from '../../firestore/collections';
import type { StorefrontEnv } from '../StorefrontEnv';

const MAX_TOKEN_BYTES = 16 * 1024;

/** What the app asks while it is signed out, and so cannot ask through an action. */
export const appApiRoutes = new Hono<StorefrontEnv>()
  .post('/apple-sign-in', bodyLimit({ maxSize: MAX_TOKEN_BYTES }), async (c) => {
    const claims = readUnverifiedClaims(await c.req.text());
    if (!claims) return c.body(null, 400);
    try {
      await countClientSignIn(c);
    } catch (error) {
      if (getErrorCode(error) === 'rate-limited') return c.body(null, 429);
      throw error;
    }
    return c.json({ isEmailInUse: await hasUnlinkedAccount(c.var.server.auth, claims) });
  })
  .get('/accounts/:userId', async (c) => {
    const userId = documentIdSchema.safeParse(c.req.param('userId')).data;
    if (userId === undefined) return c.body(null, 400);
    const user = (await getCollections(c.var.server.firestore).users.doc(userId).get()).data();
    return c.json({ isDeleted: Boolean(user?.erasedAt) });
  });
