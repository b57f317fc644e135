/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDate } from '@/domain/dates';
import type { Order } from '@/domain/order';
import { canRefundOrder, canRequestRefund } from '@/domain/orderRules';

import { useStorefront } from '../../StorefrontEnv';

export interface InvalidReason {
  reason: string;
  error: 'reasonRequired' | 'reasonTooLong';
}

interface RefundFormProps {
  order: Order;
  /** Opens the form with the submitted text and its error. */
  invalidReason?: InvalidReason;
}

/** The field has no `maxlength`, with which a browser cuts pasted text off without a message. */
export function RefundForm({ order, invalidReason }: RefundFormProps) {
  const { text, urls, language } = useStorefront();
  const labels = text.refundRequest;
  const isInvalid = invalidReason !== undefined;
  return (
    <div>
      {canRefundOrder(order) && canRequestRefund(order) && (
        <details class="refund" open={isInvalid}>
          <summary class="text-button">{order.refundRequest ? labels.reopen : labels.open}</summary>
          <form class="card fields" method="post" action={urls.getReceiptUrl(order.id)}>
            <div class="question">
              <label for="reason">{labels.label}</label>
              <textarea
                id="reason"
                name="reason"
                rows={4}
                required
                autofocus={isInvalid}
                aria-invalid={isInvalid ? 'true' : undefined}
                aria-describedby={isInvalid ? 'reason-error' : 'reason-hint'}
              >
                {invalidReason?.reason}
              </textarea>
              {invalidReason && (
                <p id="reason-error" class="error">
                  {labels[invalidReason.error]}
                </p>
              )}
              <p id="reason-hint" class="detail">
                {order.productType === 'membership' &&
                  `${labels.monthHint(formatSeoulDate(order.createdAt, language))} `}
                {labels.hint}
              </p>
            </div>
            <button class="button">{labels.submit}</button>
          </form>
        </details>
      )}
      <p class="centered">
        <a class="text-button support" href={urls.contactUrl}>
          {labels.contact}
        </a>
      </p>
    </div>
  );
}
