import { appendDiscountCode, getDiscountPageUrl } from '@/domain/discountUrls';
import { EMPTY_SELECTION, type Selection } from '@/domain/order';
import {
  ACCOUNT_DELETION_PATH,
  getContactUrl,
  getPageUrl,
  getProductUrl,
} from '@/domain/storefrontUrls';

import type { SignInNotice } from './accounts/signInNotices';
import { formatSlotParameter } from './purchases/slotParameter';

type AccountRoute = 'sign-in' | 'sign-up' | 'sign-out' | 'reset-password' | 'apple';

/**
 * The platform's own routes. The routes that the app also uses are in `domain/storefrontUrls`.
 * Each URL from a creator's page to checkout keeps `discountCode`.
 */
export function createStorefrontUrls(baseUrl: string, discountCode?: string) {
  const appendCode = (url: string) => appendDiscountCode(url, discountCode);
  return {
    getPageUrl: (handle: string) =>
      discountCode
        ? getDiscountPageUrl(baseUrl, handle, discountCode)
        : getPageUrl(baseUrl, handle),
    getProductUrl: (handle: string, productId: string) =>
      appendCode(getProductUrl(baseUrl, handle, productId)),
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
      `${baseUrl}${getCheckoutPath(productId, selection, discountCode)}`,
    getBriefUrl: (productId: string) => appendCode(`${baseUrl}${getCheckoutPath(productId)}/brief`),
    /** The slots of a booking, from the day `isoDate` or from the earliest. */
    getSlotsUrl: (handle: string, productId: string, isoDate?: string) => {
      const query = isoDate ? `?date=${isoDate}` : '';
      return `${appendCode(`${getProductUrl(baseUrl, handle, productId)}${query}`)}#slots`;
    },
    getReportUrl: (handle: string, productId?: string) =>
      `${baseUrl}/-/report/${handle}${productId ? `/${productId}` : ''}`,
    getQuestionUrl: (productId: string) => `${baseUrl}${getQuestionPath(productId)}`,
    getFeaturedUrl: (promotionId: string) => `${baseUrl}/-/featured/${promotionId}`,
    getSampleUrl: (productId: string) => `${baseUrl}/-/samples/${productId}`,
    getReceiptUrl: (checkoutId: string) => `${baseUrl}${getReceiptPath(checkoutId)}`,
    getAccountUrl: (action: AccountRoute, returnPath: string, notice?: SignInNotice) =>
      `${baseUrl}/-/${action}?next=${encodeURIComponent(returnPath)}${notice ? `&notice=${notice}` : ''}`,
  };
}

/** The path keeps the slot of a selection. Its answers are private, and stay in a brief draft. */
export function getCheckoutPath(
  productId: string,
  { slotId, slotTime } = EMPTY_SELECTION,
  discountCode?: string,
): string {
  const query = slotId && slotTime ? `?slot=${formatSlotParameter(slotId, slotTime)}` : '';
  return appendDiscountCode(`/-/checkout/${productId}${query}`, discountCode);
}

export function getQuestionPath(productId: string): string {
  return `/-/ask/${productId}`;
}

export function getReceiptPath(checkoutId: string): string {
  return `/-/receipts/${checkoutId}`;
}
