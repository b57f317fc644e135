/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDate } from '@/domain/dates';
import type { Order } from '@/domain/order';
import { formatKrw } from '@/domain/price';

import { Icon } from '../../components/Icon';
import { useStorefront } from '../../StorefrontEnv';

/** A refund deletes its purchase, so this list is the way to its receipt. */
export function RefundList({ orders }: { orders: Order[] }) {
  const { text, urls, language } = useStorefront();
  if (orders.length === 0) return null;
  return (
    <section class="group">
      <h2>{text.refund.listTitle}</h2>
      <ul class="card links">
        {orders.map(({ id, productTitle, amountKrw, createdAt, refund }) => (
          <li>
            <a class="row" href={urls.getReceiptUrl(id)}>
              <div class="grow">
                <p class="strong">{productTitle}</p>
                <p class="detail">
                  {formatSeoulDate(refund?.completedAt ?? createdAt, language)} ·{' '}
                  {formatKrw(amountKrw)}
                </p>
              </div>
              <Icon name="chevron-forward" size={18} />
            </a>
          </li>
        ))}
      </ul>
    </section>
  );
}
