/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime } from '@/domain/dates';
import type { Order } from '@/domain/order';

import { Icon } from '../../components/Icon';
import { useStorefront } from '../../StorefrontEnv';

/** The buyer's request, until a refund answers it. */
export function RefundRequestCard({ order: { refund, refundRequest } }: { order: Order }) {
  const { text, language } = useStorefront();
  if (refund || !refundRequest || refundRequest.status === 'accepted') return null;
  const { status, reason, requestedAt } = refundRequest;
  return (
    <section class="card list">
      <div class="row">
        <span class="tile">
          <Icon name={status === 'open' ? 'time-outline' : 'close-circle-outline'} />
        </span>
        <h2 class="grow">{text.refundRequest.titles[status]}</h2>
      </div>
      <p class="muted note">{text.refundRequest.notes[status]}</p>
      <div>
        <p class="detail">
          {text.refundRequest.requestedAt(formatSeoulDateTime(requestedAt, language))}
        </p>
        <p class="verbatim">{reason}</p>
      </div>
    </section>
  );
}
