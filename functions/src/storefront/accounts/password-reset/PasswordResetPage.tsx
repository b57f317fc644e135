/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Listing } from '../../catalog/createCatalog';
import { useStorefront } from '../../StorefrontEnv';
import type { FormErrors } from '../accountForm';
import { AccountLayout } from '../AccountLayout';
import { FormError, TextField } from '../FormFields';

export interface PasswordResetProps {
  returnPath: string;
  listing: Listing | undefined;
  email: string;
}

export function PasswordResetPage(props: PasswordResetProps & { errors: FormErrors }) {
  const { returnPath, listing, email, errors } = props;
  const { text, urls } = useStorefront();
  const { title, subtitle, submit, backToSignIn } = text.passwordReset;
  return (
    <AccountLayout title={title} subtitle={subtitle} listing={listing}>
      <form class="fields" method="post" action={urls.getAccountUrl('reset-password', returnPath)}>
        <TextField
          name="email"
          label={text.account.email}
          type="email"
          autocomplete="username"
          value={email}
          error={errors.email}
        />
        {errors.form && <FormError code={errors.form} />}
        <button class="button">{submit}</button>
        <a class="button secondary" href={urls.getAccountUrl('sign-in', returnPath)}>
          {backToSignIn}
        </a>
      </form>
    </AccountLayout>
  );
}
