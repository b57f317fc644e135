/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime } from '@/domain/dates';
import type { Order } from '@/domain/order';

import { Icon } from '../../components/Icon';
import { useStorefront } from '../../StorefrontEnv';

interface RefundRequestCardProps {
  order: Order;
  /** Set if the page's heading already states the status. */
  hidesStatus?: boolean;
}

/** The buyer's request, until a refund answers it. */
export function RefundRequestCard({ order, hidesStatus = false }: RefundRequestCardProps) {
  const { text, language } = useStorefront();
  const { refund, refundRequest } = order;
  if (refund || !refundRequest || refundRequest.status === 'accepted') return null;
  const { status, reason, requestedAt } = refundRequest;
  return (
    <section class="card list">
      {!hidesStatus && (
        <>
          <div class="row">
            <span class="tile">
              <Icon name={status === 'open' ? 'time-outline' : 'close-circle-outline'} />
            </span>
            <h2 class="grow">{text.refundRequest.titles[status]}</h2>
          </div>
          <p class="muted note">{text.refundRequest.notes[status]}</p>
        </>
      )}
      <div>
        <p class="detail">
          {text.refundRequest.requestedAt(formatSeoulDateTime(requestedAt, language))}
        </p>
        <p class="verbatim">{reason}</p>
      </div>
    </section>
  );
}
