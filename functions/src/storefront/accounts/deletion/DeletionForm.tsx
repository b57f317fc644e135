/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { ACCOUNT_DELETION_PATH } from '@/domain/storefrontUrls';

import { useStorefront } from '../../StorefrontEnv';
import { TextField } from '../FormFields';

interface DeletionFormProps {
  usesApple: boolean;
  isPasswordWrong: boolean;
}

export function DeletionForm({ usesApple, isPasswordWrong }: DeletionFormProps) {
  const { text, urls } = useStorefront();
  if (usesApple) {
    return (
      <form class="group" method="post" action={`${urls.accountDeletionUrl}/apple`}>
        <p class="detail centered">{text.deletion.appleHint}</p>
        <button class="button danger">{text.deletion.appleSubmit}</button>
      </form>
    );
  }
  return (
    <form class="fields" method="post" action={urls.accountDeletionUrl}>
      <TextField
        name="password"
        label={text.account.password}
        type="password"
        autocomplete="current-password"
        hint={text.deletion.passwordHint}
        error={isPasswordWrong ? 'password-wrong' : undefined}
      />
      <a
        class="text-button forgot"
        href={urls.getAccountUrl('reset-password', ACCOUNT_DELETION_PATH)}
      >
        {text.account.forgotPassword}
      </a>
      <button class="button danger">{text.deletion.submit}</button>
    </form>
  );
}
