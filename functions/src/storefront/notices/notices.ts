import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { IconName } from '../components/Icon';

interface Notice {
  status: ContentfulStatusCode;
  icon: IconName;
  /** The main action, which leads to the library or to the `retryUrl` of the page. */
  action?:
    | 'openLibrary'
    | 'viewPurchases'
    | 'tryAgain'
    | 'checkAgain'
    | 'reviewPrice'
    | 'chooseTime'
    | 'editBrief'
    | 'returnToCheckout';
}

const noticeTable = {
  'not-found': { status: 404, icon: 'search-outline' },
  'request-refused': { status: 403, icon: 'alert-circle-outline' },
  'other-account': { status: 403, icon: 'alert-circle-outline' },
  'purchase-not-found': { status: 404, icon: 'search-outline' },
  'download-refused': { status: 403, icon: 'lock-closed-outline', action: 'viewPurchases' },
  'server-error': { status: 500, icon: 'alert-circle-outline', action: 'tryAgain' },
  'too-many-attempts': { status: 429, icon: 'time-outline', action: 'tryAgain' },
  'payment-unavailable': { status: 503, icon: 'card-outline', action: 'tryAgain' },
  processing: { status: 202, icon: 'time-outline', action: 'checkAgain' },
  'not-for-sale': { status: 404, icon: 'bag-handle-outline' },
  'own-product': { status: 409, icon: 'bag-handle-outline' },
  'already-owned': { status: 409, icon: 'checkmark', action: 'openLibrary' },
  'price-changed': { status: 409, icon: 'alert-circle-outline', action: 'reviewPrice' },
  'discount-unavailable': { status: 409, icon: 'pricetag-outline', action: 'reviewPrice' },
  'account-unavailable': { status: 403, icon: 'alert-circle-outline' },
  'duplicate-payment': { status: 409, icon: 'card-outline', action: 'openLibrary' },
  'slot-required': { status: 422, icon: 'calendar-outline', action: 'chooseTime' },
  'slot-changed': { status: 409, icon: 'calendar-outline', action: 'chooseTime' },
  'slot-closed': { status: 409, icon: 'time-outline', action: 'chooseTime' },
  'sold-out': { status: 409, icon: 'calendar-outline', action: 'chooseTime' },
  'brief-invalid': { status: 422, icon: 'create-outline', action: 'editBrief' },
  cancelled: { status: 200, icon: 'close-outline', action: 'returnToCheckout' },
  declined: { status: 402, icon: 'card-outline', action: 'tryAgain' },
  expired: { status: 410, icon: 'time-outline', action: 'tryAgain' },
} satisfies Record<string, Notice>;

export type NoticeName = keyof typeof noticeTable;

export const notices: Record<NoticeName, Notice> = noticeTable;
