/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';

import { signInSchema } from '@/domain/account';

import { PasswordResetPage } from './PasswordResetPage';
import { PasswordResetSentPage } from './PasswordResetSentPage';
import { sendPasswordReset } from './sendPasswordReset';
import { protectForm } from '../../middleware';
import type { RequestContext, StorefrontEnv } from '../../StorefrontEnv';
import {
  type FormFailure,
  formValuesSchema,
  getSubmissionFailure,
  getValidationFailure,
} from '../accountForm';
import { findReturnListing, getReturnPath } from '../returnPaths';

const requestSchema = signInSchema.pick({ email: true });

async function loadPageProps(c: RequestContext, email: string) {
  return { returnPath: getReturnPath(c), listing: await findReturnListing(c), email };
}

async function renderForm(c: RequestContext, email: string, { status, errors }: FormFailure) {
  c.status(status);
  return c.render(<PasswordResetPage {...await loadPageProps(c, email)} errors={errors} />);
}

export const passwordResetRoutes = new Hono<StorefrontEnv>()
  .get('/', (c) => renderForm(c, '', { status: 200, errors: {} }))
  .post('/', protectForm, async (c) => {
    const values = formValuesSchema.parse(await c.req.parseBody());
    const result = requestSchema.safeParse(values);
    if (!result.success) return renderForm(c, values.email, getValidationFailure(result.error));
    try {
      await sendPasswordReset(c, result.data.email);
    } catch (error) {
      return renderForm(c, values.email, getSubmissionFailure(error, 'reset-unreachable'));
    }
    return c.render(<PasswordResetSentPage {...await loadPageProps(c, result.data.email)} />);
  });
