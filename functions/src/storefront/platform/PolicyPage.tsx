/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPolicyUrl } from '@/domain/storefrontUrls';

import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { useStorefront } from '../StorefrontEnv';

export function PolicyPage({ policy }: { policy: 'terms' | 'privacy' }) {
  const { text, baseUrl, config } = useStorefront();
  const { title, sections } = text.policies[policy];
  const preview = { url: getPolicyUrl(baseUrl, policy), description: title, imageKey: null };
  return (
    <HtmlDocument title={title} preview={preview}>
      <div class="stack">
        <IdentityLink />
        <h1>{title}</h1>
        {sections.map(({ heading, body }) => (
          <section class="group">
            <h2>{heading}</h2>
            <p class="muted">{body}</p>
          </section>
        ))}
        <section class="card">
          <p class="detail">{text.policies.operator}</p>
          <p class="strong">{config.operatorName}</p>
          <a class="text-button" href={`mailto:${config.operatorEmail}`}>
            {config.operatorEmail}
          </a>
        </section>
      </div>
    </HtmlDocument>
  );
}
