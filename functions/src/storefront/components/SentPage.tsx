/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';

import type { PublishedPage } from '@/domain/publishedPage';

import { HtmlDocument } from './HtmlDocument';
import { IdentityLink } from './IdentityLink';
import { StatusMessage } from './StatusMessage';
import { statusStyles } from '../styles/statusStyles';

interface SentPageProps {
  title: string;
  body: string;
  sellerPage?: PublishedPage;
  /** The links that lead on. */
  children: Child;
}

/** Confirms a submitted form. */
export function SentPage({ title, body, sellerPage, children }: SentPageProps) {
  return (
    <HtmlDocument title={title} sellerPage={sellerPage} styles={[statusStyles]}>
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
      </div>
      <div class="stack notice">
        <StatusMessage icon="checkmark" title={title} body={body} />
        <div class="list">{children}</div>
      </div>
    </HtmlDocument>
  );
}
