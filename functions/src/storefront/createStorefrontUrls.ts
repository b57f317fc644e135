/** The platform's own routes. The routes that the app also uses are in `domain/storefrontUrls`. */
export function createStorefrontUrls(baseUrl: string) {
  return {
    homeUrl: `${baseUrl}/`,
    paymentWebhookUrl: `${baseUrl}/-/payments/webhook`,
    getPaymentReturnUrl: (checkoutId: string) => `${baseUrl}/-/payments/return/${checkoutId}`,
    getCheckoutUrl: (productId: string) => `${baseUrl}${getCheckoutPath(productId)}`,
    getReceiptUrl: (checkoutId: string) => `${baseUrl}${getReceiptPath(checkoutId)}`,
    getAccountUrl: (action: 'sign-in' | 'sign-up' | 'sign-out', returnPath: string) =>
      `${baseUrl}/-/${action}?next=${encodeURIComponent(returnPath)}`,
  };
}

export function getCheckoutPath(productId: string): string {
  return `/-/checkout/${productId}`;
}

export function getReceiptPath(checkoutId: string): string {
  return `/-/receipts/${checkoutId}`;
}
