import * as z from 'zod';

export const errorCodeSchema = z.enum([
  'unreachable',
  'unexpected',
  'unauthenticated',
  'forbidden',
  'invalid-input',
  'not-found',
  'rate-limited',
  'account-deleted',
  'account-disabled',
  'wrong-credentials',
  'email-in-use',
  'weak-password',
  'handle-unavailable',
  'page-exists',
  'page-required',
  'too-many-products',
  'product-incomplete',
  'product-status-conflict',
  'description-too-deep',
  'revision-stale',
  'own-product',
  'file-empty',
  'file-too-large',
  'file-type-unsupported',
  'file-unreadable',
  'file-in-use',
  'image-too-large',
  'image-type-unsupported',
  'upload-incomplete',
  'video-too-large',
  'video-type-unsupported',
  'storage-full',
  'seller-details-required',
  'product-sold',
  'payment-in-progress',
  'slot-required',
  'slot-booked',
  'too-many-slots',
  'too-many-handle-changes',
  'pdf-type-unsupported',
  'sheet-music-type-unsupported',
  'ebook-type-unsupported',
  'product-type-locked',
  'post-empty',
  'upload-cancelled',
  'too-many-uploads',
  'product-deleted',
  'product-submitted',
  'billing-unavailable',
  'store-unreachable',
  'receipt-invalid',
  'receipt-other-account',
  'plan-in-other-store',
  'ad-credit-insufficient',
  'payout-stale',
  'payout-not-positive',
  'payout-above-balance',
  'own-payout',
  'export-too-large',
  'product-taken-down',
  'own-case',
  'report-closed',
  'address-unknown',
  'account-unknown',
  'own-staff-role',
  'order-not-open',
  'slot-unavailable',
  'refund-refused',
  'inquiry-blocked',
  'inquiry-closed',
  'purchase-failed',
  'sign-in-stale',
  'account-mismatch',
  'deletion-blocked',
  'apple-email-in-use',
  'discount-code-taken',
  'discount-date-past',
  'discount-product-missing',
  'too-many-discounts',
  'product-not-public',
  'promotion-running',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** `code` selects the sentence that the user sees. `message` is for the developer. */
export class ActionError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ActionError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ActionError ? error.code : 'unexpected';
}
