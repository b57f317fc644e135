/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Order } from '@/domain/order';

import { useStorefront } from '../../StorefrontEnv';

export function RefundStatus({ order: { refund, refundRequest } }: { order: Order }) {
  const { text } = useStorefront();
  if (refund?.status === 'completed') return <p class="detail">{text.refund.refunded}</p>;
  if (refund) return <p class="detail">{text.refund.pendingTitle}</p>;
  return refundRequest?.status === 'open' ? <p class="detail">{text.refund.requested}</p> : null;
}
