/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { ACCOUNT_DELETION_PATH } from '@/domain/storefrontUrls';

import type { FormErrors, FormValues } from './accountForm';
import { AccountLayout } from './AccountLayout';
import { AppleSignInForm } from './apple/AppleSignInForm';
import { FormError, TermsField, TextField } from './FormFields';
import { isQuestionPath, isReceiptPath } from './returnPaths';
import { SignInBanner } from './SignInBanner';
import type { SignInNotice } from './signInNotices';
import type { Listing } from '../catalog/createCatalog';
import { useStorefront } from '../StorefrontEnv';

export type AccountAction = 'sign-in' | 'sign-up';

interface AccountPageProps {
  action: AccountAction;
  returnPath: string;
  listing: Listing | undefined;
  notice: SignInNotice | undefined;
  values: FormValues;
  errors: FormErrors;
}

function useSubtitle(returnPath: string): string {
  const { text } = useStorefront();
  if (returnPath === ACCOUNT_DELETION_PATH) return text.deletion.signInSubtitle;
  if (isQuestionPath(returnPath)) return text.question.signInSubtitle;
  return isReceiptPath(returnPath) ? text.account.receiptSubtitle : text.account.subtitle;
}

export function AccountPage(props: AccountPageProps) {
  const { action, returnPath, listing, notice, values, errors } = props;
  const { text, urls, config } = useStorefront();
  const isSignUp = action === 'sign-up';
  const formText = text.account[action];
  const subtitle = useSubtitle(returnPath);
  return (
    <AccountLayout title={formText.title} subtitle={subtitle} listing={listing}>
      {notice && <SignInBanner notice={notice} />}
      {errors.form && <FormError code={errors.form} />}
      {config.apple && (
        <AppleSignInForm returnPath={returnPath} themeName={listing?.sellerPage.theme} />
      )}
      <form class="fields" method="post" action={urls.getAccountUrl(action, returnPath)}>
        {isSignUp && (
          <TextField
            name="displayName"
            label={text.account.displayName}
            type="text"
            autocomplete="nickname"
            value={values.displayName}
            error={errors.displayName}
          />
        )}
        <TextField
          name="email"
          label={text.account.email}
          type="email"
          autocomplete="username"
          value={values.email}
          error={errors.email}
        />
        <TextField
          name="password"
          label={text.account.password}
          type="password"
          autocomplete={isSignUp ? 'new-password' : 'current-password'}
          hint={isSignUp ? text.account.passwordHint : undefined}
          error={errors.password}
        />
        {isSignUp ? (
          <TermsField isChecked={values.hasAcceptedTerms} error={errors.hasAcceptedTerms} />
        ) : (
          <a class="text-button forgot" href={urls.getAccountUrl('reset-password', returnPath)}>
            {text.account.forgotPassword}
          </a>
        )}
        <button class="button">{formText.submit}</button>
        <a
          class="button secondary"
          href={urls.getAccountUrl(isSignUp ? 'sign-in' : 'sign-up', returnPath)}
        >
          {formText.alternative}
        </a>
      </form>
    </AccountLayout>
  );
}
