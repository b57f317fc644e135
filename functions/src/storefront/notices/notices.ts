import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { IconName } from '../components/Icon';

interface Notice {
  status: ContentfulStatusCode;
  icon: IconName;
  /** The main action, which leads to the library or to the `retryUrl` of the page. */
  action?: 'openLibrary' | 'tryAgain' | 'checkAgain' | 'reviewPrice';
}

const noticeTable = {
  'not-found': { status: 404, icon: 'search' },
  'request-refused': { status: 403, icon: 'alert' },
  'other-account': { status: 403, icon: 'alert' },
  'server-error': { status: 500, icon: 'alert', action: 'tryAgain' },
  'too-many-attempts': { status: 429, icon: 'clock', action: 'tryAgain' },
  'payment-unavailable': { status: 503, icon: 'card', action: 'tryAgain' },
  processing: { status: 202, icon: 'clock', action: 'checkAgain' },
  'not-for-sale': { status: 404, icon: 'bag' },
  'own-product': { status: 409, icon: 'bag' },
  'already-owned': { status: 409, icon: 'check', action: 'openLibrary' },
  'price-changed': { status: 409, icon: 'alert', action: 'reviewPrice' },
  'account-unavailable': { status: 403, icon: 'alert' },
  'duplicate-payment': { status: 409, icon: 'card', action: 'openLibrary' },
  declined: { status: 402, icon: 'card', action: 'tryAgain' },
  expired: { status: 410, icon: 'clock', action: 'tryAgain' },
} satisfies Record<string, Notice>;

export type NoticeName = keyof typeof noticeTable;

export const notices: Record<NoticeName, Notice> = noticeTable;
