/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { PasswordResetProps } from './PasswordResetPage';
import { HtmlDocument } from '../../components/HtmlDocument';
import { IdentityLink } from '../../components/IdentityLink';
import { StatusMessage } from '../../components/StatusMessage';
import { useStorefront } from '../../StorefrontEnv';
import { statusStyles } from '../../styles/statusStyles';

export function PasswordResetSentPage({ returnPath, listing, email }: PasswordResetProps) {
  const { text, urls } = useStorefront();
  const { sentTitle, sentBody, helpTitle, helpBody, backToSignIn, retry } = text.passwordReset;
  return (
    <HtmlDocument title={sentTitle} sellerPage={listing?.sellerPage} styles={[statusStyles]}>
      <div class="stack">
        <IdentityLink sellerPage={listing?.sellerPage} />
      </div>
      <div class="stack notice">
        <StatusMessage icon="mail-outline" title={sentTitle} body={sentBody(email)} />
        <section class="card">
          <h2>{helpTitle}</h2>
          <p class="detail">{helpBody}</p>
        </section>
        <div class="list">
          <a class="button" href={urls.getAccountUrl('sign-in', returnPath)}>
            {backToSignIn}
          </a>
          <a class="button secondary" href={urls.getAccountUrl('reset-password', returnPath)}>
            {retry}
          </a>
        </div>
      </div>
    </HtmlDocument>
  );
}
