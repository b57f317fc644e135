/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { ActionError } from '@/domain/errors';

import { PURCHASES_PATH } from './purchasePaths';
import { runAction } from '../../../actions/runAction';
import { readSession, redirectToSignIn } from '../../accounts/sessions';
import { renderNotice } from '../../notices/renderNotice';
import type { StorefrontEnv } from '../../StorefrontEnv';
import { AccountCard } from '../AccountCard';

/** Redirects to a URL that the app's own action signs, so one rule decides who may download. */
export const downloadRoutes = new Hono<StorefrontEnv>().get('/:storageKey{.+}', async (c) => {
  const session = await readSession(c);
  // `form-action` would block a sign-in whose redirects end at the object store.
  if (!session) return redirectToSignIn(c, PURCHASES_PATH);
  try {
    const { url } = await runAction(
      c.var.server,
      { userId: session.userId, isStaff: false },
      { action: 'signDownloadUrl', input: { storageKey: c.req.param('storageKey') } },
    );
    return c.redirect(url);
  } catch (error) {
    if (!(error instanceof ActionError)) throw error;
    return renderNotice(c, 'download-refused', {
      details: <AccountCard email={session.email} returnPath={PURCHASES_PATH} />,
      retryUrl: `${c.var.server.storefront.baseUrl}${PURCHASES_PATH}`,
    });
  }
});
