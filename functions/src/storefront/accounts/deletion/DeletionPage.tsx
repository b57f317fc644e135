/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import {
  type DeletionPreview,
  isDeletionBlocked,
  listConsequences,
} from '@/domain/accountDeletion';
import { ACCOUNT_DELETION_PATH } from '@/domain/storefrontUrls';

import { BlockerList } from './BlockerList';
import type { DeletionFailure } from './deletionFailures';
import { DeletionForm } from './DeletionForm';
import { deletionStyles } from './deletionStyles';
import { HtmlDocument } from '../../components/HtmlDocument';
import { Icon } from '../../components/Icon';
import { IdentityLink } from '../../components/IdentityLink';
import { AccountCard } from '../../purchases/AccountCard';
import { purchaseStyles } from '../../purchases/purchaseStyles';
import { useStorefront } from '../../StorefrontEnv';
import { accountStyles } from '../accountStyles';
import { formStyles } from '../formStyles';

const STYLES = [formStyles, accountStyles, purchaseStyles, deletionStyles];

interface DeletionPageProps {
  email: string;
  preview: DeletionPreview;
  failure: DeletionFailure | undefined;
}

function MessageBanner({ message, role }: { message: string; role: 'alert' | 'note' }) {
  return (
    <div class="banner" role={role}>
      <Icon name={role === 'alert' ? 'alert-circle-outline' : 'warning-outline'} />
      <p class="grow">{message}</p>
    </div>
  );
}

export function DeletionPage({ email, preview, failure }: DeletionPageProps) {
  const { text, urls, config } = useStorefront();
  const { title, subtitle, consequences, failures } = text.deletion;
  const isBlocked = isDeletionBlocked(preview);
  const usesApple = preview.hasAppleSignIn && config.apple !== null;
  const isPasswordWrong = failure === 'wrong-credentials' && !usesApple;
  return (
    <HtmlDocument title={title} styles={STYLES}>
      <div class="stack account">
        <IdentityLink />
        <header>
          <h1>{title}</h1>
          <p class="muted">{subtitle}</p>
        </header>
        {failure && !isPasswordWrong && <MessageBanner role="alert" message={failures[failure]} />}
        <AccountCard email={email} returnPath={ACCOUNT_DELETION_PATH} />
        {isBlocked && <BlockerList {...preview} />}
        <section class="card list">
          <h2>{text.deletion.consequencesTitle}</h2>
          {listConsequences(preview).map(({ key, icon }) => (
            <div class="row consequence">
              <Icon name={icon} />
              <div class="grow">
                <p class="strong">{consequences[key].title}</p>
                <p class="detail">{consequences[key].body}</p>
              </div>
            </div>
          ))}
        </section>
        {preview.hasRenewingSubscription && (
          <MessageBanner role="note" message={text.deletion.subscriptionWarning} />
        )}
        {preview.adCreditKrw > 0 && (
          <MessageBanner role="note" message={text.deletion.adCreditWarning(preview.adCreditKrw)} />
        )}
        {!isBlocked && <DeletionForm usesApple={usesApple} isPasswordWrong={isPasswordWrong} />}
        <a class="button secondary" href={urls.purchasesUrl}>
          {text.deletion.cancel}
        </a>
      </div>
    </HtmlDocument>
  );
}
