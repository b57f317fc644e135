/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { ACCOUNT_DELETION_PATH } from '@/domain/storefrontUrls';

import { AccountDeletedPage } from './AccountDeletedPage';
import { deletionFailureSchema } from './deletionFailures';
import { DeletionPage } from './DeletionPage';
import { submitPasswordDeletion } from './submitDeletion';
import { previewAccountDeletion } from '../../../accounts/deletion/previewAccountDeletion';
import { protectForm } from '../../middleware';
import type { StorefrontEnv } from '../../StorefrontEnv';
import { formValuesSchema } from '../accountForm';
import { startAppleRequest } from '../apple/appleRequests';
import { readSession, redirectToSignIn } from '../sessions';

export const deletionRoutes = new Hono<StorefrontEnv>()
  .get('/', async (c) => {
    const session = await readSession(c);
    if (!session) return redirectToSignIn(c, ACCOUNT_DELETION_PATH);
    const preview = await previewAccountDeletion({ ...c.var.server, userId: session.userId });
    const failure = deletionFailureSchema.safeParse(c.req.query('failure')).data;
    return c.render(<DeletionPage email={session.email} preview={preview} failure={failure} />);
  })
  .post('/', protectForm, async (c) => {
    const session = await readSession(c);
    if (!session) return redirectToSignIn(c, ACCOUNT_DELETION_PATH);
    const { password } = formValuesSchema.parse(await c.req.parseBody());
    return submitPasswordDeletion(c, session, password);
  })
  .post('/apple', protectForm, async (c) => {
    const { apple } = c.var.server.storefront;
    if (!apple) return c.notFound();
    const session = await readSession(c);
    if (!session) return redirectToSignIn(c, ACCOUNT_DELETION_PATH);
    return c.redirect(startAppleRequest(c, apple, ACCOUNT_DELETION_PATH, session.userId), 303);
  })
  .get('/done', (c) => c.render(<AccountDeletedPage />));
