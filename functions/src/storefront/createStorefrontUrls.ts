import { EMPTY_SELECTION, type Selection } from '@/domain/order';
import { ACCOUNT_DELETION_PATH, getContactUrl, getProductUrl } from '@/domain/storefrontUrls';

import type { SignInNotice } from './accounts/signInNotices';
import { formatSlotParameter } from './purchases/slotParameter';

type AccountRoute = 'sign-in' | 'sign-up' | 'sign-out' | 'reset-password' | 'apple';

/** The platform's own routes. The routes that the app also uses are in `domain/storefrontUrls`. */
export function createStorefrontUrls(baseUrl: string) {
  return {
    homeUrl: `${baseUrl}/`,
    contactUrl: getContactUrl(baseUrl),
    purchasesUrl: `${baseUrl}/-/purchases`,
    accountDeletionUrl: `${baseUrl}${ACCOUNT_DELETION_PATH}`,
    logoImageUrl: `${baseUrl}/-/logo.png`,
    reportSentUrl: `${baseUrl}/-/report-sent`,
    appleCallbackUrl: `${baseUrl}/-/apple/callback`,
    paymentWebhookUrl: `${baseUrl}/-/payments/webhook`,
    getPaymentReturnUrl: (checkoutId: string) => `${baseUrl}/-/payments/return/${checkoutId}`,
    getCheckoutUrl: (productId: string, selection?: Selection) =>
      `${baseUrl}${getCheckoutPath(productId, selection)}`,
    getBriefUrl: (productId: string) => `${baseUrl}${getCheckoutPath(productId)}/brief`,
    /** The slots of a booking, from the day `isoDate` or from the earliest. */
    getSlotsUrl: (handle: string, productId: string, isoDate?: string) =>
      `${getProductUrl(baseUrl, handle, productId)}${isoDate ? `?date=${isoDate}` : ''}#slots`,
    getReportUrl: (handle: string, productId?: string) =>
      `${baseUrl}/-/report/${handle}${productId ? `/${productId}` : ''}`,
    getQuestionUrl: (productId: string) => `${baseUrl}${getQuestionPath(productId)}`,
    getSampleUrl: (productId: string) => `${baseUrl}/-/samples/${productId}`,
    getReceiptUrl: (checkoutId: string) => `${baseUrl}${getReceiptPath(checkoutId)}`,
    getAccountUrl: (action: AccountRoute, returnPath: string, notice?: SignInNotice) =>
      `${baseUrl}/-/${action}?next=${encodeURIComponent(returnPath)}${notice ? `&notice=${notice}` : ''}`,
  };
}

/** The path keeps the slot of a selection. Its answers are private, and stay in a brief draft. */
export function getCheckoutPath(productId: string, { slotId, slotTime } = EMPTY_SELECTION): string {
  const query = slotId && slotTime ? `?slot=${formatSlotParameter(slotId, slotTime)}` : '';
  return `/-/checkout/${productId}${query}`;
}

export function getQuestionPath(productId: string): string {
  return `/-/ask/${productId}`;
}

export function getReceiptPath(checkoutId: string): string {
  return `/-/receipts/${checkoutId}`;
}
