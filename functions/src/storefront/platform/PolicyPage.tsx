/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPolicyUrl } from '@/domain/storefrontUrls';

import { OperatorDetails } from './OperatorDetails';
import { platformStyles } from './platformStyles';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { purchaseStyles } from '../purchases/purchaseStyles';
import { useStorefront } from '../StorefrontEnv';

export function PolicyPage({ policy }: { policy: 'terms' | 'privacy' }) {
  const { text, baseUrl, urls } = useStorefront();
  const { title, summary, sections } = text.policies[policy];
  const preview = { url: getPolicyUrl(baseUrl, policy), description: summary, imageKey: null };
  return (
    <HtmlDocument title={title} preview={preview} styles={[purchaseStyles, platformStyles]}>
      <div class="stack">
        <IdentityLink />
        <header>
          <h1>{title}</h1>
          <p class="muted">{summary}</p>
        </header>
        <nav class="contents" aria-label={text.policies.contents}>
          {sections.map(({ heading }, index) => (
            <a href={`#section-${index + 1}`}>{heading}</a>
          ))}
        </nav>
        {sections.map(({ heading, body }, index) => (
          <section id={`section-${index + 1}`} class="clause group">
            <h2>{heading}</h2>
            <p class="muted">{body}</p>
          </section>
        ))}
        <div class="card stacked">
          <OperatorDetails />
        </div>
        {policy === 'privacy' && (
          <a class="button secondary" href={urls.accountDeletionUrl}>
            {text.deletion.link}
          </a>
        )}
        <a class="button secondary" href={urls.contactUrl}>
          {text.policies.contact.title}
        </a>
      </div>
    </HtmlDocument>
  );
}
