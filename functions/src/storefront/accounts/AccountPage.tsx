/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { FormErrors, FormValues } from './accountForm';
import { FormError, TermsField, TextField } from './FormFields';
import { formStyles } from './formStyles';
import { isReceiptPath } from './returnPaths';
import type { Listing } from '../catalog/createCatalog';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductSummary } from '../components/ProductSummary';
import { useStorefront } from '../StorefrontEnv';

export type AccountAction = 'sign-in' | 'sign-up';

interface AccountPageProps {
  action: AccountAction;
  returnPath: string;
  listing: Listing | undefined;
  values: FormValues;
  errors: FormErrors;
}

export function AccountPage({ action, returnPath, listing, values, errors }: AccountPageProps) {
  const { text, urls } = useStorefront();
  const isSignUp = action === 'sign-up';
  const formText = text.account[action];
  return (
    <HtmlDocument title={formText.title} sellerPage={listing?.sellerPage} styles={[formStyles]}>
      <div class="stack">
        <IdentityLink sellerPage={listing?.sellerPage} />
        {listing && (
          <div class="card summary row">
            <ProductSummary {...listing.product} />
          </div>
        )}
        <header>
          <h1>{formText.title}</h1>
          <p class="muted">
            {isReceiptPath(returnPath) ? text.account.receiptSubtitle : text.account.subtitle}
          </p>
        </header>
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
            <p class="detail">{text.account.passwordReset}</p>
          )}
          {errors.form && <FormError code={errors.form} />}
          <button class="button">{formText.submit}</button>
          <a
            class="button secondary"
            href={urls.getAccountUrl(isSignUp ? 'sign-in' : 'sign-up', returnPath)}
          >
            {formText.alternative}
          </a>
        </form>
      </div>
    </HtmlDocument>
  );
}
