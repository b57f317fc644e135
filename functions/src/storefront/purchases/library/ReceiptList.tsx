/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDate } from '@/domain/dates';
import type { Entitlement, Order } from '@/domain/order';
import { formatKrw } from '@/domain/price';

import { Pager } from './Pager';
import { getPurchasePath } from './purchasePaths';
import type { ResultPage } from './readPage';
import { Icon } from '../../components/Icon';
import { useStorefront } from '../../StorefrontEnv';
import { RefundStatus } from '../orders/RefundStatus';

interface ReceiptListProps {
  entitlement: Entitlement;
  orders: ResultPage<Order>;
}

export function ReceiptList({ entitlement, orders }: ReceiptListProps) {
  const { text, urls, language } = useStorefront();
  return (
    <section class="group">
      <h2>{text.purchases.receipts}</h2>
      <ul class="card links">
        {orders.items.map((order) => (
          <li>
            <a class="row" href={urls.getReceiptUrl(order.id)}>
              <div class="grow">
                {formatSeoulDate(order.createdAt, language)}
                <RefundStatus order={order} />
              </div>
              <span class="strong">{formatKrw(order.amountKrw)}</span>
              <Icon name="chevron-forward" size={18} />
            </a>
          </li>
        ))}
      </ul>
      <Pager path={getPurchasePath(entitlement.id)} page={orders} />
    </section>
  );
}
