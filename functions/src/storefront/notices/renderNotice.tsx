/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */

import type { Child } from 'hono/jsx';

import type { PublishedPage } from '@/domain/publishedPage';

import { type NoticeName, notices } from './notices';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { LibraryLinks } from '../components/LibraryLinks';
import { StatusMessage } from '../components/StatusMessage';
import { purchaseStyles } from '../purchases/purchaseStyles';
import { type RequestContext, useStorefront } from '../StorefrontEnv';
import { statusStyles } from '../styles/statusStyles';

interface NoticeOptions {
  sellerPage?: PublishedPage;
  retryUrl?: string;
  /** Shown between the message and the actions. */
  details?: Child;
}

function NoticePage({ name, sellerPage, retryUrl, details }: NoticeOptions & { name: NoticeName }) {
  const { text, urls } = useStorefront();
  const { icon, action } = notices[name];
  const { title, body } = text.notices[name];
  return (
    <HtmlDocument title={title} sellerPage={sellerPage} styles={[statusStyles, purchaseStyles]}>
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
      </div>
      <div class="stack notice">
        <StatusMessage icon={icon} title={title} body={body} />
        {details}
        <div class="list">
          {action === 'openLibrary' && (
            <LibraryLinks>
              <a class="button secondary" href={urls.purchasesUrl}>
                {text.actions.viewPurchases}
              </a>
            </LibraryLinks>
          )}
          {action && action !== 'openLibrary' && retryUrl && (
            <a class="button" href={retryUrl}>
              {text.actions[action]}
            </a>
          )}
          <a
            class="button secondary"
            href={sellerPage ? urls.getPageUrl(sellerPage.handle) : urls.homeUrl}
          >
            {sellerPage ? text.actions.backToPage : text.actions.goHome}
          </a>
        </div>
      </div>
    </HtmlDocument>
  );
}

/** Renders a page that explains why the request went no further, and what to do next. */
export function renderNotice(c: RequestContext, name: NoticeName, options: NoticeOptions = {}) {
  c.status(notices[name].status);
  return c.render(<NoticePage name={name} {...options} />);
}
