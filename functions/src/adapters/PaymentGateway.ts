import type { Language } from '@/domain/language';

/**
 * Only `captured` charges the buyer, and only a captured payment can become `refunded`. A payment
 * is `cancelled` by the buyer on the hosted page, and `voided` by `voidPayment`. Both are final,
 * as are `declined` and `refunded`.
 */
export type PaymentStatus =
  'pending' | 'authorized' | 'declined' | 'cancelled' | 'captured' | 'voided' | 'refunded';

export interface PaymentRequest {
  checkoutId: string;
  amountKrw: number;
  productTitle: string;
  /** Asks the buyer to consent to monthly charges. Without that consent, nothing is authorized. */
  isRecurring: boolean;
  language: Language;
  /** Where the hosted page sends the browser, whatever the result. */
  returnUrl: string;
  webhookUrl: string;
}

interface BillingKeyPaymentRequest {
  checkoutId: string;
  billingKey: string;
  amountKrw: number;
  productTitle: string;
}

/**
 * A gateway with a hosted payment page that authorizes first and captures later. `checkoutId`
 * identifies a payment and is the idempotency key of each call. A call that rejects, for example
 * on a timeout, may still have taken effect.
 */
export interface PaymentGateway {
  isAvailable: boolean;
  /** The origins of the hosted page, for the storefront's `form-action` directive. */
  paymentPageOrigins: readonly string[];
  createPayment(request: PaymentRequest): Promise<{ paymentUrl: string }>;
  /** Returns `pending` for an unknown `checkoutId`. */
  getPaymentStatus(checkoutId: string): Promise<PaymentStatus>;
  /** Returns `refused`, and charges nothing, unless exactly `amountKrw` was authorized. */
  capturePayment(checkoutId: string, amountKrw: number): Promise<'captured' | 'refused'>;
  /**
   * Returns the key with which the payment method can be charged again, the same on every call.
   * Each payment has a key of its own. Rejects unless the payment is recurring and captured.
   */
  getBillingKey(checkoutId: string): Promise<string>;
  /**
   * Creates a payment without the buyer, which becomes `authorized` or `declined`. A deleted key is
   * declined. It changes nothing if `checkoutId` already has a result or has been voided.
   */
  authorizeWithBillingKey(request: BillingKeyPaymentRequest): Promise<void>;
  /** Resolves once `billingKey` can never be charged, also if it was deleted before. */
  deleteBillingKey(billingKey: string): Promise<void>;
  /** Resolves once the payment can never be captured. Rejects if it has been captured. */
  voidPayment(checkoutId: string): Promise<void>;
  /**
   * Returns a captured payment in full, at most once, and answers `refunded` on every later call.
   * `refused` means that the payment can never be refunded. A temporary failure must reject.
   */
  refundPayment(checkoutId: string): Promise<'refunded' | 'refused'>;
  /** Returns the `checkoutId` that a webhook is about, or `null` if its signature is invalid. */
  verifyWebhook(body: string, headers: Headers): Promise<string | null>;
}
