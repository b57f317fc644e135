/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPolicyUrl } from '@/domain/storefrontUrls';

import { LinkRow } from './LinkRow';
import { OperatorDetails } from './OperatorDetails';
import { platformStyles } from './platformStyles';
import { creatorPageStyles } from '../catalog/creatorPageStyles';
import { HtmlDocument } from '../components/HtmlDocument';
import { Icon } from '../components/Icon';
import { IdentityLink } from '../components/IdentityLink';
import { purchaseStyles } from '../purchases/purchaseStyles';
import { useStorefront } from '../StorefrontEnv';

const STYLES = [creatorPageStyles, purchaseStyles, platformStyles];

export function ContactPage() {
  const { text, baseUrl, urls, config } = useStorefront();
  const { title, summary, orderHint, purchases, passwordReset, terms } = text.policies.contact;
  const { phoneNumber } = config.operatorDetails;
  const preview = { url: urls.contactUrl, description: summary, imageKey: null };
  return (
    <HtmlDocument title={title} preview={preview} styles={STYLES}>
      <div class="stack">
        <IdentityLink />
        <header>
          <h1>{title}</h1>
          <p class="muted">{summary}</p>
        </header>
        <div class="list">
          <a class="button row" href={`mailto:${config.operatorEmail}`}>
            <Icon name="mail-outline" />
            {config.operatorEmail}
          </a>
          {phoneNumber && (
            <a class="button secondary row" href={`tel:${phoneNumber.replace(/[^\d+]/g, '')}`}>
              <Icon name="call-outline" />
              {phoneNumber}
            </a>
          )}
          <p class="detail centered">{orderHint}</p>
        </div>
        <div class="list">
          <LinkRow url={urls.purchasesUrl} icon="receipt-outline" label={purchases} />
          <LinkRow
            url={urls.getAccountUrl('reset-password', '/-/purchases')}
            icon="key-outline"
            label={passwordReset}
          />
          <LinkRow
            url={getPolicyUrl(baseUrl, 'terms')}
            icon="document-text-outline"
            label={terms}
          />
        </div>
        <div class="card stacked">
          <OperatorDetails />
        </div>
      </div>
    </HtmlDocument>
  );
}
