/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import type * as z from 'zod';

import { signInSchema, signUpSchema } from '@/domain/account';

import {
  type FormFailure,
  formValuesSchema,
  type FormValues,
  getSubmissionFailure,
  getValidationFailure,
} from './accountForm';
import { type AccountAction, AccountPage } from './AccountPage';
import { appApiRoutes } from './appApiRoutes';
import { appleRoutes } from './apple/appleRoutes';
import { signInAccount, signUpAccount } from './authentication';
import { deletionRoutes } from './deletion/deletionRoutes';
import { passwordResetRoutes } from './password-reset/passwordResetRoutes';
import { findReturnListing, getReturnPath, isCheckoutPath, isQuestionPath } from './returnPaths';
import { endSession, redirectToSignIn } from './sessions';
import { signInNoticeSchema } from './signInNotices';
import { protectForm } from '../middleware';
import { discardBriefDrafts } from '../purchases/briefs/briefDrafts';
import type { RequestContext, StorefrontEnv } from '../StorefrontEnv';

async function renderForm(
  c: RequestContext,
  action: AccountAction,
  values: FormValues = formValuesSchema.parse({}),
  { status, errors }: FormFailure = { status: 200, errors: {} },
) {
  const listing = await findReturnListing(c);
  c.status(status);
  return c.render(
    <AccountPage
      action={action}
      returnPath={getReturnPath(c)}
      listing={listing}
      notice={signInNoticeSchema.safeParse(c.req.query('notice')).data}
      values={values}
      errors={errors}
    />,
  );
}

async function submitForm<Input>(
  c: RequestContext,
  action: AccountAction,
  schema: z.ZodType<Input>,
  authenticate: (c: RequestContext, input: Input) => Promise<void>,
) {
  const values = formValuesSchema.parse(await c.req.parseBody());
  const result = schema.safeParse(values);
  if (!result.success) return renderForm(c, action, values, getValidationFailure(result.error));
  try {
    await authenticate(c, result.data);
  } catch (error) {
    return renderForm(c, action, values, getSubmissionFailure(error));
  }
  return c.redirect(`${c.var.server.storefront.baseUrl}${getReturnPath(c)}`, 303);
}

export const accountRoutes = new Hono<StorefrontEnv>()
  .route('/api', appApiRoutes)
  .route('/apple', appleRoutes)
  .route('/delete-account', deletionRoutes)
  .route('/reset-password', passwordResetRoutes)
  .get('/sign-in', (c) => renderForm(c, 'sign-in'))
  .post('/sign-in', protectForm, (c) => submitForm(c, 'sign-in', signInSchema, signInAccount))
  .get('/sign-up', (c) => renderForm(c, 'sign-up'))
  .post('/sign-up', protectForm, (c) => submitForm(c, 'sign-up', signUpSchema, signUpAccount))
  .post('/sign-out', protectForm, (c) => {
    const returnPath = getReturnPath(c);
    endSession(c);
    // A buyer who changes account at checkout, or to ask a question, still needs her text.
    if (!isCheckoutPath(returnPath) && !isQuestionPath(returnPath)) discardBriefDrafts(c);
    return redirectToSignIn(c, returnPath);
  });
