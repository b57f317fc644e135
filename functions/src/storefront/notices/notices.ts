import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { IconName } from '../components/Icon';

interface Notice {
  status: ContentfulStatusCode;
  icon: IconName;
  /** The main action, which leads to the library or to the `retryUrl` of the page. */
  action?: 'openLibrary' | 'tryAgain' | 'checkAgain' | 'reviewPrice';
}

const noticeTable = {
  'not-found': { status: 404, icon: 'search-outline' },
  'request-refused': { status: 403, icon: 'alert-circle-outline' },
  'other-account': { status: 403, icon: 'alert-circle-outline' },
  'server-error': { status: 500, icon: 'alert-circle-outline', action: 'tryAgain' },
  'too-many-attempts': { status: 429, icon: 'time-outline', action: 'tryAgain' },
  'payment-unavailable': { status: 503, icon: 'card-outline', action: 'tryAgain' },
  processing: { status: 202, icon: 'time-outline', action: 'checkAgain' },
  'not-for-sale': { status: 404, icon: 'bag-handle-outline' },
  'own-product': { status: 409, icon: 'bag-handle-outline' },
  'already-owned': { status: 409, icon: 'checkmark', action: 'openLibrary' },
  'price-changed': { status: 409, icon: 'alert-circle-outline', action: 'reviewPrice' },
  'account-unavailable': { status: 403, icon: 'alert-circle-outline' },
  'duplicate-payment': { status: 409, icon: 'card-outline', action: 'openLibrary' },
  declined: { status: 402, icon: 'card-outline', action: 'tryAgain' },
  expired: { status: 410, icon: 'time-outline', action: 'tryAgain' },
} satisfies Record<string, Notice>;

export type NoticeName = keyof typeof noticeTable;

export const notices: Record<NoticeName, Notice> = noticeTable;
